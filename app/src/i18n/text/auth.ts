import { defineText } from '../define-text';

export const authText = defineText({
  en: {
    landing: {
      headline: 'Capital and payments for your business.',
      message:
        'Borrow without collateral, send money to any bank for free, and put spare cash to work.',
      start: 'Continue with email or phone',
    },
    signIn: {
      title: 'Sign in',
      heading: 'Sign in or create an account',
      message: 'We will send you a one-time code. There is no password to remember.',
      field: 'Email or phone number',
      placeholder: 'name@example.com or 0812…',
      sendCode: 'Send code',
    },
    code: {
      heading: 'Enter your code',
      message:
        'We sent a {{digitCount}}-digit code to {{sentTo}}. It works for {{minuteCount}} minutes.',
      field: 'Code',
      resend: 'Send a new code',
      resent: 'A new code is on its way',
    },
    role: {
      title: 'Create your account',
      heading: 'How will you use Bekal?',
      message: 'You cannot change this later. A business account can invest too.',
      required: 'Choose one to continue.',
      business: { label: 'For my business', description: 'Borrow, pay and get paid' },
      investor: { label: 'To invest', description: 'Fund businesses, buy gold and bonds' },
      consent: 'I have read and agree to the terms and the risk notice.',
      submit: 'Create account',
    },
  },
  id: {
    landing: {
      headline: 'Modal dan pembayaran untuk usaha Anda.',
      message:
        'Pinjam tanpa agunan, kirim uang gratis ke semua bank, dan kembangkan dana menganggur.',
      start: 'Lanjut dengan email atau ponsel',
    },
    signIn: {
      title: 'Masuk',
      heading: 'Masuk atau buat akun',
      message: 'Kami akan mengirim kode sekali pakai. Tidak perlu mengingat kata sandi.',
      field: 'Email atau nomor ponsel',
      placeholder: 'nama@example.com atau 0812…',
      sendCode: 'Kirim kode',
    },
    code: {
      heading: 'Masukkan kode',
      message:
        'Kode {{digitCount}} digit telah dikirim ke {{sentTo}} dan berlaku {{minuteCount}} menit.',
      field: 'Kode',
      resend: 'Kirim kode baru',
      resent: 'Kode baru sedang dikirim',
    },
    role: {
      title: 'Buat akun',
      heading: 'Untuk apa Anda memakai Bekal?',
      message: 'Pilihan ini tidak dapat diubah. Akun usaha juga bisa berinvestasi.',
      required: 'Pilih salah satu untuk melanjutkan.',
      business: { label: 'Untuk usaha', description: 'Pinjam, bayar, dan terima pembayaran' },
      investor: { label: 'Untuk investasi', description: 'Danai usaha, beli emas dan SBN' },
      consent: 'Saya telah membaca dan menyetujui ketentuan serta pemberitahuan risiko.',
      submit: 'Buat akun',
    },
  },
});
