import { defineText } from '../define-text';

export const legalText = defineText({
  en: {
    title: 'Disclosures',
    supervision: 'Registered with and supervised by OJK',
    banner: 'Registered with and supervised by OJK. Bekal\u00a0is\u00a0not a bank.',
    operator: 'Operator',
    registration: 'Registration',
    complaints: 'Complaints',
    disclosures: {
      heading: 'What Bekal is not',
      notBank: {
        title: 'Not a digital bank',
        body: 'Bekal is similar to a digital bank, but it is not one. Your balance earns no interest and is not a deposit insured by LPS.',
      },
      notStocks: {
        title: 'Funding is not stocks or forex',
        body: 'You lend to a business and are repaid in installments. You cannot sell or withdraw a funding early, and you can lose money if the business does not repay.',
      },
      notDeposit: {
        title: 'Automatic funding is not a time deposit',
        body: 'Its yield is a target, not a promise. Neither the return nor your principal is guaranteed.',
      },
    },
    terms: {
      heading: 'Terms of use',
      first: {
        title: 'Your account',
        body: 'Give true details and use the account only for yourself or your own business, for lawful purposes. Keep your PIN and sign-in codes secret: an action confirmed with your PIN counts as yours.',
      },
      second: {
        title: 'Money and fees',
        body: 'Transfers are free. Every loan cost is shown before you accept and does not change afterwards. A transfer that has reached the bank cannot be called back.',
      },
      third: {
        title: 'Your data',
        body: 'We use your identity, documents and transactions to run your account, assess loans and meet legal duties. Investors see your business name and a summary, never your documents or ID number.',
      },
    },
    risk: {
      heading: 'Risk notice',
      first: {
        title: 'If you borrow',
        body: 'Borrow only what your business can repay. Late payment lowers your credit score and blocks new loans, and a default stays on your record.',
      },
      second: {
        title: 'If you fund loans',
        body: 'A borrower may pay late or not at all, and that loss is yours. Neither Bekal nor any state body bears it. Spread your money, and fund only what you can afford to lose.',
      },
      third: {
        title: 'If you buy gold or bonds',
        body: 'Gold prices go down as well as up, and the sell price is below the buy price. Money in a bond is tied up until it matures.',
      },
    },
  },
  id: {
    title: 'Keterbukaan informasi',
    supervision: 'Terdaftar dan diawasi oleh OJK',
    banner: 'Terdaftar dan diawasi oleh OJK. Bekal\u00a0bukan\u00a0bank.',
    operator: 'Penyelenggara',
    registration: 'Pendaftaran',
    complaints: 'Pengaduan',
    disclosures: {
      heading: 'Yang perlu Anda ketahui',
      notBank: {
        title: 'Bukan bank digital',
        body: 'Bekal mirip bank digital, tetapi bukan bank. Saldo Anda tidak berbunga dan bukan simpanan yang dijamin LPS.',
      },
      notStocks: {
        title: 'Pendanaan bukan saham atau forex',
        body: 'Anda meminjamkan dana kepada usaha dan dibayar dengan cicilan. Pendanaan tidak dapat dijual atau ditarik lebih awal, dan Anda dapat rugi jika usaha gagal bayar.',
      },
      notDeposit: {
        title: 'Pendanaan otomatis bukan deposito',
        body: 'Imbal hasilnya adalah target, bukan janji. Hasil maupun pokok Anda tidak dijamin.',
      },
    },
    terms: {
      heading: 'Ketentuan layanan',
      first: {
        title: 'Akun Anda',
        body: 'Berikan data yang benar dan gunakan akun hanya untuk diri atau usaha Anda sendiri, secara sah. Rahasiakan PIN dan kode masuk: tindakan yang dikonfirmasi dengan PIN dianggap tindakan Anda.',
      },
      second: {
        title: 'Uang dan biaya',
        body: 'Transfer tidak dikenai biaya. Semua biaya pinjaman ditampilkan sebelum Anda setuju dan tidak berubah setelahnya. Transfer yang sudah sampai ke bank tidak dapat ditarik kembali.',
      },
      third: {
        title: 'Data Anda',
        body: 'Identitas, dokumen, dan transaksi Anda kami gunakan untuk menjalankan akun, menilai pinjaman, dan memenuhi kewajiban hukum. Pendana melihat nama usaha dan ringkasannya, bukan dokumen atau NIK Anda.',
      },
    },
    risk: {
      heading: 'Pemberitahuan risiko',
      first: {
        title: 'Jika Anda meminjam',
        body: 'Pinjamlah sesuai kemampuan usaha. Keterlambatan menurunkan skor kredit dan menghalangi pinjaman baru, dan gagal bayar akan tetap tercatat.',
      },
      second: {
        title: 'Jika Anda mendanai',
        body: 'Peminjam dapat terlambat atau gagal membayar, dan kerugiannya Anda tanggung sendiri, bukan oleh Bekal atau lembaga negara. Sebar dana Anda dan danai sesuai kemampuan.',
      },
      third: {
        title: 'Jika Anda membeli emas atau SBN',
        body: 'Harga emas dapat naik dan turun, dan harga jual lebih rendah dari harga beli. Dana di SBN terikat hingga jatuh tempo.',
      },
    },
  },
});
