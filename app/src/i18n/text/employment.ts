import { defineText } from '../define-text';

/** The employer's screens. */
export const employmentText = defineText({
  en: {
    statuses: { invited: 'Invited', active: 'Active', ended: 'Ended' },
    monthlySalary: 'Monthly salary',
    salaryPerMonth: '{{monthlySalary, rupiah}} a month',
    salaryRateHint: 'They can ask for up to {{maxRate, percent}} of it.',
    salaryAmountHint: 'They can ask for up to {{availableAmount, rupiah}}.',
    list: {
      title: 'Employees',
      outstanding: 'Advances left to repay',
      requests: 'Requests waiting',
      team: 'Your team',
      search: 'Search by name or email',
      empty: {
        title: 'Help your team before payday',
        message: 'Invite an employee, and they can ask you for part of their salary early.',
      },
      noMatch: { title: 'No one here', message: 'Try another filter or search.' },
    },
    requests: {
      title: 'Waiting for you',
      answerBy: 'Answer by {{date}}',
      empty: {
        title: 'No requests waiting',
        message: 'We will tell you when an employee asks for an advance.',
        action: 'See your employees',
      },
    },
    invite: {
      title: 'Invite an employee',
      again: 'Invite again',
      email: 'Email',
      emailHint: 'They sign in with this address, and will see the salary.',
      submit: 'Send invitation',
      sent: 'Invitation sent to {{email}}',
      explanation: 'How it works',
      steps: {
        join: {
          title: 'They join and ask',
          message: 'They verify their identity, then request an advance when they need one.',
        },
        approve: {
          title: 'You approve each request',
          message: 'Investors fund it, so your own cash stays in the business.',
        },
        repay: {
          title: 'You repay a month later',
          message: 'Your business is the borrower. We list what to deduct from each salary.',
        },
      },
    },
    employee: {
      title: 'Employee',
      invited: 'Invitation sent',
      joined: 'Joined',
      resend: 'Resend invitation',
      empty: {
        invited: {
          title: 'Waiting for them to join',
          message: 'They join by signing in to Bekal with this email address.',
        },
        active: { title: 'No advances yet', message: 'We will tell you when they ask for one.' },
        ended: { title: 'No advances', message: 'You can invite them again at any time.' },
      },
    },
    salary: {
      title: 'Change salary',
      message: 'Advances that you have already approved do not change.',
      confirm: 'Save salary',
      saved: 'Salary saved',
    },
    end: {
      invited: {
        open: 'Cancel invitation',
        title: 'Cancel this invitation?',
        message: 'It can no longer be accepted. You can invite them again later.',
        confirm: 'Yes, cancel it',
      },
      active: {
        open: 'End employment',
        title: 'End this employment?',
        message: 'Advances not yet paid out are cancelled. You still repay those already paid out.',
        confirm: 'Yes, end it',
      },
    },
    decision: {
      alreadyOwes: 'Other advances',
      usage:
        'With this request they use {{usedAmount, rupiah}} of their {{limitAmount, rupiah}} limit.',
      approve: 'Approve',
      summary: 'Advance {{amount, rupiah}} to {{employeeName}}. You repay {{totalAmount, rupiah}}.',
      reject: 'Reject',
      rejectTitle: 'Reject this request?',
      rejectConfirm: 'Reject request',
      reasonHint: '{{employeeName}} will read this.',
    },
    payroll: {
      title: 'Payroll deductions',
      total: 'To deduct from salaries',
      unpaid: 'Left to repay to Bekal',
      explanation:
        'Deduct these when you pay the {{month, month}} salaries. They include interest.',
      due_one: 'Due {{date}}',
      due_other: '{{count}} advances from {{date}}',
      export: 'Export CSV',
      fileName: 'payroll-deductions-{{month}}.csv',
      empty: {
        title: 'No deductions in {{month, month}}',
        message:
          'An advance is listed in the month that it falls due, one month after it is paid out.',
        action: 'See {{month, month}}',
      },
    },
  },
  id: {
    statuses: { invited: 'Diundang', active: 'Aktif', ended: 'Berakhir' },
    monthlySalary: 'Gaji bulanan',
    salaryPerMonth: '{{monthlySalary, rupiah}} per\u00a0bulan',
    salaryRateHint: 'Kasbonnya maksimal {{maxRate, percent}} dari gaji ini.',
    salaryAmountHint: 'Kasbonnya maksimal {{availableAmount, rupiah}}.',
    list: {
      title: 'Karyawan',
      outstanding: 'Kasbon yang belum dilunasi',
      requests: 'Pengajuan',
      team: 'Tim Anda',
      search: 'Cari nama atau email',
      empty: {
        title: 'Bantu tim Anda sebelum gajian',
        message: 'Undang karyawan agar mereka dapat meminta sebagian gajinya lebih awal.',
      },
      noMatch: { title: 'Tidak ada yang cocok', message: 'Coba filter atau pencarian lain.' },
    },
    requests: {
      title: 'Menunggu Anda',
      answerBy: 'Tenggat {{date}}',
      empty: {
        title: 'Tidak ada pengajuan',
        message: 'Kami akan mengabari Anda saat karyawan mengajukan kasbon.',
        action: 'Lihat karyawan',
      },
    },
    invite: {
      title: 'Undang karyawan',
      again: 'Undang lagi',
      email: 'Email',
      emailHint: 'Karyawan masuk dengan alamat ini dan akan melihat gajinya.',
      submit: 'Kirim undangan',
      sent: 'Undangan terkirim ke {{email}}',
      explanation: 'Cara kerjanya',
      steps: {
        join: {
          title: 'Karyawan bergabung',
          message: 'Setelah verifikasi identitas, ia dapat mengajukan kasbon saat perlu.',
        },
        approve: {
          title: 'Anda menyetujui tiap kasbon',
          message: 'Dananya dari pendana, jadi kas usaha Anda tidak terpakai.',
        },
        repay: {
          title: 'Anda melunasi sebulan kemudian',
          message: 'Usaha Anda adalah peminjamnya. Kami siapkan daftar potongan gajinya.',
        },
      },
    },
    employee: {
      title: 'Karyawan',
      invited: 'Undangan dikirim',
      joined: 'Bergabung',
      resend: 'Kirim ulang undangan',
      empty: {
        invited: {
          title: 'Menunggu karyawan bergabung',
          message: 'Ia cukup masuk ke Bekal dengan alamat email ini.',
        },
        active: {
          title: 'Belum ada kasbon',
          message: 'Kami akan mengabari Anda saat ia mengajukan.',
        },
        ended: { title: 'Tidak ada kasbon', message: 'Anda dapat mengundangnya lagi kapan saja.' },
      },
    },
    salary: {
      title: 'Ubah gaji',
      message: 'Kasbon yang sudah Anda setujui tidak berubah.',
      confirm: 'Simpan gaji',
      saved: 'Gaji tersimpan',
    },
    end: {
      invited: {
        open: 'Batalkan undangan',
        title: 'Batalkan undangan ini?',
        message: 'Undangan tidak dapat diterima lagi. Anda dapat mengundangnya kembali nanti.',
        confirm: 'Ya, batalkan',
      },
      active: {
        open: 'Akhiri status karyawan',
        title: 'Akhiri status karyawan?',
        message: 'Kasbon yang belum cair dibatalkan. Yang sudah cair tetap harus Anda lunasi.',
        confirm: 'Ya, akhiri',
      },
    },
    decision: {
      alreadyOwes: 'Kasbon berjalan',
      usage:
        'Dengan pengajuan ini, terpakai {{usedAmount, rupiah}} dari batas {{limitAmount, rupiah}}.',
      approve: 'Setujui',
      summary:
        'Kasbon {{amount, rupiah}} untuk {{employeeName}}. Anda melunasi {{totalAmount, rupiah}}.',
      reject: 'Tolak',
      rejectTitle: 'Tolak pengajuan ini?',
      rejectConfirm: 'Tolak pengajuan',
      reasonHint: '{{employeeName}} akan membacanya.',
    },
    payroll: {
      title: 'Potongan gaji',
      total: 'Total potongan gaji',
      unpaid: 'Belum dibayar ke Bekal',
      explanation: 'Potong jumlah ini saat membayar gaji {{month, month}}. Sudah termasuk bunga.',
      due_other: 'Jatuh tempo {{date}}',
      export: 'Ekspor CSV',
      fileName: 'potongan-gaji-{{month}}.csv',
      empty: {
        title: '{{month, month}} tanpa potongan',
        message: 'Kasbon dicantumkan pada bulan jatuh temponya, sebulan setelah cair.',
        action: 'Lihat {{month, month}}',
      },
    },
  },
});
