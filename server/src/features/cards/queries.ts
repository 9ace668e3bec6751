import type { Page, PageQuery } from '@bekal/core/api/schemas';
import type { CardTotals, VirtualCard } from '@bekal/core/cards/schemas';
import { getJakartaMonth } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { SelectQueryBuilder } from 'kysely';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { requireFound } from '../../platform/refusal-error';
import type { CardRow } from './tables';

/** A row with its derived fields. A route's response schema drops the columns that are secret. */
export type CardRecord = CardRow & VirtualCard;

type CardWithBalance = CardRow & { balance: Rupiah };
type CardQuery = SelectQueryBuilder<Tables, 'cards' | 'ledgerAccounts', CardWithBalance>;

function selectCards({ db }: DatabaseContext): CardQuery {
  return db
    .selectFrom('cards')
    .innerJoin('ledgerAccounts', 'ledgerAccounts.id', 'cards.id')
    .selectAll('cards')
    .select('balance');
}

function selectUndeletedCards(context: DatabaseContext, ownerId: string): CardQuery {
  return selectCards(context).where('cards.ownerId', '=', ownerId).where('status', '<>', 'deleted');
}

function deriveCardFields({ clock }: DatabaseContext, card: CardWithBalance): CardRecord {
  return {
    ...card,
    expiry: `${card.expiryMonth.slice(5)}/${card.expiryMonth.slice(2, 4)}`,
    isExpired: card.expiryMonth < getJakartaMonth(clock.getNow()),
  };
}

export async function getOwnCard(
  context: DatabaseContext,
  ownerId: string,
  cardId: string,
): Promise<CardRecord> {
  const card = await selectCards(context)
    .where('cards.id', '=', cardId)
    .where('cards.ownerId', '=', ownerId)
    .executeTakeFirst();
  return deriveCardFields(context, requireFound(card));
}

/**
 * Every change to a card's status or balance holds this lock. The balance is read in a second
 * statement, because a joined row would predate the wait for the lock.
 */
export async function lockOwnCard(
  context: TransactionContext,
  ownerId: string,
  cardId: string,
): Promise<CardRecord> {
  await context.db
    .selectFrom('cards')
    .select('id')
    .where('id', '=', cardId)
    .where('ownerId', '=', ownerId)
    .forNoKeyUpdate()
    .execute();
  return getOwnCard(context, ownerId, cardId);
}

export async function listCards(
  context: DatabaseContext,
  ownerId: string,
  query: PageQuery,
): Promise<Page<CardRecord>> {
  const page = await fetchPage(selectUndeletedCards(context, ownerId), query, {
    columns: ['cards.id'],
    direction: 'asc',
  });
  return mapPage(page, (card) => deriveCardFields(context, card));
}

/** Counts the cards of `ownerId` that are not deleted, and sums their balances. */
export function getCardTotals(context: DatabaseContext, ownerId: string): Promise<CardTotals> {
  return selectUndeletedCards(context, ownerId)
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().as('cardCount'),
      sumAmounts('balance').as('totalBalance'),
    ])
    .executeTakeFirstOrThrow();
}
