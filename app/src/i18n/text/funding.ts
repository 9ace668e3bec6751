import { defineText } from '../define-text';

export const fundingText = defineText({
  en: {
    marketplace: {
      title: 'Fund a business',
      search: 'Search business or purpose',
      count_one: '{{count}} loan open · from\u00a0{{unit, rupiah}}',
      count_other: '{{count}} loans open · from\u00a0{{unit, rupiah}}',
      empty: {
        title: 'No loans are open right now',
        message:
          'New ones appear as soon as their owners accept an offer. A plan can fund them for you.',
        action: 'See auto-funding',
      },
      noMatch: {
        title: 'No loans match',
        message: 'Try another word or fewer filters.',
        action: 'Show all loans',
      },
    },
    filters: {
      title: 'Sort and filter',
      sort: 'Sort by',
      sorts: {
        closing: 'Closing soon',
        yield: 'Highest yield',
        grade: 'Best grade',
        tenor: 'Shortest tenor',
        newest: 'Newest',
      },
      grade: 'Grade',
      gradeRange: 'Grade A–{{grade}}',
      tenor: 'Longest tenor',
      tenorLimit: 'Up to {{tenor}} months',
      count_one: '{{count}} filter',
      count_other: '{{count}} filters',
      show_one: 'Show {{count}} loan',
      show_other: 'Show {{count}} loans',
    },
    tkb90: {
      name: 'TKB90',
      value: 'TKB90 {{tkb90, percent}}',
      meaning:
        'TKB90 is the share of all principal still owed on Bekal that has not defaulted and is not over 90 days late.',
      caveat:
        'It covers every loan on Bekal today. It does not say how any one loan will turn out.',
      none: 'No principal is owed right now, so there is no figure to show.',
    },
    listing: {
      yield: 'Yield a year',
      rate: 'Rate',
      funded: 'funded',
      needed: 'needed',
      daysLeft_one: '{{count}} day left',
      daysLeft_other: '{{count}} days left',
      lastDay: 'Last day',
      description:
        '{{businessName}}, grade {{grade}}, yield {{investorYield, percent}} a year, {{tenor}}, {{neededAmount, rupiah}} needed',
    },
    facts: {
      title: 'Fact sheet',
      about: 'About this loan',
      salaryPurpose: 'Paying part of a salary early. The employer repays.',
      amount: 'Loan amount',
      gradeScale: 'Grade, from A (best) to E',
      businessType: 'Business type',
      joined: 'With Bekal since',
      investors: 'Investors',
      closes: 'Funding closes',
      yieldNote:
        'Go by the yield. The {{annualRate, percent}} rate is charged for one month only, so your money earns {{investorYield, percent}} a year before tax.',
      stake: 'You funded this loan with {{amount, rupiah}}.',
    },
    record: {
      title: 'Repayment record',
      none: 'This is the business’s first loan with Bekal, so it has no record yet.',
      onTimeInstallmentCount: 'Installments paid on time',
      lateInstallmentCount: 'Installments late',
      paidLoanCount: 'Loans paid off',
      outstandingLoanCount: 'Other loans still owed',
      defaultCount: 'Defaults',
    },
    cashFlow: {
      title: 'Cash flow',
      source: 'From the bank statements that the business sent us. They are not audited.',
      none: 'We have no readable bank statement from this business, so there is no summary.',
    },
    payouts: {
      parts:
        'Principal {{principal, rupiah}}\nInterest {{interest, rupiah}} · tax\u00a0{{tax, rupiah}}',
      late: '{{dueDate, date}} · late',
    },
    form: {
      title: 'Fund this loan',
      review: 'Review',
      caption: '{{investorYield, percent}} a year · needs\u00a0{{neededAmount, rupiah}}',
      amountHint: 'From {{unit, rupiah}}, in steps of that amount.',
      allNeeded: 'All that is needed',
      principal: 'You fund',
      interest: 'Interest',
      tax: 'Tax on interest, {{taxRate, percent}}',
      expected: 'Expected back',
      schedule: 'When it comes back',
      scheduleNote:
        'After tax, if the loan is disbursed today and repaid on time. The dates move with the day it is disbursed, and rounding can change an amount by a rupiah or two.',
      risk: 'I understand that a business may not repay and that I can lose this money.',
      confirm: 'Fund {{amount, rupiah}}',
      summary: 'Fund {{businessName}} with {{amount, rupiah}}',
    },
    result: {
      title: 'Receipt',
      heading: 'You funded {{businessName}}',
      next: 'We will tell you when the loan is disbursed to the business. If it is cancelled before then, you get all of your money back.',
      open: 'See my funding',
    },
  },
  id: {
    marketplace: {
      title: 'Danai usaha',
      search: 'Cari usaha atau tujuan',
      count_other: '{{count}} pinjaman · mulai\u00a0{{unit, rupiah}}',
      empty: {
        title: 'Belum ada pinjaman yang dibuka',
        message:
          'Pinjaman baru tampil begitu pemiliknya menerima penawaran. Pendanaan otomatis dapat mendanainya untuk Anda.',
        action: 'Lihat pendanaan otomatis',
      },
      noMatch: {
        title: 'Tidak ada pinjaman yang cocok',
        message: 'Coba kata lain atau kurangi filter.',
        action: 'Tampilkan semua',
      },
    },
    filters: {
      title: 'Urutan dan filter',
      sort: 'Urutkan',
      sorts: {
        closing: 'Segera ditutup',
        yield: 'Hasil tertinggi',
        grade: 'Kelas terbaik',
        tenor: 'Tenor terpendek',
        newest: 'Terbaru',
      },
      grade: 'Kelas',
      gradeRange: 'Kelas A–{{grade}}',
      tenor: 'Tenor terlama',
      tenorLimit: 'Hingga {{tenor}} bulan',
      count_other: '{{count}} filter',
      show_other: 'Tampilkan {{count}} pinjaman',
    },
    tkb90: {
      name: 'TKB90',
      value: 'TKB90 {{tkb90, percent}}',
      meaning:
        'TKB90 adalah bagian dari seluruh sisa pokok di Bekal yang tidak gagal bayar dan tidak terlambat lebih dari 90 hari.',
      caveat:
        'Angka ini mencakup semua pinjaman di Bekal hari ini, bukan jaminan hasil suatu pinjaman.',
      none: 'Saat ini tidak ada sisa pokok, jadi belum ada angka yang dapat ditampilkan.',
    },
    listing: {
      yield: 'Hasil per tahun',
      rate: 'Bunga',
      funded: 'terdanai',
      needed: 'lagi',
      daysLeft_other: '{{count}} hari lagi',
      lastDay: 'Hari terakhir',
      description:
        '{{businessName}}, kelas {{grade}}, imbal hasil {{investorYield, percent}} per tahun, {{tenor}}, butuh {{neededAmount, rupiah}}',
    },
    facts: {
      title: 'Lembar fakta',
      about: 'Tentang pinjaman ini',
      salaryPurpose: 'Membayar sebagian gaji lebih awal. Pemberi kerja yang melunasi.',
      amount: 'Jumlah pinjaman',
      gradeScale: 'Kelas, A (terbaik) sampai E',
      businessType: 'Jenis usaha',
      joined: 'Di Bekal sejak',
      investors: 'Pendana',
      closes: 'Pendanaan ditutup',
      yieldNote:
        'Jadikan imbal hasil sebagai patokan. Bunga {{annualRate, percent}} hanya dikenakan untuk satu bulan, sehingga dana Anda menghasilkan {{investorYield, percent}} per tahun sebelum pajak.',
      stake: 'Anda mendanai pinjaman ini sebesar {{amount, rupiah}}.',
    },
    record: {
      title: 'Riwayat pembayaran',
      none: 'Ini pinjaman pertama usaha ini di Bekal, jadi belum ada riwayat.',
      onTimeInstallmentCount: 'Cicilan tepat waktu',
      lateInstallmentCount: 'Cicilan terlambat',
      paidLoanCount: 'Pinjaman lunas',
      outstandingLoanCount: 'Pinjaman lain yang belum lunas',
      defaultCount: 'Gagal bayar',
    },
    cashFlow: {
      title: 'Arus kas',
      source: 'Dari rekening koran yang dikirim usaha ini. Data ini tidak diaudit.',
      none: 'Belum ada rekening koran usaha ini yang terbaca, jadi tidak ada ringkasan.',
    },
    payouts: {
      parts: 'Pokok {{principal, rupiah}}\nBunga {{interest, rupiah}} · pajak\u00a0{{tax, rupiah}}',
      late: '{{dueDate, date}} · terlambat',
    },
    form: {
      title: 'Danai pinjaman ini',
      review: 'Periksa',
      caption: '{{investorYield, percent}} per tahun · butuh\u00a0{{neededAmount, rupiah}}',
      amountHint: 'Mulai {{unit, rupiah}} dan kelipatannya.',
      allNeeded: 'Seluruh sisanya',
      principal: 'Dana Anda',
      interest: 'Bunga',
      tax: 'Pajak bunga, {{taxRate, percent}}',
      expected: 'Perkiraan kembali',
      schedule: 'Jadwal pengembalian',
      scheduleNote:
        'Setelah pajak, jika pinjaman cair hari ini dan dibayar tepat waktu. Tanggalnya mengikuti hari pencairan, dan pembulatan dapat mengubah jumlahnya satu atau dua rupiah.',
      risk: 'Saya paham bahwa usaha dapat gagal bayar dan dana saya dapat hilang.',
      confirm: 'Danai {{amount, rupiah}}',
      summary: 'Danai {{businessName}} sebesar {{amount, rupiah}}',
    },
    result: {
      title: 'Bukti pendanaan',
      heading: 'Anda mendanai {{businessName}}',
      next: 'Kami akan mengabari Anda saat pinjaman dicairkan. Jika dibatalkan sebelum itu, dana Anda kembali penuh.',
      open: 'Lihat pendanaan',
    },
  },
});
