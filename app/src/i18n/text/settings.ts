import { defineText } from '../define-text';

export const settingsText = defineText({
  en: {
    groups: {
      account: 'Account',
      security: 'Security',
      preferences: 'Preferences',
      support: 'Help and legal',
    },
    verifyStatuses: {
      none: 'Not verified',
      pending: 'In review',
      verified: 'Verified',
      rejected: 'Needs attention',
    },
    details: {
      title: 'Your details',
      personal: 'Personal',
      business: 'Business',
      email: 'Email',
      phone: 'Phone',
      accountType: 'Account type',
      memberSince: 'With Bekal since',
      monthlyRevenue: 'Monthly revenue',
      noRevenue: 'Not known yet',
      changeNote: 'These were checked against your documents, so only we can correct them.',
      contact: 'Contact us',
    },
    addEmail: {
      title: 'Add an email address',
      detail: 'For receipts, reminders and invitations',
      heading: 'What is your email?',
      message: 'Receipts, reminders and invitations go there. We will send a code to confirm it.',
      added: 'Your email address was added',
    },
    pin: {
      create: 'Create your PIN',
      change: 'Change PIN',
      reset: 'Forgot your PIN',
      confirmChange: 'Enter your current PIN to change it',
      changed: 'Your PIN was changed',
    },
    otherDevices: {
      title: 'Sign out of other devices',
      question: 'Sign out everywhere else?',
      message: 'This device stays signed in. The others will need a new code.',
      confirm: 'Sign out other devices',
      done: 'Other devices are signed out',
    },
    language: 'Language',
    appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
    notifications: {
      title: 'Notifications',
      explanation:
        'Everything arrives in your inbox in the app. Choose what also reaches you by email or as a reminder on this device.',
      topics: {
        reminders: {
          title: 'Due-date reminders',
          detail: 'Before and on the day an installment is due',
        },
        loans: { title: 'Loans and advances', detail: 'Offers, decisions and disbursements' },
        transfers: { title: 'Transfers', detail: 'Failures and a short balance' },
        cards: { title: 'Cards', detail: 'Purchases and declines' },
        payment_links: { title: 'Payment links', detail: 'When a customer pays' },
        investments: { title: 'Investments', detail: 'Late loans, refunds and bonds' },
        account: { title: 'Account and security', detail: 'Always on' },
      },
      permission: {
        undetermined: 'Allow notifications to get due-date reminders on this device.',
        allow: 'Allow',
        denied:
          'Notifications are turned off for Bekal, so due-date reminders show in the app only.',
        openSettings: 'Settings',
        unsupported: 'In a browser, due-date reminders show in the app and by email only.',
      },
    },
    help: {
      title: 'Help and complaints',
      contact: 'Contact us',
      email: 'Send an email',
      call: 'Call',
      escalation: 'If we do not resolve your complaint, you can take it to OJK through Kontak 157.',
      questions: 'Common questions',
      answers: {
        processing: {
          question: 'Why is my transfer still processing?',
          answer:
            'The bank has not confirmed it yet, and we keep asking. It ends as done, or as failed with a full refund. Above {{instantLimit, rupiah}} it arrives on the next working day. Do not send it again.',
        },
        locked: {
          question: 'Why is my PIN locked?',
          answer:
            'After {{attemptCount}} wrong tries it locks for {{lockMinutes}} minutes. Incoming money and transfers already scheduled go on. If you have forgotten it, reset it from Profile.',
        },
        yearlyCost: {
          question: 'Why is the yearly cost different from the rate?',
          answer:
            'Interest is charged once, as a twelfth of the annual rate, whatever the tenor. The yearly cost also counts every fee and when you repay, so use it to compare loans.',
        },
        late: {
          question: 'What happens when an installment is late?',
          answer:
            'There is no late fee. The borrower’s score falls, new loans are blocked and investors are told. After {{defaultDays}} days the loan is in default, and anything recovered still goes to its investors.',
        },
        fraud: {
          question: 'Someone asked for my code or PIN. What now?',
          answer:
            'Do not share it: Bekal never asks for either. If you already have, change your PIN, sign out of other devices and contact us.',
        },
      },
    },
    signOut: 'Sign out',
    signOutQuestion: 'Sign out of Bekal?',
    signOutMessage: 'Saved balances, unsent drafts and reminders will be removed from this device.',
  },
  id: {
    groups: {
      account: 'Akun',
      security: 'Keamanan',
      preferences: 'Preferensi',
      support: 'Bantuan dan legal',
    },
    verifyStatuses: {
      none: 'Belum verifikasi',
      pending: 'Ditinjau',
      verified: 'Terverifikasi',
      rejected: 'Perlu diperbaiki',
    },
    details: {
      title: 'Data Anda',
      personal: 'Pribadi',
      business: 'Usaha',
      email: 'Email',
      phone: 'Ponsel',
      accountType: 'Jenis akun',
      memberSince: 'Bergabung sejak',
      monthlyRevenue: 'Omzet per bulan',
      noRevenue: 'Belum diketahui',
      changeNote: 'Data ini sudah dicocokkan dengan dokumen Anda, jadi koreksi harus melalui kami.',
      contact: 'Hubungi',
    },
    addEmail: {
      title: 'Tambah alamat email',
      detail: 'Untuk bukti, pengingat, dan undangan',
      heading: 'Masukkan email Anda',
      message:
        'Bukti transaksi, pengingat, dan undangan dikirim ke alamat ini. Kami akan mengirim kode verifikasi.',
      added: 'Alamat email Anda sudah ditambahkan',
    },
    pin: {
      create: 'Buat PIN',
      change: 'Ubah PIN',
      reset: 'Lupa PIN',
      confirmChange: 'Masukkan PIN saat ini untuk mengubahnya',
      changed: 'PIN Anda telah diubah',
    },
    otherDevices: {
      title: 'Keluar dari perangkat lain',
      question: 'Keluar dari semua perangkat lain?',
      message: 'Perangkat ini tetap masuk. Perangkat lain memerlukan kode baru.',
      confirm: 'Keluarkan perangkat lain',
      done: 'Perangkat lain telah dikeluarkan',
    },
    language: 'Bahasa',
    appearance: { title: 'Tampilan', system: 'Otomatis', light: 'Terang', dark: 'Gelap' },
    notifications: {
      title: 'Notifikasi',
      explanation:
        'Semua pemberitahuan masuk ke kotak masuk aplikasi. Pilih yang juga dikirim lewat email atau sebagai pengingat di perangkat ini.',
      topics: {
        reminders: {
          title: 'Pengingat jatuh tempo',
          detail: 'Sebelum dan pada hari jatuh tempo cicilan',
        },
        loans: { title: 'Pinjaman dan kasbon', detail: 'Penawaran, keputusan, dan pencairan' },
        transfers: { title: 'Transfer', detail: 'Transfer gagal dan saldo kurang' },
        cards: { title: 'Kartu', detail: 'Transaksi dan penolakan' },
        payment_links: { title: 'Tautan pembayaran', detail: 'Saat pelanggan membayar' },
        investments: { title: 'Investasi', detail: 'Keterlambatan, pengembalian, dan SBN' },
        account: { title: 'Akun dan keamanan', detail: 'Selalu aktif' },
      },
      permission: {
        undetermined: 'Izinkan notifikasi untuk menerima pengingat jatuh tempo di perangkat ini.',
        allow: 'Izinkan',
        denied: 'Notifikasi Bekal dimatikan, jadi pengingat jatuh tempo hanya tampil di aplikasi.',
        openSettings: 'Pengaturan',
        unsupported: 'Di peramban, pengingat jatuh tempo hanya tampil di aplikasi dan lewat email.',
      },
    },
    help: {
      title: 'Bantuan dan pengaduan',
      contact: 'Hubungi kami',
      email: 'Kirim email',
      call: 'Telepon',
      escalation:
        'Jika pengaduan Anda belum kami selesaikan, Anda dapat menghubungi OJK melalui Kontak 157.',
      questions: 'Pertanyaan umum',
      answers: {
        processing: {
          question: 'Mengapa transfer saya masih diproses?',
          answer:
            'Bank belum mengonfirmasi dan kami terus menanyakannya. Hasilnya berhasil, atau gagal dengan dana kembali penuh. Di atas {{instantLimit, rupiah}}, dana tiba pada hari kerja berikutnya. Jangan kirim ulang.',
        },
        locked: {
          question: 'Mengapa PIN saya terkunci?',
          answer:
            'Setelah {{attemptCount}} kali salah, PIN terkunci selama {{lockMinutes}} menit. Uang masuk dan transfer terjadwal tetap berjalan. Jika lupa, atur ulang lewat Profil.',
        },
        yearlyCost: {
          question: 'Mengapa beban tahunan berbeda dari bunga?',
          answer:
            'Bunga dikenakan sekali, sebesar seperdua belas bunga tahunan, berapa pun tenornya. Beban tahunan juga menghitung semua biaya dan waktu pembayaran, jadi pakailah untuk membandingkan pinjaman.',
        },
        late: {
          question: 'Apa yang terjadi jika cicilan terlambat?',
          answer:
            'Tidak ada denda. Skor peminjam turun, pinjaman baru ditahan, dan pendana diberi tahu. Setelah {{defaultDays}} hari pinjaman dinyatakan gagal bayar, dan dana yang tertagih tetap menjadi hak pendana.',
        },
        fraud: {
          question: 'Ada yang meminta kode atau PIN saya. Bagaimana?',
          answer:
            'Jangan berikan: Bekal tidak pernah memintanya. Jika sudah telanjur, ubah PIN, keluarkan perangkat lain, lalu hubungi kami.',
        },
      },
    },
    signOut: 'Keluar',
    signOutQuestion: 'Keluar dari Bekal?',
    signOutMessage:
      'Saldo tersimpan, draf yang belum dikirim, dan pengingat akan dihapus dari perangkat ini.',
  },
});
