import { defineText } from '../define-text';

export const loanReviewText = defineText({
  en: {
    title: 'Loan',
    score: 'Score {{score}} · Band {{grade}}',
    otherLoans: 'Other open loans',
    openPrincipal: '{{amount, rupiah}} open',
    cannotApprove: 'This application cannot be approved now',
    cannotDisburse: 'You cannot disburse this loan',
    defaultedOn: 'This loan defaulted on {{defaultedAt, date}}.',
    stats: {
      inflow: 'Monthly inflow',
      installmentToInflow: 'Installment/inflow',
      unknown: 'Not known',
      none: 'None',
      remaining: 'Left to repay',
      paid: 'Installments paid',
      paidCount: '{{paidCount}} of {{tenor}}',
      daysLate: 'Days late',
    },
    terms: {
      title: 'Terms',
      requestedTitle: 'Requested terms',
      installment: 'Installment',
      yearlyCost: 'Borrower’s cost',
      incomplete: 'Fill in all four terms to see the installment, net amount and yield.',
      lowYield:
        'No auto-funding plan takes a yield below {{minYield, percent}}. Only investors who choose this loan themselves can fund it.',
      fixed:
        'A salary advance keeps the terms that the employee and the employer saw. Approving lists it at once.',
    },
    business: { title: 'Business', owner: 'Owner' },
    invoice: {
      title: 'Invoice',
      number: 'Number',
      client: 'Client',
      value: 'Value',
      share: 'Share financed',
      due: 'Due date',
    },
    documents: {
      title: 'Documents',
      download: 'Download',
      agreementFileName: 'loan-agreement.pdf',
    },
    waitsFor: {
      approved: 'The owner has until {{expiresAt, datetime}} to accept the offer.',
      listed:
        'Investors have funded {{fundedAmount, rupiah}} so far. The listing ends {{expiresAt, datetime}}.',
      funded:
        'Fully funded. Unless it is disbursed by {{expiresAt, datetime}}, it is cancelled and investors are refunded.',
    },
    cancelCauses: {
      withdrawn: 'Withdrawn by the applicant',
      offer_declined: 'The owner declined the offer',
      offer_expired: 'The owner did not answer the offer in time',
      listing_expired: 'Investors did not fund it in time',
      disbursement_expired: 'It was not disbursed in time',
      stopped_by_reviewer: 'Stopped by a reviewer',
      employment_ended: 'The employment ended before disbursement',
    },
    decisions: {
      start: { button: 'Start review' },
      approve: { button: 'Approve with terms', done: 'Application approved' },
      disburse: { button: 'Disburse' },
      liftMark: { button: 'Lift late mark', done: 'Late mark lifted' },
      reject: {
        button: 'Reject…',
        title: 'Reject this application',
        effect: '{{businessName}} is told why and can apply again.',
        confirm: 'Reject',
        done: 'Application rejected',
      },
      stop: {
        button: 'Stop loan…',
        title: 'Stop this loan',
        effect:
          'The loan to {{businessName}} is cancelled and any investors are refunded in full. This cannot be undone.',
        confirm: 'Stop loan',
        done: 'Loan stopped',
      },
      markLate: {
        button: 'Mark late…',
        title: 'Mark this loan late',
        effect:
          'No date or amount changes. {{businessName}} gets no new loan until the mark is lifted or this one is paid.',
        confirm: 'Mark late',
        done: 'Loan marked late',
      },
      markDefaulted: {
        button: 'Mark defaulted…',
        title: 'Mark this loan defaulted',
        effect:
          'The default stays on the record of {{businessName}} and cannot be undone. Later payments still go to the investors.',
        confirm: 'Mark defaulted',
        done: 'Loan marked defaulted',
      },
    },
    disbursement: {
      title: 'Disburse this loan',
      subtitle: 'The money moves at once and cannot be called back.',
      funded: 'From investors',
      recipient: 'Paid to',
      repaidBy: 'Repaid by',
      firstDue: 'First installment',
      secondReviewer:
        'From {{threshold, rupiah}}, a loan needs two reviewers. A colleague approved this one, and your PIN is the second check.',
      confirm: 'Confirm with PIN',
      summary: 'Disburse {{netAmount, rupiah}} to {{recipientName}}',
      done: 'Loan disbursed',
      credited: 'Credited to {{recipientName}}',
    },
  },
  id: {
    title: 'Pinjaman',
    score: 'Skor {{score}} · Kelas {{grade}}',
    otherLoans: 'Pinjaman aktif lain',
    openPrincipal: 'Sisa {{amount, rupiah}}',
    cannotApprove: 'Pengajuan ini belum dapat disetujui',
    cannotDisburse: 'Anda tidak dapat mencairkan pinjaman ini',
    defaultedOn: 'Pinjaman ini gagal bayar pada {{defaultedAt, date}}.',
    stats: {
      inflow: 'Masuk per bulan',
      installmentToInflow: 'Rasio cicilan',
      unknown: 'Tanpa data',
      none: 'Tidak ada',
      remaining: 'Sisa pembayaran',
      paid: 'Cicilan lunas',
      paidCount: '{{paidCount}} dari {{tenor}}',
      daysLate: 'Hari terlambat',
    },
    terms: {
      title: 'Ketentuan',
      requestedTitle: 'Ketentuan yang diajukan',
      installment: 'Cicilan',
      yearlyCost: 'Beban peminjam',
      incomplete: 'Isi keempat ketentuan untuk melihat cicilan, dana diterima, dan imbal hasil.',
      lowYield:
        'Pendanaan otomatis tidak mengambil imbal hasil di bawah {{minYield, percent}}. Pinjaman ini hanya dapat didanai oleh pendana yang memilihnya sendiri.',
      fixed:
        'Ketentuan kasbon tetap seperti yang dilihat karyawan dan pemberi kerja. Setelah disetujui, kasbon langsung ditawarkan ke pendana.',
    },
    business: { title: 'Usaha', owner: 'Pemilik' },
    invoice: {
      title: 'Invoice',
      number: 'Nomor',
      client: 'Klien',
      value: 'Nilai',
      share: 'Porsi dibiayai',
      due: 'Jatuh tempo',
    },
    documents: {
      title: 'Dokumen',
      download: 'Unduh',
      agreementFileName: 'perjanjian-pinjaman.pdf',
    },
    waitsFor: {
      approved: 'Pemilik dapat menerima penawaran sampai {{expiresAt, datetime}}.',
      listed:
        'Sudah terdanai {{fundedAmount, rupiah}}. Pendanaan berakhir {{expiresAt, datetime}}.',
      funded:
        'Terdanai penuh. Jika belum dicairkan sampai {{expiresAt, datetime}}, pinjaman batal dan dana pendana dikembalikan.',
    },
    cancelCauses: {
      withdrawn: 'Ditarik oleh pemohon',
      offer_declined: 'Pemilik menolak penawaran',
      offer_expired: 'Penawaran tidak dijawab sampai batas waktu',
      listing_expired: 'Tidak terdanai penuh sampai batas waktu',
      disbursement_expired: 'Tidak dicairkan sampai batas waktu',
      stopped_by_reviewer: 'Dihentikan oleh peninjau',
      employment_ended: 'Hubungan kerja berakhir sebelum pencairan',
    },
    decisions: {
      start: { button: 'Mulai tinjau' },
      approve: { button: 'Setujui pengajuan', done: 'Pengajuan disetujui' },
      disburse: { button: 'Cairkan' },
      liftMark: { button: 'Cabut tanda terlambat', done: 'Tanda terlambat dicabut' },
      reject: {
        button: 'Tolak…',
        title: 'Tolak pengajuan ini',
        effect: '{{businessName}} diberi tahu alasannya dan dapat mengajukan lagi.',
        confirm: 'Tolak',
        done: 'Pengajuan ditolak',
      },
      stop: {
        button: 'Hentikan…',
        title: 'Hentikan pinjaman ini',
        effect:
          'Pinjaman {{businessName}} dibatalkan dan dana pendana dikembalikan penuh. Tindakan ini tidak dapat diurungkan.',
        confirm: 'Hentikan pinjaman',
        done: 'Pinjaman dihentikan',
      },
      markLate: {
        button: 'Tandai terlambat…',
        title: 'Tandai pinjaman ini terlambat',
        effect:
          'Tanggal dan jumlah tidak berubah. {{businessName}} tidak mendapat pinjaman baru sampai tanda dicabut atau pinjaman ini lunas.',
        confirm: 'Tandai terlambat',
        done: 'Pinjaman ditandai terlambat',
      },
      markDefaulted: {
        button: 'Tandai gagal bayar…',
        title: 'Tandai pinjaman ini gagal bayar',
        effect:
          'Gagal bayar tercatat permanen pada riwayat {{businessName}}. Pembayaran berikutnya tetap diteruskan ke pendana.',
        confirm: 'Tandai gagal bayar',
        done: 'Pinjaman ditandai gagal bayar',
      },
    },
    disbursement: {
      title: 'Cairkan pinjaman ini',
      subtitle: 'Dana langsung berpindah dan tidak dapat ditarik kembali.',
      funded: 'Dari pendana',
      recipient: 'Penerima',
      repaidBy: 'Dilunasi oleh',
      firstDue: 'Cicilan pertama',
      secondReviewer:
        'Mulai {{threshold, rupiah}}, pinjaman memerlukan dua peninjau. Rekan Anda sudah menyetujuinya, dan PIN Anda menjadi pemeriksaan kedua.',
      confirm: 'Konfirmasi dengan PIN',
      summary: 'Cairkan {{netAmount, rupiah}} kepada {{recipientName}}',
      done: 'Pinjaman dicairkan',
      credited: 'Masuk ke saldo {{recipientName}}',
    },
  },
});
