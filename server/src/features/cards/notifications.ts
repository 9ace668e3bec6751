import type { DeclineReason } from '@bekal/core/cards/schemas';
import type { LocalizedText } from '@bekal/core/i18n/language';
import type { TransactionContext } from '../../platform/context';
import { notifyUser, type NotificationTemplate } from '../notifications/notify';
import type { CardRow, CardTransactionRow } from './tables';

const PURCHASE_NOTIFICATION: NotificationTemplate = {
  topic: 'cards',
  sendsMail: true,
  title: {
    en: '{{amount, rupiah}} paid to {{merchant}}',
    id: '{{amount, rupiah}} dibayarkan ke {{merchant}}',
  },
  body: {
    en: 'It was charged to your {{label}} card ending in {{last4}}. If that was not you, freeze the card.',
    id: 'Dibebankan ke kartu {{label}} berakhiran {{last4}}. Jika itu bukan Anda, bekukan kartunya.',
  },
};

const REFUND_NOTIFICATION: NotificationTemplate = {
  topic: 'cards',
  title: {
    en: '{{merchant}} refunded {{amount, rupiah}}',
    id: '{{merchant}} mengembalikan {{amount, rupiah}}',
  },
  body: {
    en: 'The money is back on your {{label}} card.',
    id: 'Dana sudah kembali ke kartu {{label}}.',
  },
};

const OVERFLOW_REFUND_BODY: LocalizedText = {
  en: '{{overflowAmount, rupiah}} went to your balance, because your {{label}} card is full or was deleted.',
  id: '{{overflowAmount, rupiah}} masuk ke saldo Anda karena kartu {{label}} sudah penuh atau dihapus.',
};

const DECLINE_TITLE: LocalizedText = {
  en: '{{amount, rupiah}} at {{merchant}} was declined',
  id: 'Pembayaran {{amount, rupiah}} di {{merchant}} ditolak',
};

const DECLINE_BODIES: Record<DeclineReason, LocalizedText> = {
  card_deleted: { en: 'Your {{label}} card was deleted.', id: 'Kartu {{label}} sudah dihapus.' },
  card_frozen: { en: 'Your {{label}} card is frozen.', id: 'Kartu {{label}} sedang dibekukan.' },
  card_expired: {
    en: 'Your {{label}} card has expired.',
    id: 'Kartu {{label}} sudah kedaluwarsa.',
  },
  expiry_incorrect: {
    en: 'The wrong expiry date was entered for your {{label}} card. If that was not you, freeze the card.',
    id: 'Masa berlaku kartu {{label}} salah dimasukkan. Jika itu bukan Anda, bekukan kartunya.',
  },
  security_code_incorrect: {
    en: 'The wrong security code was entered for your {{label}} card. If that was not you, freeze the card.',
    id: 'Kode keamanan kartu {{label}} salah dimasukkan. Jika itu bukan Anda, bekukan kartunya.',
  },
  insufficient_balance: {
    en: 'Your {{label}} card does not hold enough. Top it up and try again.',
    id: 'Saldo kartu {{label}} tidak cukup. Isi kartu, lalu coba lagi.',
  },
};

/** Its topic cannot be muted. */
export const AUTOMATIC_FREEZE_NOTIFICATION: NotificationTemplate = {
  topic: 'account',
  sendsMail: true,
  title: { en: 'We froze your {{label}} card', id: 'Kartu {{label}} kami bekukan' },
  body: {
    en: 'A wrong expiry date or security code was entered {{wrongGuessCount}} times in a row for the card ending in {{last4}}. If that was you, unfreeze it. If not, move its money back and delete it.',
    id: 'Masa berlaku atau kode keamanan kartu berakhiran {{last4}} salah dimasukkan {{wrongGuessCount}} kali berturut-turut. Jika itu Anda, aktifkan kembali kartunya. Jika bukan, tarik dananya lalu hapus kartunya.',
  },
};

function selectTemplate({
  kind,
  declineReason,
  overflowAmount,
}: CardTransactionRow): NotificationTemplate {
  if (declineReason)
    return { ...PURCHASE_NOTIFICATION, title: DECLINE_TITLE, body: DECLINE_BODIES[declineReason] };
  if (kind === 'purchase') return PURCHASE_NOTIFICATION;
  return overflowAmount > 0
    ? { ...REFUND_NOTIFICATION, body: OVERFLOW_REFUND_BODY }
    : REFUND_NOTIFICATION;
}

/** Reports a purchase, a decline or a refund to the card's owner. */
export function notifyCardOwner(
  context: TransactionContext,
  card: CardRow,
  transaction: CardTransactionRow,
): Promise<void> {
  const { amount, overflowAmount, merchant } = transaction;
  return notifyUser(context, selectTemplate(transaction), {
    userId: card.ownerId,
    target: { type: 'card', id: card.id },
    figures: {
      amount,
      overflowAmount,
      merchant: merchant ?? '',
      label: card.label,
      last4: card.last4,
    },
  });
}
