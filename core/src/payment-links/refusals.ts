import type { RefusalDefinitions } from '../refusals/definition';
import { MIN_LINK_AMOUNT } from './limits';

export const paymentLinkRefusals = {
  link_amount_too_small: {
    figures: { minAmount: MIN_LINK_AMOUNT },
    en: 'A payment link must be for at least {{minAmount, rupiah}}.',
    id: 'Tautan pembayaran minimal {{minAmount, rupiah}}.',
  },
  link_method_required: {
    en: 'Allow at least one way to pay.',
    id: 'Pilih minimal satu cara pembayaran.',
  },
  link_method_not_allowed: {
    en: 'This invoice cannot be paid that way. Choose another method.',
    id: 'Invoice ini tidak dapat dibayar dengan cara itu. Pilih cara lain.',
  },
  link_due_date_past: {
    en: 'Choose today or a later date.',
    id: 'Pilih hari ini atau tanggal sesudahnya.',
  },
  link_end_before_due: {
    en: 'The end date cannot be before the first due date.',
    id: 'Tanggal akhir tidak boleh sebelum jatuh tempo pertama.',
  },
  link_already_created: {
    status: 409,
    en: 'Your earlier request already created {{invoiceNo}} for {{amount, rupiah}}. Find it in Payment links, or submit again to add this one.',
    id: 'Permintaan Anda sebelumnya sudah membuat {{invoiceNo}} senilai {{amount, rupiah}}. Lihat di Tautan pembayaran, atau kirim lagi untuk menambah tautan ini.',
  },
  link_not_open: {
    status: 409,
    en: 'This payment link is no longer open.',
    id: 'Tautan pembayaran ini sudah tidak aktif.',
  },
  links_not_configured: {
    status: 409,
    en: 'Payment links are not available yet.',
    id: 'Tautan pembayaran belum tersedia.',
  },
} satisfies RefusalDefinitions;
