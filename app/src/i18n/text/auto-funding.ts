import { defineText } from '../define-text';

export const autoFundingText = defineText({
  en: {
    title: 'Auto-funding',
    setUp: 'Set up a plan',
    statuses: { running: 'Running', stopped: 'Stopped' },
    risks: { low: 'Low', medium: 'Medium', high: 'High' },
    riskDescriptions: {
      low: 'Only grades A–{{grade}}',
      medium: 'Grades A–{{grade}}',
      high: 'Every grade, A–{{grade}}. Expect more late and defaulted loans.',
    },
    introduction: {
      label: 'Target yield, before tax',
      message: 'Set aside {{unit, rupiah}} or more, and Bekal funds matching loans for you.',
      choose: {
        title: 'You set the limits',
        message: 'An amount, a level of risk and the yields you will take.',
      },
      spread: {
        title: 'We spread the money',
        message:
          'Each loan gets up to {{share, percent}} of the plan, or the smallest funding if that is more.',
      },
      receive: {
        title: 'Repayments go to your balance',
        message: 'They are not lent again unless you choose to.',
      },
      stop: {
        title: 'Stop whenever you like',
        message: 'Money that is not yet in a loan comes straight back.',
      },
    },
    settings: {
      amount: 'Plan amount',
      risk: 'Risk',
      band: 'Target yield',
      bandValue: '{{minYield, number}}–{{maxYield, percent}} a year',
      loanCap: 'Most in one loan',
    },
    plan: {
      placed: 'Placed in loans',
      unplaced: 'Left to place',
      returned: 'Returned to balance',
      startedOn: 'Started',
      stoppedOn: 'Stopped on',
      fullyPlaced: 'All of this plan is placed. To place more, stop it and set up a new one.',
    },
    allocation: {
      title: 'Allocations',
      headline: '{{amount, rupiah}} at {{investorYield, percent}} a year',
      onlyMatch:
        'The only new match: {{yieldAfterLoss, percent}} after an expected loss of {{expectedLoss, percent}}.',
      bestMatch:
        'The best of {{candidateCount}} matches: {{yieldAfterLoss, percent}} after an expected loss of {{expectedLoss, percent}}.',
      limits: {
        loan_cap: 'It got the most that one loan can.',
        needed_amount: 'It needed only this much.',
        unplaced_amount: 'It got all that the plan had left.',
      },
      empty: {
        title: 'No allocations yet',
        running: 'Your plan funds a loan as soon as one matches. We will tell you each time.',
        stopped: 'No loan matched while the plan was running.',
      },
    },
    form: {
      title: 'New plan',
      settings: 'Settings',
      minYield: 'Lowest',
      maxYield: 'Highest',
      bandHint:
        'From {{minimum, percent}} to {{maximum, percent}} a year, before tax. A wider band matches more loans.',
      preview: 'See what matches',
      lessSpread:
        'This plan is less spread: each loan gets {{unit, rupiah}}, which is more than {{share, percent}} of it. One default would cost you a larger share.',
      confirm: 'Start plan',
      summary: 'Set aside {{amount, rupiah}} for auto-funding',
    },
    preview: {
      title: 'What matches now',
      matches_one: '{{count}} loan matches',
      matches_other: '{{count}} loans match',
      fullyPlaced: 'All {{placeableAmount, rupiah}} can be placed now.',
      partlyPlaced:
        '{{placeableAmount, rupiah}} can be placed now. The rest waits for new loans and earns nothing meanwhile.',
      yields: '{{investorYield, percent}} a year\n{{yieldAfterLoss, percent}} after losses',
      turns: 'Losses are an estimate. Plans take turns, so another investor may fill a loan first.',
      noMatch: 'Nothing matches yet',
      noLoans: 'No loans are open right now.',
      noGrade: 'None of the open loans has a grade from A to {{grade}}.',
      oneYield:
        'The only yield on offer in your grades is {{lowest, percent}}, which is outside your band.',
      noYield:
        'The open loans in your grades yield from {{lowest, percent}} to {{highest, percent}}, and none is inside your band.',
      willWait: 'If you start, your money waits for a match and earns nothing meanwhile.',
    },
    result: {
      heading: 'Your plan is running',
      next: 'The money is set aside. We will tell you each time the plan funds a loan.',
      open: 'See my plan',
    },
    stop: {
      action: 'Stop plan',
      title: 'Stop this plan?',
      message: 'Loans that the plan has funded carry on, and their repayments go to your balance.',
      returning: 'Back to your balance',
      confirm: 'Yes, stop it',
      summary: 'Stop your auto-funding plan',
      done: 'Your plan has stopped',
    },
    ranking: {
      title: 'How loans are chosen',
      order:
        'Among the open loans that fit your plan, the one with the highest yield after expected loss goes first. Plans take turns, one loan at a time.',
      losses: 'Expected loss a year, today',
      grade: 'Grade {{grade}} · started at {{assumedLoss, percent}}',
      method:
        'Each figure starts from our own assumption and moves towards what Bekal’s loans of that grade have really lost in the last two years. It is a statistical average, not a forecast for any one loan.',
    },
  },
  id: {
    title: 'Pendanaan otomatis',
    setUp: 'Buat rencana',
    statuses: { running: 'Berjalan', stopped: 'Dihentikan' },
    risks: { low: 'Rendah', medium: 'Sedang', high: 'Tinggi' },
    riskDescriptions: {
      low: 'Hanya kelas A–{{grade}}',
      medium: 'Kelas A–{{grade}}',
      high: 'Semua kelas, A–{{grade}}. Lebih sering terlambat dan gagal bayar.',
    },
    introduction: {
      label: 'Target imbal hasil, sebelum pajak',
      message:
        'Sisihkan mulai {{unit, rupiah}}, dan Bekal mendanai pinjaman yang cocok untuk Anda.',
      choose: {
        title: 'Anda tentukan batasnya',
        message: 'Jumlah, tingkat risiko, dan imbal hasil yang Anda inginkan.',
      },
      spread: {
        title: 'Kami sebar dananya',
        message:
          'Tiap pinjaman mendapat hingga {{share, percent}} dari rencana, atau pendanaan minimum jika itu lebih besar.',
      },
      receive: {
        title: 'Cicilan masuk ke saldo Anda',
        message: 'Dana itu tidak dipinjamkan lagi kecuali Anda mau.',
      },
      stop: {
        title: 'Hentikan kapan saja',
        message: 'Dana yang belum disalurkan langsung kembali.',
      },
    },
    settings: {
      amount: 'Dana rencana',
      risk: 'Risiko',
      band: 'Target hasil',
      bandValue: '{{minYield, number}}–{{maxYield, percent}} per tahun',
      loanCap: 'Maks. per pinjaman',
    },
    plan: {
      placed: 'Sudah disalurkan',
      unplaced: 'Belum disalurkan',
      returned: 'Kembali ke saldo',
      startedOn: 'Dimulai',
      stoppedOn: 'Berhenti pada',
      fullyPlaced:
        'Seluruh dana rencana ini sudah disalurkan. Untuk menambah, hentikan lalu buat rencana baru.',
    },
    allocation: {
      title: 'Penyaluran',
      headline: '{{amount, rupiah}} · {{investorYield, percent}}/tahun',
      onlyMatch:
        'Satu-satunya yang cocok saat itu: {{yieldAfterLoss, percent}} setelah perkiraan kerugian {{expectedLoss, percent}}.',
      bestMatch:
        'Terbaik dari {{candidateCount}} yang cocok: {{yieldAfterLoss, percent}} setelah perkiraan kerugian {{expectedLoss, percent}}.',
      limits: {
        loan_cap: 'Didanai sebesar batas per pinjaman.',
        needed_amount: 'Hanya sebesar ini yang dibutuhkan.',
        unplaced_amount: 'Didanai dengan seluruh sisa rencana.',
      },
      empty: {
        title: 'Belum ada penyaluran',
        running: 'Rencana Anda mendanai pinjaman begitu ada yang cocok. Kami akan mengabari Anda.',
        stopped: 'Tidak ada pinjaman yang cocok selama rencana berjalan.',
      },
    },
    form: {
      title: 'Rencana baru',
      settings: 'Pengaturan',
      minYield: 'Terendah',
      maxYield: 'Tertinggi',
      bandHint:
        'Antara {{minimum, percent}} dan {{maximum, percent}} per tahun, sebelum pajak. Makin lebar rentangnya, makin banyak yang cocok.',
      preview: 'Lihat yang cocok',
      lessSpread:
        'Rencana ini kurang tersebar: tiap pinjaman mendapat {{unit, rupiah}}, lebih dari {{share, percent}} rencana. Satu gagal bayar akan lebih terasa.',
      confirm: 'Mulai rencana',
      summary: 'Sisihkan {{amount, rupiah}} untuk pendanaan otomatis',
    },
    preview: {
      title: 'Yang cocok saat ini',
      matches_other: '{{count}} pinjaman cocok',
      fullyPlaced: 'Seluruh {{placeableAmount, rupiah}} dapat disalurkan sekarang.',
      partlyPlaced:
        '{{placeableAmount, rupiah}} dapat disalurkan sekarang. Sisanya menunggu pinjaman baru tanpa imbal hasil.',
      yields: '{{investorYield, percent}} per tahun\n{{yieldAfterLoss, percent}} setelah rugi',
      turns:
        'Kerugian adalah perkiraan. Rencana bergiliran, jadi pendana lain dapat memenuhi pinjaman lebih dulu.',
      noMatch: 'Belum ada yang cocok',
      noLoans: 'Saat ini tidak ada pinjaman yang dibuka.',
      noGrade: 'Tidak ada pinjaman terbuka dengan kelas A sampai {{grade}}.',
      oneYield:
        'Imbal hasil yang tersedia di kelas pilihan Anda hanya {{lowest, percent}}, di luar rentang Anda.',
      noYield:
        'Pinjaman di kelas pilihan Anda memberi {{lowest, percent}} sampai {{highest, percent}}, dan tidak ada yang masuk rentang Anda.',
      willWait: 'Jika dimulai, dana Anda menunggu pinjaman yang cocok tanpa imbal hasil.',
    },
    result: {
      heading: 'Rencana Anda berjalan',
      next: 'Dana sudah disisihkan. Kami akan mengabari Anda setiap kali rencana mendanai pinjaman.',
      open: 'Lihat rencana saya',
    },
    stop: {
      action: 'Hentikan rencana',
      title: 'Hentikan rencana ini?',
      message: 'Pinjaman yang sudah didanai tetap berjalan, dan cicilannya masuk ke saldo Anda.',
      returning: 'Kembali ke saldo',
      confirm: 'Ya, hentikan',
      summary: 'Hentikan rencana pendanaan otomatis',
      done: 'Rencana Anda dihentikan',
    },
    ranking: {
      title: 'Cara pinjaman dipilih',
      order:
        'Dari pinjaman yang cocok dengan rencana Anda, yang imbal hasilnya tertinggi setelah perkiraan kerugian didahulukan. Rencana bergiliran, satu pinjaman tiap giliran.',
      losses: 'Perkiraan kerugian per tahun saat ini',
      grade: 'Kelas {{grade}} · awalnya {{assumedLoss, percent}}',
      method:
        'Tiap angka berawal dari asumsi kami, lalu bergeser mengikuti kerugian nyata pinjaman Bekal di kelas itu dalam dua tahun terakhir. Ini rata-rata statistik, bukan ramalan untuk satu pinjaman.',
    },
  },
});
