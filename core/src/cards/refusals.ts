import type { RefusalDefinitions } from '../refusals/definition';
import { MAX_CARD_BALANCE, MAX_CARD_COUNT } from './limits';

export const cardRefusals = {
  cards_not_configured: {
    status: 409,
    en: 'Virtual cards are not available yet.',
    id: 'Kartu virtual belum tersedia.',
  },
  card_already_created: {
    status: 409,
    en: 'Your earlier request already created the card “{{label}}”. Find it in Cards, or submit again to add this one.',
    id: 'Permintaan Anda sebelumnya sudah membuat kartu “{{label}}”. Lihat di Kartu, atau kirim lagi untuk menambah kartu ini.',
  },
  card_count_exceeded: {
    figures: { maxCardCount: MAX_CARD_COUNT },
    en: 'You can have up to {{maxCardCount}} cards. Delete one that you no longer use.',
    id: 'Anda dapat memiliki maksimal {{maxCardCount}} kartu. Hapus kartu yang tidak dipakai.',
  },
  card_cap_exceeded: {
    figures: { maxBalance: MAX_CARD_BALANCE },
    en: 'A card can hold at most {{maxBalance, rupiah}}. You can add up to {{remainingCapacity, rupiah}}.',
    id: 'Saldo kartu maksimal {{maxBalance, rupiah}}. Anda masih dapat menambah {{remainingCapacity, rupiah}}.',
  },
  card_balance_too_low: {
    en: 'This card holds only {{cardBalance, rupiah}}.',
    id: 'Saldo kartu ini hanya {{cardBalance, rupiah}}.',
  },
  card_not_empty: {
    status: 409,
    en: 'This card still holds {{cardBalance, rupiah}}. Move it back to your balance first.',
    id: 'Kartu ini masih berisi {{cardBalance, rupiah}}. Tarik dulu ke saldo Anda.',
  },
  card_deleted: { status: 409, en: 'This card was deleted.', id: 'Kartu ini sudah dihapus.' },
  card_expired: {
    status: 409,
    en: 'This card has expired. Move its money back and create a new one.',
    id: 'Kartu ini sudah kedaluwarsa. Tarik dananya dan buat kartu baru.',
  },
} satisfies RefusalDefinitions;
