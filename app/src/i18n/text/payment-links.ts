import { defineText } from '../define-text';

export const paymentLinksText = defineText({
  en: {
    amountDue: 'Amount due',
    issueDate: 'Issued',
    paidDate: 'Paid on',
    emailed: 'Emailed',
    allMethods: 'Every method',
    partlyPaid: '{{receivedAmount, rupiah}} of {{amount, rupiah}} received',
    payments: 'Payments received',
    billAgain: 'Bill this customer again',
    fields: {
      description: 'Description',
      customerName: 'Customer name',
      customerEmail: 'Customer email',
      methods: 'Ways to pay',
      dueDate: 'Due date',
      recurrence: 'Repeat',
      endDate: 'End date',
    },
    rowStatuses: {
      open: 'Due {{date}}',
      paid: 'Paid {{date}}',
      expired: 'Expired',
      cancelled: 'Cancelled',
    },
    nextLink: { title: 'Next link in this series', due: 'Due {{dueDate, date}}' },
    flags: {
      duplicate:
        'The invoice was already paid. This is in your balance too, so you may need to return it.',
      late: 'This arrived after the due date. It is in your balance.',
      after_cancellation:
        'This arrived after you cancelled. It is in your balance, so you may need to return it.',
      different_amount: 'This is not the amount that was due. It is in your balance as received.',
    },
    list: {
      title: 'Payment links',
      outstanding: 'Outstanding',
      openCount: 'Open links',
      collected: 'Collected in {{dayCount}} days',
      empty: {
        title: 'Get paid with a link',
        message: 'Send an invoice that your customer pays by transfer, e-wallet, QRIS or card.',
      },
      noMatch: {
        title: 'No links with this status',
        message: 'Choose another filter to see the rest.',
      },
      unavailable: {
        title: 'Payment links are not available yet',
        message: 'They open as soon as Bekal is connected to its bank.',
      },
    },
    form: {
      title: 'New payment link',
      amountHint: 'At least {{minAmount, rupiah}}.',
      descriptionPlaceholder: 'What is this payment for?',
      emailHint: 'Their receipt goes here.',
      dueDateHint: 'The link can be paid through the end of this day.',
      endDateHint:
        'When a link is paid or falls due, we email your customer the next one, up to this date.',
      checkField: 'Check “{{field}}” to continue.',
      confirm: 'Create link',
      done: 'Your link is ready to share',
    },
    sharing: {
      share: 'Share link',
      copy: 'Copy link',
      qr: 'QR code',
      invoice: 'Invoice PDF',
      qrTitle: 'Scan to pay',
      qrHint: 'Your customer scans this with their phone’s camera to open the link.',
      message:
        'Hello {{customerName}}, here is invoice {{invoiceNo}} from {{businessName}} for {{amount, rupiah}}, due {{dueDate, date}}. You can pay it here: {{url}}',
    },
    email: {
      open: 'Email',
      title: 'Email the invoice?',
      message: 'We will send the link and the PDF to {{customerEmail}}.',
      confirm: 'Send email',
      done: 'The email is on its way',
    },
    markPaid: {
      open: 'Mark as paid',
      title: 'Paid some other way?',
      message:
        'Use this for cash or a direct transfer. It closes the link and adds nothing to your balance.',
      confirm: 'Yes, mark as paid',
      done: 'Marked as paid',
      notice: 'You marked this as paid elsewhere, which added nothing to your balance.',
    },
    cancel: {
      open: 'Cancel link',
      title: 'Cancel this link?',
      message: 'Your customer will no longer be able to pay it. This cannot be undone.',
      seriesWarning: 'This also ends the series and cancels its later links.',
      confirm: 'Yes, cancel it',
      done: 'Link cancelled',
    },
    financing: {
      title: 'Need the money sooner?',
      message: 'Apply for an advance of up to {{amount, rupiah}}.',
      start: 'Finance this invoice',
    },
  },
  id: {
    amountDue: 'Jumlah tagihan',
    issueDate: 'Diterbitkan',
    paidDate: 'Dibayar pada',
    emailed: 'Email terkirim',
    allMethods: 'Semua cara',
    partlyPaid: '{{receivedAmount, rupiah}} dari {{amount, rupiah}} sudah diterima',
    payments: 'Pembayaran diterima',
    billAgain: 'Tagih pelanggan ini lagi',
    fields: {
      description: 'Keterangan',
      customerName: 'Nama pelanggan',
      customerEmail: 'Email pelanggan',
      methods: 'Cara bayar',
      dueDate: 'Jatuh tempo',
      recurrence: 'Ulangi',
      endDate: 'Tanggal berakhir',
    },
    rowStatuses: {
      open: 'Tempo {{date}}',
      paid: 'Lunas {{date}}',
      expired: 'Kedaluwarsa',
      cancelled: 'Dibatalkan',
    },
    nextLink: { title: 'Tautan berikutnya', due: 'Jatuh tempo {{dueDate, date}}' },
    flags: {
      duplicate:
        'Invoice sudah lunas sebelumnya. Dana ini juga masuk ke saldo Anda dan mungkin perlu dikembalikan.',
      late: 'Dana ini tiba setelah jatuh tempo dan sudah masuk ke saldo Anda.',
      after_cancellation:
        'Dana ini tiba setelah pembatalan. Dana masuk ke saldo Anda dan mungkin perlu dikembalikan.',
      different_amount:
        'Jumlahnya berbeda dari tagihan. Dana masuk ke saldo Anda sesuai yang diterima.',
    },
    list: {
      title: 'Tautan pembayaran',
      outstanding: 'Belum dibayar',
      openCount: 'Tautan aktif',
      collected: 'Diterima dalam {{dayCount}} hari',
      empty: {
        title: 'Terima pembayaran lewat tautan',
        message:
          'Kirim invoice yang bisa dibayar dengan transfer, dompet digital, QRIS, atau kartu.',
      },
      noMatch: {
        title: 'Tidak ada tautan berstatus ini',
        message: 'Pilih status lain untuk melihat sisanya.',
      },
      unavailable: {
        title: 'Tautan pembayaran belum tersedia',
        message: 'Fitur ini dibuka begitu Bekal terhubung dengan banknya.',
      },
    },
    form: {
      title: 'Tautan baru',
      amountHint: 'Minimal {{minAmount, rupiah}}.',
      descriptionPlaceholder: 'Untuk apa pembayaran ini?',
      emailHint: 'Bukti pembayaran dikirim ke sini.',
      dueDateHint: 'Tautan bisa dibayar sampai akhir hari tersebut.',
      endDateHint:
        'Saat tautan lunas atau jatuh tempo, tautan berikutnya kami kirim ke email pelanggan, hingga tanggal ini.',
      checkField: 'Periksa “{{field}}” untuk melanjutkan.',
      confirm: 'Buat tautan',
      done: 'Tautan siap dibagikan',
    },
    sharing: {
      share: 'Bagikan tautan',
      copy: 'Salin',
      qr: 'Kode QR',
      invoice: 'PDF invoice',
      qrTitle: 'Pindai untuk bayar',
      qrHint: 'Pelanggan memindainya dengan kamera ponsel untuk membuka tautan.',
      message:
        'Halo {{customerName}}, berikut invoice {{invoiceNo}} dari {{businessName}} sebesar {{amount, rupiah}}, jatuh tempo {{dueDate, date}}. Silakan bayar di sini: {{url}}',
    },
    email: {
      open: 'Email',
      title: 'Kirim lewat email?',
      message: 'Tautan dan PDF invoice akan dikirim ke {{customerEmail}}.',
      confirm: 'Kirim email',
      done: 'Email sedang dikirim',
    },
    markPaid: {
      open: 'Tandai lunas',
      title: 'Dibayar dengan cara lain?',
      message:
        'Gunakan untuk tunai atau transfer langsung. Tautan ditutup dan saldo Anda tidak bertambah.',
      confirm: 'Ya, tandai lunas',
      done: 'Ditandai lunas',
      notice: 'Anda menandainya lunas di luar Bekal, sehingga saldo tidak bertambah.',
    },
    cancel: {
      open: 'Batalkan tautan',
      title: 'Batalkan tautan ini?',
      message: 'Pelanggan tidak bisa lagi membayarnya. Tindakan ini tidak dapat diurungkan.',
      seriesWarning: 'Pengulangan juga berhenti dan tautan sesudahnya ikut dibatalkan.',
      confirm: 'Ya, batalkan',
      done: 'Tautan dibatalkan',
    },
    financing: {
      title: 'Butuh dananya lebih cepat?',
      message: 'Ajukan pembiayaan hingga {{amount, rupiah}}.',
      start: 'Biayai invoice ini',
    },
  },
});
