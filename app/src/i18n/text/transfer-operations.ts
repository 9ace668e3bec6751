import { defineText } from '../define-text';

export const transferOperationsText = defineText({
  en: {
    title: 'Transfers',
    blocked_one: '{{count}} transfer of {{total, rupiah}} is waiting.',
    blocked_other: '{{count}} transfers worth {{total, rupiah}} are waiting.',
    queue: {
      title: 'Outcome unknown',
      results: 'Search results',
      explanation:
        'Transfers that the bank has not confirmed for an hour. Search to find any other, such as one that was returned.',
      search: 'Reference or account no.',
      empty: {
        title: 'Nothing needs you',
        message: 'No transfer has been waiting on the bank for an hour.',
      },
      noMatch: {
        title: 'No such transfer',
        message:
          'Enter Bekal’s reference, the bank’s reference or the receiving account number in full.',
      },
    },
    bankStates: {
      unknown: {
        title: 'No clear answer',
        message: 'The bank may have paid it. Bekal keeps asking; contact the bank before deciding.',
      },
      pending: {
        title: 'Under way at the bank',
        message: 'It cannot be settled or refunded while the bank is working on it.',
      },
      not_found: {
        title: 'Not found at the bank',
        message: 'The bank has no record of it. Ask the bank to confirm that before refunding.',
      },
      funds_short: {
        title: 'The operator’s funds are short',
        message: 'Top up the operator’s bank account. Bekal then sends by itself.',
      },
      no_access: {
        title: 'Cannot reach the bank',
        message: 'Check the bank’s service and Bekal’s credentials. Bekal keeps trying.',
      },
    },
    review: {
      title: 'Transfer',
      bankReference: 'Bank’s reference',
      rail: 'Sent through',
      rails: { instant: 'BI-FAST', rtgs: 'RTGS' },
      sendCount: 'Requests sent',
      lastAsked: 'Last asked',
      recheck: 'Try the bank again',
    },
    decisions: {
      recorded: 'The decision is recorded',
      referenceHint:
        'From the bank’s statement or its written answer. It goes into the audit trail.',
      settle: {
        open: 'Settle…',
        title: 'The bank paid it',
        summary: 'Settle {{amount, rupiah}} to {{accountName}}',
        warning: 'The sender is told that the money has arrived.',
        confirm: 'Settle transfer',
      },
      refund: {
        open: 'Refund…',
        title: 'The bank did not pay it',
        summary: 'Refund {{amount, rupiah}} to {{senderName}}',
        warning: 'A refund is final, and the transfer is never sent again.',
        confirm: 'Refund sender',
      },
      return: {
        open: 'Record a return…',
        title: 'The bank returned it',
        summary: 'Refund {{amount, rupiah}} to {{senderName}}',
        warning: 'Do this only once the money is back in the operator’s bank account.',
        confirm: 'Refund sender',
      },
    },
    check: {
      title: 'Bank against ledger',
      ledgerBalance: 'Cash in the ledger · {{checkedAt, datetime}}',
      bankBalance: 'At the bank',
      inTransit: 'Transfers under way',
      results: {
        agrees: 'The balances agree',
        differs: 'The bank differs by {{difference, rupiah}}',
        unanswered: 'The bank did not answer',
      },
      explanations: {
        agrees: 'Any gap is within the transfers under way, which the bank may already have paid.',
        differs:
          'Look in the bank’s statement for a returned transfer, or for a payment that the operator has not recorded.',
        unanswered: 'Bekal asks again every hour.',
      },
      history: 'Daily checks',
      run: 'Check now',
      requested: 'Checking with the bank',
      empty: {
        title: 'No check yet',
        message: 'Bekal compares the bank’s balance with the ledger every day.',
      },
    },
    accounts: {
      title: 'The operator’s accounts',
      explanation:
        'A positive balance is for the operator to pay out or keep. A negative one is for it to collect.',
      names: {
        card_settlement: 'Card settlement',
        gold: 'Gold',
        bonds: 'Bonds',
        fees: 'Fees',
        insurance: 'Insurance',
        tax: 'Tax',
      },
    },
  },
  id: {
    title: 'Transfer',
    blocked_other: '{{count}} transfer senilai {{total, rupiah}} sedang menunggu.',
    queue: {
      title: 'Hasil belum diketahui',
      results: 'Hasil pencarian',
      explanation:
        'Transfer yang belum dikonfirmasi bank selama satu jam. Gunakan pencarian untuk transfer lain, misalnya yang diretur.',
      search: 'Referensi atau no. rekening',
      empty: {
        title: 'Tidak ada yang perlu ditangani',
        message: 'Tidak ada transfer yang menunggu bank lebih dari satu jam.',
      },
      noMatch: {
        title: 'Transfer tidak ditemukan',
        message:
          'Masukkan referensi Bekal, referensi bank, atau nomor rekening tujuan secara lengkap.',
      },
    },
    bankStates: {
      unknown: {
        title: 'Belum ada jawaban pasti',
        message:
          'Bank mungkin sudah membayarnya. Bekal terus menanyakan; hubungi bank sebelum memutuskan.',
      },
      pending: {
        title: 'Sedang diproses bank',
        message: 'Transfer tidak dapat diselesaikan atau dikembalikan selama masih diproses bank.',
      },
      not_found: {
        title: 'Tidak tercatat di bank',
        message:
          'Bank tidak memiliki catatannya. Minta konfirmasi bank sebelum mengembalikan dana.',
      },
      funds_short: {
        title: 'Dana operator kurang',
        message: 'Isi rekening bank operator. Bekal akan mengirim secara otomatis.',
      },
      no_access: {
        title: 'Bank tidak dapat diakses',
        message: 'Periksa layanan bank dan kredensial Bekal. Bekal terus mencoba.',
      },
    },
    review: {
      title: 'Transfer',
      bankReference: 'Referensi bank',
      rail: 'Jalur',
      rails: { instant: 'BI-FAST', rtgs: 'RTGS' },
      sendCount: 'Permintaan terkirim',
      lastAsked: 'Terakhir dicek',
      recheck: 'Coba lagi ke bank',
    },
    decisions: {
      recorded: 'Keputusan tercatat',
      referenceHint: 'Dari rekening koran atau jawaban tertulis bank. Akan dicatat di jejak audit.',
      settle: {
        open: 'Selesaikan…',
        title: 'Bank sudah membayar',
        summary: 'Selesaikan {{amount, rupiah}} ke {{accountName}}',
        warning: 'Pengirim akan diberi tahu bahwa dana sudah sampai.',
        confirm: 'Selesaikan transfer',
      },
      refund: {
        open: 'Kembalikan…',
        title: 'Bank tidak membayar',
        summary: 'Kembalikan {{amount, rupiah}} ke {{senderName}}',
        warning: 'Pengembalian bersifat final, dan transfer tidak akan dikirim lagi.',
        confirm: 'Kembalikan dana',
      },
      return: {
        open: 'Catat retur…',
        title: 'Bank meretur transfer',
        summary: 'Kembalikan {{amount, rupiah}} ke {{senderName}}',
        warning: 'Lakukan hanya setelah dana kembali ke rekening bank operator.',
        confirm: 'Kembalikan dana',
      },
    },
    check: {
      title: 'Bank dan buku besar',
      ledgerBalance: 'Kas di buku besar · {{checkedAt, datetime}}',
      bankBalance: 'Di bank',
      inTransit: 'Transfer dalam proses',
      results: {
        agrees: 'Saldo cocok',
        differs: 'Saldo bank selisih {{difference, rupiah}}',
        unanswered: 'Bank tidak menjawab',
      },
      explanations: {
        agrees: 'Selisihnya tidak melebihi transfer dalam proses, yang mungkin sudah dibayar bank.',
        differs:
          'Cari di rekening koran: transfer yang diretur, atau pembayaran yang belum dicatat operator.',
        unanswered: 'Bekal menanyakan lagi setiap jam.',
      },
      history: 'Pemeriksaan harian',
      run: 'Periksa sekarang',
      requested: 'Sedang memeriksa ke bank',
      empty: {
        title: 'Belum ada pemeriksaan',
        message: 'Bekal membandingkan saldo bank dengan buku besar setiap hari.',
      },
    },
    accounts: {
      title: 'Akun operator',
      explanation:
        'Saldo positif untuk disetor atau menjadi hak operator. Saldo negatif masih harus ditagih.',
      names: {
        card_settlement: 'Penyelesaian kartu',
        gold: 'Emas',
        bonds: 'SBN',
        fees: 'Biaya layanan',
        insurance: 'Asuransi',
        tax: 'Pajak',
      },
    },
  },
});
