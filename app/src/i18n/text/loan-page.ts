import { defineText } from '../define-text';

export const loanPageText = defineText({
  en: {
    title: 'Loan',
    details: 'Details',
    reference: 'Loan reference',
    agreedTerms: 'Agreed terms',
    estimatedTerms: 'Estimated terms',
    documents: 'Documents',
    saveAgreement: 'Save the agreement',
    draftAgreement: { title: 'Draft agreement', detail: 'Read it before you accept' },
    reason: 'Reason from our reviewer',
    fastTrack: 'This loan goes to the front of the queue.',
    startAgain: 'Start again with these answers',
    openLoan: 'Open the loan',
    nextInstallment: 'Installment {{no}} · {{date}}',
    repay: 'Repay',
    payOff: 'Pay off early',
    payOffOverdue: 'Pay off loan',
    hero: {
      paidCount: '{{paidCount}} of {{tenor}} paid',
      ends: 'Ends {{endDate, date}}',
      funded: '{{amount, rupiah}} funded',
      needed: '{{amount, rupiah}} to go',
      repaid: 'Repaid in total',
    },
    status: {
      submitted: {
        title: 'We have your application',
        message: 'A reviewer will look at it next. We will tell you at every step.',
      },
      review: {
        title: 'A reviewer is on it',
        message:
          'You will get the decision in your inbox. You owe nothing until the loan is disbursed.',
      },
      approved: {
        title: 'Answer by {{expiresAt, datetime}}',
        message:
          'Accepting with your PIN signs the agreement and opens the loan to investors. There is no collateral and no late fee.',
      },
      rejected: {
        title: 'We could not approve this application',
        message: 'You owe nothing, and you can apply again whenever you are ready.',
      },
      listed: {
        title: 'Open to investors until {{expiresAt, date}}',
        message: 'If it is not fully funded by then, it is cancelled and you owe nothing.',
      },
      funded: {
        title: 'Fully funded',
        message: 'After a last check we will disburse it, by {{expiresAt, date}} at the latest.',
      },
      late: {
        title: '{{overdueAmount, rupiah}} is overdue',
        message:
          'There is no late fee, but your credit score drops and new loans are paused. Pay before {{defaultDate, date}} to avoid a default.',
      },
      markedLate: {
        title: 'A reviewer marked this loan late',
        message:
          'Your dates and amounts have not changed. New loans are paused until the mark is lifted or this loan is paid.',
      },
      defaulted: {
        title: 'In default since {{statusChangedAt, date}}',
        message:
          'You can still repay, with no late fee. New loans are paused until this one is paid in full.',
      },
      paid: {
        title: 'Paid off on {{statusChangedAt, date}}',
        message: 'You owe nothing more on this loan.',
        recovered:
          'You owe nothing more. The default of {{defaultedAt, date}} stays on its record.',
      },
      cancelled: { title: 'Cancelled on {{statusChangedAt, date}}' },
    },
    cancelCauses: {
      withdrawn: 'The application was withdrawn. You owe nothing.',
      offer_declined: 'You declined the offer. You owe nothing.',
      offer_expired: 'The offer was not accepted in time. You owe nothing.',
      listing_expired: 'Investors did not fund all of it in time. You owe nothing.',
      disbursement_expired: 'It could not be disbursed in time. You owe nothing.',
      stopped_by_reviewer: 'A reviewer stopped it before disbursement. You owe nothing.',
      employment_ended: 'The employment ended before disbursement. You owe nothing.',
    },
    offer: {
      title: 'Your offer',
      unit: 'In rupiah',
      simulated: 'Estimate',
      offered: 'Offer',
      costsSame: 'It costs the same as the estimate.',
      costsMore: 'It costs {{amount, rupiah}} more than the estimate.',
      costsLess: 'It costs {{amount, rupiah}} less than the estimate.',
      accept: 'Accept offer',
      summary: 'Borrow {{amount, rupiah}} and repay {{totalAmount, rupiah}}',
      accepted: 'Your loan is now open to investors',
    },
    decline: { label: 'Decline', question: 'Decline this offer?', confirm: 'Decline offer' },
    withdraw: {
      label: 'Withdraw application',
      question: 'Withdraw this application?',
      confirm: 'Yes, withdraw',
      explanation: 'The loan is cancelled and you owe nothing. You can apply again later.',
      refund: 'The {{amount, rupiah}} funded so far goes back to the investors.',
    },
    autoPay: {
      title: 'Auto-pay',
      onDetail: 'On. Paid from your balance when due.',
      offDetail: 'Never miss a due date',
      question: 'Turn on auto-pay?',
      explanation:
        'We pay each installment from your balance on its due date. If the balance is short, we tell you and try again every day.',
      dueNow: '{{amount, rupiah}} is already due and will be paid right away.',
      confirm: 'Turn on',
      summary: 'Turn on auto-pay for this loan',
      enabled: 'Auto-pay is on',
      disabled: 'Auto-pay is off',
    },
    repayment: {
      installment: {
        label: 'Installment to pay',
        summary: 'Repay {{amount, rupiah}} of your loan',
      },
      payoff: {
        label: 'Everything that is left',
        summary: 'Pay off your loan with {{amount, rupiah}}',
      },
      dueDate: 'Due date',
      fee: 'Fee',
      leftAfter: 'Left to repay after',
      balance: 'Account balance',
      confirm: 'Pay {{amount, rupiah}}',
      nothingDue: { title: 'Nothing to pay', message: 'This loan has no unpaid installment.' },
    },
    receipt: {
      title: 'Receipt',
      paid: 'Installment paid',
      paidOff: 'Loan paid off',
      principal: 'Principal',
      interest: 'Interest',
      method: 'Paid with',
      share: 'Share',
      missing: { title: 'No receipt yet', message: 'It appears once this installment is paid.' },
    },
  },
  id: {
    title: 'Pinjaman',
    details: 'Rincian',
    reference: 'Nomor pinjaman',
    agreedTerms: 'Ketentuan yang disepakati',
    estimatedTerms: 'Perkiraan ketentuan',
    documents: 'Dokumen',
    saveAgreement: 'Simpan perjanjian',
    draftAgreement: { title: 'Draf perjanjian', detail: 'Baca sebelum Anda menyetujui' },
    reason: 'Alasan dari peninjau',
    fastTrack: 'Pinjaman ini didahulukan dalam antrean.',
    startAgain: 'Ajukan ulang dengan data ini',
    openLoan: 'Buka pinjaman',
    nextInstallment: 'Cicilan ke-{{no}} · {{date}}',
    repay: 'Bayar',
    payOff: 'Lunasi semua',
    payOffOverdue: 'Lunasi semua',
    hero: {
      paidCount: '{{paidCount}} dari {{tenor}} lunas',
      ends: 'Hingga {{endDate, date}}',
      funded: '{{amount, rupiah}} terdanai',
      needed: 'Kurang {{amount, rupiah}}',
      repaid: 'Total dibayar',
    },
    status: {
      submitted: {
        title: 'Pengajuan Anda sudah masuk',
        message: 'Selanjutnya peninjau akan memeriksanya. Kami kabari di setiap tahap.',
      },
      review: {
        title: 'Sedang diperiksa peninjau',
        message: 'Keputusannya kami kirim ke kotak masuk. Belum ada kewajiban sampai dananya cair.',
      },
      approved: {
        title: 'Jawab sebelum {{expiresAt, datetime}}',
        message:
          'Dengan PIN, Anda menandatangani perjanjian dan pinjaman dibuka untuk pendana. Tanpa agunan dan tanpa denda.',
      },
      rejected: {
        title: 'Pengajuan ini belum dapat kami setujui',
        message: 'Tidak ada kewajiban apa pun, dan Anda dapat mengajukan lagi kapan saja.',
      },
      listed: {
        title: 'Dibuka untuk pendana hingga {{expiresAt, date}}',
        message: 'Jika belum terdanai penuh saat itu, pinjaman dibatalkan tanpa kewajiban apa pun.',
      },
      funded: {
        title: 'Terdanai penuh',
        message: 'Setelah pemeriksaan akhir, dana kami cairkan paling lambat {{expiresAt, date}}.',
      },
      late: {
        title: '{{overdueAmount, rupiah}} lewat jatuh tempo',
        message:
          'Tidak ada denda, tetapi skor kredit turun dan pinjaman baru ditunda. Bayar sebelum {{defaultDate, date}} agar tidak gagal bayar.',
      },
      markedLate: {
        title: 'Peninjau menandai pinjaman ini terlambat',
        message:
          'Tanggal dan jumlah cicilan tidak berubah. Pinjaman baru ditunda sampai tanda dicabut atau pinjaman ini lunas.',
      },
      defaulted: {
        title: 'Gagal bayar sejak {{statusChangedAt, date}}',
        message:
          'Anda tetap dapat membayar tanpa denda. Pinjaman baru ditunda sampai pinjaman ini lunas.',
      },
      paid: {
        title: 'Lunas pada {{statusChangedAt, date}}',
        message: 'Tidak ada lagi kewajiban atas pinjaman ini.',
        recovered:
          'Tidak ada lagi kewajiban. Gagal bayar pada {{defaultedAt, date}} tetap tercatat.',
      },
      cancelled: { title: 'Dibatalkan pada {{statusChangedAt, date}}' },
    },
    cancelCauses: {
      withdrawn: 'Pengajuan tidak diteruskan. Tidak ada kewajiban apa pun.',
      offer_declined: 'Anda menolak penawaran. Tidak ada kewajiban apa pun.',
      offer_expired: 'Penawaran tidak dijawab tepat waktu. Tidak ada kewajiban apa pun.',
      listing_expired: 'Pendanaan tidak terpenuhi tepat waktu. Tidak ada kewajiban apa pun.',
      disbursement_expired: 'Dana tidak dapat dicairkan tepat waktu. Tidak ada kewajiban apa pun.',
      stopped_by_reviewer: 'Dihentikan peninjau sebelum pencairan. Tidak ada kewajiban apa pun.',
      employment_ended: 'Hubungan kerja berakhir sebelum pencairan. Tidak ada kewajiban apa pun.',
    },
    offer: {
      title: 'Penawaran untuk Anda',
      unit: 'Dalam rupiah',
      simulated: 'Perkiraan',
      offered: 'Penawaran',
      costsSame: 'Biayanya sama dengan perkiraan.',
      costsMore: 'Biayanya {{amount, rupiah}} lebih besar dari perkiraan.',
      costsLess: 'Biayanya {{amount, rupiah}} lebih kecil dari perkiraan.',
      accept: 'Terima penawaran',
      summary: 'Pinjam {{amount, rupiah}} dan bayar kembali {{totalAmount, rupiah}}',
      accepted: 'Pinjaman Anda kini dibuka untuk pendana',
    },
    decline: { label: 'Tolak', question: 'Tolak penawaran ini?', confirm: 'Tolak penawaran' },
    withdraw: {
      label: 'Batalkan pengajuan',
      question: 'Batalkan pengajuan ini?',
      confirm: 'Ya, batalkan',
      explanation: 'Pinjaman dibatalkan tanpa kewajiban apa pun. Anda dapat mengajukan lagi nanti.',
      refund: 'Dana {{amount, rupiah}} yang sudah terkumpul dikembalikan kepada pendana.',
    },
    autoPay: {
      title: 'Bayar otomatis',
      onDetail: 'Aktif. Dipotong dari saldo saat jatuh tempo.',
      offDetail: 'Agar tidak telat',
      question: 'Aktifkan bayar otomatis?',
      explanation:
        'Setiap cicilan kami bayarkan dari saldo Anda saat jatuh tempo. Jika saldo kurang, kami kabari dan coba lagi setiap hari.',
      dueNow: '{{amount, rupiah}} sudah jatuh tempo dan akan langsung dibayar.',
      confirm: 'Aktifkan',
      summary: 'Aktifkan bayar otomatis untuk pinjaman ini',
      enabled: 'Bayar otomatis aktif',
      disabled: 'Bayar otomatis dinonaktifkan',
    },
    repayment: {
      installment: { label: 'Jumlah cicilan', summary: 'Bayar cicilan {{amount, rupiah}}' },
      payoff: {
        label: 'Seluruh sisa pinjaman',
        summary: 'Lunasi pinjaman sebesar {{amount, rupiah}}',
      },
      dueDate: 'Jatuh tempo',
      fee: 'Biaya',
      leftAfter: 'Sisa setelah ini',
      balance: 'Saldo akun',
      confirm: 'Bayar {{amount, rupiah}}',
      nothingDue: {
        title: 'Tidak ada tagihan',
        message: 'Tidak ada cicilan yang perlu dibayar untuk pinjaman ini.',
      },
    },
    receipt: {
      title: 'Bukti pembayaran',
      paid: 'Cicilan lunas',
      paidOff: 'Pinjaman lunas',
      principal: 'Pokok',
      interest: 'Bunga',
      method: 'Dibayar dengan',
      share: 'Bagikan',
      missing: {
        title: 'Belum ada bukti pembayaran',
        message: 'Bukti tersedia setelah cicilan ini dibayar.',
      },
    },
  },
});
