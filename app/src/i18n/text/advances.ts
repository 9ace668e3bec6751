import { defineText } from '../define-text';

/** The employee's screens, and the page of an advance as either side sees it. */
export const advancesText = defineText({
  en: {
    statuses: {
      requested: 'Waiting',
      review: 'In review',
      funding: 'Funding',
      funded: 'Funded',
      disbursed: 'Paid out',
      settled: 'Settled',
      declined: 'Rejected',
      rejected: 'Rejected',
      withdrawn: 'Withdrawn',
      lapsed: 'Lapsed',
      cancelled: 'Cancelled',
    },
    milestones: {
      requested: 'Sent',
      approved: 'Approved',
      reviewed: 'Checked',
      funded: 'Funded',
      disbursed: 'Paid out',
    },
    headings: {
      requested: 'Waiting for approval',
      review: 'Bekal is checking it',
      funding: 'Waiting for investors',
      funded: 'Ready to be paid out',
      disbursed: 'The money has arrived',
      settled: 'Repaid in full',
      declined: 'The request was rejected',
      rejected: 'Bekal could not approve it',
      withdrawn: 'The request was withdrawn',
      lapsed: 'The request has lapsed',
      cancelled: 'The advance was cancelled',
    },
    explanations: {
      employee: {
        requested: '{{businessName}} has until {{expiresAt, date}} to answer.',
        review: '{{businessName}} approved it. After our check it goes to investors.',
        funding: 'We pay it out once investors have funded all of it.',
        funded: 'We will pay {{netAmount, rupiah}} into your account next.',
        disbursed:
          '{{netAmount, rupiah}} went into your account. {{businessName}} deducts {{totalAmount, rupiah}} from your {{dueDate, month}} salary.',
        settled:
          '{{businessName}} has repaid Bekal. The deduction belongs to your {{dueDate, month}} salary.',
        declined: '{{businessName}} wrote: “{{declineReason}}”',
        rejected: 'Nothing is taken from your salary. {{businessName}} has the details.',
        withdrawn: 'You withdrew it. Nothing is taken from your salary.',
        lapsed: '{{businessName}} did not answer in time. Nothing is taken from your salary.',
        cancelled: '{{cause}} Nothing is taken from your salary.',
      },
      employer: {
        requested:
          'Answer by {{expiresAt, date}}. If you approve, your business borrows this amount and repays one month after it is paid out.',
        review: 'After our check it goes straight to investors, on these terms.',
        funding: 'We pay it out once investors have funded all of it.',
        funded: 'We will pay {{netAmount, rupiah}} to {{employeeName}} next.',
        disbursed:
          '{{employeeName}} received {{netAmount, rupiah}}. You repay {{totalAmount, rupiah}} by {{dueDate, date}}.',
        settled: 'It is on your payroll deductions for {{dueDate, month}}.',
        declined: 'You wrote: “{{declineReason}}”',
        rejected: 'You owe nothing. The reason is on the loan’s page.',
        withdrawn: '{{employeeName}} withdrew it. You owe nothing.',
        lapsed: 'It was not answered in time. You owe nothing.',
        cancelled: '{{cause}} You owe nothing.',
      },
    },
    cancelCauses: {
      withdrawn: 'The business withdrew its approval.',
      offer_declined: 'The terms were declined.',
      offer_expired: 'The terms were not accepted in time.',
      listing_expired: 'Investors did not fund it in time.',
      disbursement_expired: 'It was not paid out in time.',
      stopped_by_reviewer: 'Bekal stopped it.',
      employment_ended: 'The employment ended before it was paid out.',
    },
    figures: {
      title: 'Fees and interest',
      employee: { netAmount: 'You receive', totalAmount: 'From your salary' },
      employer: { netAmount: 'Employee gets', totalAmount: 'You repay' },
      yearlyCost: 'With every fee, this one-month advance costs {{yearlyCost, percent}} a year.',
    },
    allowance: {
      available: 'Available to request',
      open: 'Owed or pending',
      limit: 'Limit, {{maxRate, percent}} of salary',
      exhausted: 'You have reached your limit. It frees up as advances are repaid.',
    },
    list: {
      subtitle: 'Part of your salary, before payday',
      history: 'Your advances',
      empty: {
        title: 'No advances yet',
        message: 'When you request one, you can follow it here until the money arrives.',
      },
    },
    noEmployer: {
      title: 'Advances start with an invitation',
      withEmail: 'Ask your employer to invite {{email}} on Bekal.',
      withoutEmail: 'Add an email address, then ask your employer to invite it on Bekal.',
      addEmail: 'Add email',
    },
    signUp: {
      label: 'Join as an employee',
      description: '{{businessName}} invited you to use salary advances',
    },
    invitation: {
      title: '{{businessName}} invited you',
      message:
        'If you accept, they see your name and your advances with them, but not your balance.',
      limit: 'Advances up to',
      accept: 'Accept',
      decline: 'Decline',
      accepted: 'You have joined {{businessName}}',
    },
    decline: {
      title: 'Decline this invitation?',
      message: 'We will tell {{businessName}}. They can invite you again.',
      confirm: 'Yes, decline',
    },
    leave: {
      open: 'Leave',
      title: 'Leave {{businessName}}?',
      message:
        'Advances not yet paid out are cancelled. Those already paid out are still deducted from your salary. Joining again takes a new invitation.',
      confirm: 'Yes, leave',
    },
    request: {
      title: 'Request an advance',
      available: 'Up to {{availableAmount, rupiah}}, in steps of {{unitAmount, rupiah}}',
      maximum: 'Max',
      note: 'Note to your employer (optional)',
      notePlaceholder: 'School fees, for example',
      explanation:
        '{{businessName}} approves first. Then Bekal checks it and investors fund it. You can withdraw the request until the money is paid out.',
      submit: 'Send request',
      summary:
        'Request {{amount, rupiah}}. {{totalAmount, rupiah}} will be deducted from your salary.',
    },
    result: {
      employee: { title: 'Request sent', continue: 'Follow this request' },
      employer: { title: 'Advance approved', continue: 'Done' },
    },
    withdraw: {
      open: 'Withdraw request',
      title: 'Withdraw this request?',
      message: '{{amount, rupiah}} will not be paid out, and nothing is taken from your salary.',
      confirm: 'Yes, withdraw',
    },
    detail: {
      employer: 'Employer',
      note: 'Note',
      loan: 'Your loan for this advance',
      loanHint: 'Agreement, auto-pay and receipts',
      repay: 'Repay',
      send: 'Send money to my bank',
    },
  },
  id: {
    statuses: {
      requested: 'Menunggu',
      review: 'Ditinjau',
      funding: 'Pendanaan',
      funded: 'Terdanai',
      disbursed: 'Cair',
      settled: 'Lunas',
      declined: 'Ditolak',
      rejected: 'Ditolak',
      withdrawn: 'Batal',
      lapsed: 'Hangus',
      cancelled: 'Batal',
    },
    milestones: {
      requested: 'Dikirim',
      approved: 'Disetujui',
      reviewed: 'Dicek',
      funded: 'Terdanai',
      disbursed: 'Cair',
    },
    headings: {
      requested: 'Menunggu persetujuan',
      review: 'Sedang diperiksa Bekal',
      funding: 'Menunggu pendana',
      funded: 'Siap dicairkan',
      disbursed: 'Dana sudah cair',
      settled: 'Sudah lunas',
      declined: 'Pengajuan ditolak',
      rejected: 'Bekal belum dapat menyetujui',
      withdrawn: 'Pengajuan dibatalkan',
      lapsed: 'Pengajuan kedaluwarsa',
      cancelled: 'Kasbon dibatalkan',
    },
    explanations: {
      employee: {
        requested: '{{businessName}} dapat menjawab hingga {{expiresAt, date}}.',
        review:
          '{{businessName}} sudah menyetujui. Setelah kami periksa, kasbon ditawarkan ke pendana.',
        funding: 'Kami cairkan setelah terdanai penuh.',
        funded: 'Selanjutnya {{netAmount, rupiah}} kami kirim ke saldo Anda.',
        disbursed:
          '{{netAmount, rupiah}} sudah masuk ke saldo Anda. {{businessName}} memotong {{totalAmount, rupiah}} dari gaji {{dueDate, month}} Anda.',
        settled:
          '{{businessName}} sudah melunasinya ke Bekal. Potongannya masuk ke gaji {{dueDate, month}} Anda.',
        declined: 'Alasan dari {{businessName}}: “{{declineReason}}”',
        rejected: 'Gaji Anda tidak dipotong. Rinciannya ada pada {{businessName}}.',
        withdrawn: 'Anda membatalkan pengajuan ini. Gaji Anda tidak dipotong.',
        lapsed: '{{businessName}} tidak menjawab tepat waktu. Gaji Anda tidak dipotong.',
        cancelled: '{{cause}} Gaji Anda tidak dipotong.',
      },
      employer: {
        requested:
          'Jawab paling lambat {{expiresAt, date}}. Jika disetujui, usaha Anda meminjam jumlah ini dan melunasinya sebulan setelah cair.',
        review: 'Setelah kami periksa, kasbon langsung ditawarkan ke pendana dengan ketentuan ini.',
        funding: 'Kami cairkan setelah terdanai penuh.',
        funded: 'Selanjutnya {{netAmount, rupiah}} kami kirim ke {{employeeName}}.',
        disbursed:
          '{{employeeName}} menerima {{netAmount, rupiah}}. Lunasi {{totalAmount, rupiah}} paling lambat {{dueDate, date}}.',
        settled: 'Tercantum di potongan gaji {{dueDate, month}}.',
        declined: 'Alasan Anda: “{{declineReason}}”',
        rejected: 'Tidak ada kewajiban apa pun. Alasannya ada di halaman pinjaman.',
        withdrawn: '{{employeeName}} membatalkan pengajuan ini. Tidak ada kewajiban apa pun.',
        lapsed: 'Pengajuan tidak dijawab tepat waktu. Tidak ada kewajiban apa pun.',
        cancelled: '{{cause}} Tidak ada kewajiban apa pun.',
      },
    },
    cancelCauses: {
      withdrawn: 'Pemilik usaha menarik persetujuannya.',
      offer_declined: 'Ketentuannya ditolak.',
      offer_expired: 'Ketentuannya tidak disetujui tepat waktu.',
      listing_expired: 'Pendanaan tidak terpenuhi tepat waktu.',
      disbursement_expired: 'Dana tidak dicairkan tepat waktu.',
      stopped_by_reviewer: 'Bekal menghentikannya.',
      employment_ended: 'Status karyawan berakhir sebelum dana cair.',
    },
    figures: {
      title: 'Biaya dan bunga',
      employee: { netAmount: 'Anda terima', totalAmount: 'Potongan gaji' },
      employer: { netAmount: 'Ke karyawan', totalAmount: 'Anda lunasi' },
      yearlyCost:
        'Dengan semua biaya, kasbon satu bulan ini setara {{yearlyCost, percent}} per tahun.',
    },
    allowance: {
      available: 'Dapat diajukan',
      open: 'Kasbon berjalan',
      limit: 'Batas, {{maxRate, percent}} gaji',
      exhausted: 'Batas Anda sudah terpakai. Batas pulih setelah kasbon dilunasi.',
    },
    list: {
      subtitle: 'Sebagian gaji Anda, sebelum gajian',
      history: 'Kasbon Anda',
      empty: {
        title: 'Belum ada kasbon',
        message: 'Setelah mengajukan, Anda dapat memantaunya di sini sampai dana cair.',
      },
    },
    noEmployer: {
      title: 'Kasbon dimulai dari undangan',
      withEmail: 'Minta pemberi kerja mengundang {{email}} di Bekal.',
      withoutEmail: 'Tambahkan alamat email, lalu minta pemberi kerja mengundangnya di Bekal.',
      addEmail: 'Tambah',
    },
    signUp: {
      label: 'Gabung sebagai karyawan',
      description: '{{businessName}} mengundang Anda memakai kasbon',
    },
    invitation: {
      title: '{{businessName}} mengundang Anda',
      message:
        'Jika Anda terima, mereka dapat melihat nama dan kasbon Anda, tetapi bukan saldo Anda.',
      limit: 'Kasbon hingga',
      accept: 'Terima',
      decline: 'Tolak',
      accepted: 'Anda telah bergabung dengan {{businessName}}',
    },
    decline: {
      title: 'Tolak undangan ini?',
      message: 'Kami akan mengabari {{businessName}}. Mereka dapat mengundang Anda lagi.',
      confirm: 'Ya, tolak',
    },
    leave: {
      open: 'Berhenti',
      title: 'Berhenti dari {{businessName}}?',
      message:
        'Kasbon yang belum cair dibatalkan. Yang sudah cair tetap dipotong dari gaji Anda. Untuk bergabung lagi, Anda perlu undangan baru.',
      confirm: 'Ya, berhenti',
    },
    request: {
      title: 'Ajukan kasbon',
      available: 'Hingga {{availableAmount, rupiah}}, kelipatan {{unitAmount, rupiah}}',
      maximum: 'Maks',
      note: 'Catatan (opsional)',
      notePlaceholder: 'Misalnya biaya sekolah',
      explanation:
        '{{businessName}} menyetujui lebih dulu. Lalu Bekal memeriksa dan pendana mendanainya. Anda dapat membatalkan pengajuan selama dana belum cair.',
      submit: 'Kirim pengajuan',
      summary: 'Ajukan {{amount, rupiah}}. Gaji Anda akan dipotong {{totalAmount, rupiah}}.',
    },
    result: {
      employee: { title: 'Pengajuan terkirim', continue: 'Pantau pengajuan' },
      employer: { title: 'Kasbon disetujui', continue: 'Selesai' },
    },
    withdraw: {
      open: 'Batalkan pengajuan',
      title: 'Batalkan pengajuan ini?',
      message: '{{amount, rupiah}} tidak jadi dicairkan dan gaji Anda tidak dipotong.',
      confirm: 'Ya, batalkan',
    },
    detail: {
      employer: 'Pemberi kerja',
      note: 'Catatan',
      loan: 'Pinjaman untuk kasbon ini',
      loanHint: 'Perjanjian, bayar otomatis, dan bukti bayar',
      repay: 'Bayar',
      send: 'Kirim uang ke rekening saya',
    },
  },
});
