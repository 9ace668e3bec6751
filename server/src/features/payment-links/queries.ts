import type { Page } from '@bekal/core/api/schemas';
import type { LinkListQuery } from '@bekal/core/payment-links/routes';
import type { PaymentLink, PaymentLinkDetail } from '@bekal/core/payment-links/schemas';
import type { SelectQueryBuilder } from 'kysely';
import { getToday } from '../../platform/clock';
import type { DataContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { requireFound } from '../../platform/refusal-error';
import type { PaymentLinkRow } from './tables';

/** A row with its derived fields. Its status is `expired` from midnight, before the sweep stores that. */
export type LinkRecord = PaymentLinkRow & PaymentLink;

type LinkWithBusiness = PaymentLinkRow & { businessName: string };

const MAX_LISTED_PAYMENTS = 50;

function selectLinks({
  db,
}: DataContext): SelectQueryBuilder<Tables, 'paymentLinks' | 'businesses', LinkWithBusiness> {
  return db
    .selectFrom('paymentLinks')
    .innerJoin('businesses', 'businesses.ownerId', 'paymentLinks.ownerId')
    .selectAll('paymentLinks')
    .select('businesses.name as businessName');
}

function deriveLinkFields({ clock, settings }: DataContext, link: LinkWithBusiness): LinkRecord {
  const isOverdue = link.status === 'open' && link.dueDate < getToday(clock);
  return {
    ...link,
    status: isOverdue ? 'expired' : link.status,
    invoiceNo: `INV-${String(link.invoiceSequence).padStart(4, '0')}`,
    url: `${settings.publicUrl}/pay/${link.token}`,
  };
}

export async function findLink(
  context: DataContext,
  column: 'id' | 'token' | 'customerNo',
  value: string,
): Promise<LinkRecord | null> {
  const link = await selectLinks(context)
    .where(`paymentLinks.${column}`, '=', value)
    .executeTakeFirst();
  return link ? deriveLinkFields(context, link) : null;
}

export async function getLink(context: DataContext, linkId: string): Promise<LinkRecord> {
  return requireFound(await findLink(context, 'id', linkId));
}

export async function getOwnLink(
  context: DataContext,
  ownerId: string,
  linkId: string,
): Promise<LinkRecord> {
  const link = await getLink(context, linkId);
  return requireFound(link.ownerId === ownerId ? link : null);
}

export async function listLinks(
  context: DataContext,
  ownerId: string,
  query: LinkListQuery,
): Promise<Page<LinkRecord>> {
  const ownLinks = selectLinks(context).where('paymentLinks.ownerId', '=', ownerId);
  const page = await fetchPage(
    query.status ? ownLinks.where('status', '=', query.status) : ownLinks,
    query,
    { columns: ['invoiceSequence'], direction: 'desc' },
  );
  return mapPage(page, (link) => deriveLinkFields(context, link));
}

export async function loadLinkDetail(
  { db }: DataContext,
  link: LinkRecord,
): Promise<PaymentLinkDetail> {
  const payments = await db
    .selectFrom('linkPayments')
    .selectAll()
    .where('linkId', '=', link.id)
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_PAYMENTS)
    .execute();
  const nextLink = await db
    .selectFrom('paymentLinks')
    .select(['id', 'dueDate'])
    .where('seriesId', '=', link.seriesId)
    .where('occurrenceIndex', '=', link.occurrenceIndex + 1)
    .executeTakeFirst();
  return { ...link, payments, nextLink: nextLink ?? null };
}
