import type { RefusalDefinitions } from '../refusals/definition';
import { MAX_COUPON_PERCENT } from './limits';

export const bondRefusals = {
  bond_amount_not_multiple: {
    en: 'Use a multiple of {{unit, rupiah}}.',
    id: 'Gunakan kelipatan {{unit, rupiah}}.',
  },
  bond_order_above_maximum: {
    en: 'The limit is {{maxOrder, rupiah}} per person. You can still order {{availableAmount, rupiah}}.',
    id: 'Batasnya {{maxOrder, rupiah}} per orang. Anda masih dapat memesan {{availableAmount, rupiah}}.',
  },
  bond_window_not_open: {
    status: 409,
    en: 'Orders open on {{opens, date}}.',
    id: 'Pemesanan dibuka pada {{opens, date}}.',
  },
  bond_window_closed: {
    status: 409,
    en: 'The order window has closed, so orders can no longer be placed or cancelled.',
    id: 'Masa penawaran sudah berakhir, sehingga pesanan tidak dapat dibuat atau dibatalkan lagi.',
  },
  bond_order_settled: {
    status: 409,
    en: 'This order has already been allotted or cancelled.',
    id: 'Pesanan ini sudah dijatahkan atau dibatalkan.',
  },
  bond_offering_settled: {
    status: 409,
    en: 'This offering has already been allotted or cancelled.',
    id: 'Penawaran ini sudah dijatahkan atau dibatalkan.',
  },
  bond_allotment_too_early: {
    status: 409,
    en: 'Orders are taken through {{closes, date}}. Allot after that day.',
    id: 'Pemesanan dibuka sampai {{closes, date}}. Lakukan penjatahan setelah tanggal itu.',
  },
  bond_allotment_expired: {
    status: 409,
    en: 'Allotment was due by {{deadline, date}}. The orders are being refunded.',
    id: 'Batas penjatahan {{deadline, date}} sudah lewat. Dana pesanan sedang dikembalikan.',
  },
  bond_series_taken: {
    status: 409,
    en: 'An offering with this series already exists.',
    id: 'Penawaran dengan seri ini sudah ada.',
  },
  bond_coupon_out_of_range: {
    figures: { maximum: MAX_COUPON_PERCENT },
    en: 'The coupon must be above 0% and at most {{maximum, percent}}.',
    id: 'Kupon harus di atas 0% dan maksimal {{maximum, percent}}.',
  },
  bond_closes_before_opening: {
    en: 'The last day cannot be before the first day.',
    id: 'Hari terakhir tidak boleh sebelum hari pertama.',
  },
  bond_closes_in_past: {
    en: 'Choose today or a later day.',
    id: 'Pilih hari ini atau sesudahnya.',
  },
} satisfies RefusalDefinitions;
