import type { RefusalDefinitions } from '../refusals/definition';

export const goldRefusals = {
  gold_trading_paused: {
    status: 409,
    en: 'Gold trading is paused until a new price is published.',
    id: 'Jual beli emas dijeda sampai harga baru diterbitkan.',
  },
  gold_quote_expired: {
    status: 409,
    en: 'That price has expired. Check the new price and confirm again.',
    id: 'Harga itu sudah kedaluwarsa. Periksa harga baru lalu konfirmasi lagi.',
  },
  gold_quote_used: {
    status: 409,
    en: 'That price was already used for a trade.',
    id: 'Harga itu sudah dipakai untuk transaksi lain.',
  },
  gold_below_minimum: {
    en: 'The smallest trade is {{minimum, rupiah}}.',
    id: 'Transaksi minimal {{minimum, rupiah}}.',
  },
  gold_exceeds_holding: {
    en: 'You have {{heldGrams, number}} g, worth {{heldValue, rupiah}}.',
    id: 'Emas Anda {{heldGrams, number}} g, senilai {{heldValue, rupiah}}.',
  },
  gold_not_held: {
    en: 'You have no gold to sell.',
    id: 'Anda belum punya emas untuk dijual.',
  },
  gold_sell_price_above_buy_price: {
    en: 'The sell price cannot be above the buy price.',
    id: 'Harga jual tidak boleh di atas harga beli.',
  },
  gold_price_jump_unconfirmed: {
    status: 409,
    en: 'This moves the price by {{changePercent, percent}}. Confirm that it is right.',
    id: 'Harga berubah {{changePercent, percent}}. Pastikan angkanya sudah benar.',
  },
} satisfies RefusalDefinitions;
