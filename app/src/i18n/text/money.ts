import { defineText } from '../define-text';

export const moneyText = defineText({
  en: {
    addMoney: 'Add money',
    balanceAfter: 'Balance after',
    balanceHint: 'Your balance is {{balance, rupiah}}.',
    completed: 'Done: {{summary}}',
    pin: {
      title: 'Enter your PIN',
      field: 'PIN',
      progress: '{{digitCount}} of {{pinLength}} digits entered',
      forgot: 'Forgot?',
      deleteDigit: 'Delete the last digit',
    },
    processing: {
      title: 'Processing',
      message:
        'We have not heard back yet. Refresh to see what happened. Nothing will be sent twice.',
    },
    refused: { title: 'That did not go through' },
    newPin: {
      screenTitle: 'Your PIN',
      saved: 'Your PIN is ready',
      mismatch: 'The two PINs were different. Start again.',
      choose: {
        title: 'Create a new 6-digit PIN',
        message: 'You will enter it whenever money moves.',
      },
      repeat: {
        title: 'Enter it once more',
        message: 'Never share it, not even with Bekal staff.',
      },
    },
    reset: {
      title: 'Reset your PIN',
      heading: 'Forgot your PIN?',
      message: 'We will send you a code. You will also need the ID number on your KTP.',
      warning:
        'A reset signs out your other devices and pauses new outgoing payments for {{hourCount}} hours. You can still repay loans.',
      sendCode: 'Send me a code',
      done: 'Your PIN was reset',
    },
  },
  id: {
    addMoney: 'Isi saldo',
    balanceAfter: 'Sisa saldo',
    balanceHint: 'Saldo Anda {{balance, rupiah}}.',
    completed: 'Berhasil: {{summary}}',
    pin: {
      title: 'Masukkan PIN',
      field: 'PIN',
      progress: '{{digitCount}} dari {{pinLength}} angka terisi',
      forgot: 'Lupa?',
      deleteDigit: 'Hapus angka terakhir',
    },
    processing: {
      title: 'Sedang diproses',
      message:
        'Kami belum menerima jawaban. Perbarui untuk melihat hasilnya. Tidak ada yang terkirim dua kali.',
    },
    refused: { title: 'Belum berhasil' },
    newPin: {
      screenTitle: 'PIN Anda',
      saved: 'PIN Anda sudah siap',
      mismatch: 'Kedua PIN berbeda. Silakan ulangi.',
      choose: {
        title: 'Buat PIN baru 6 digit',
        message: 'PIN diminta setiap kali Anda bertransaksi.',
      },
      repeat: {
        title: 'Masukkan sekali lagi',
        message: 'Jangan berikan kepada siapa pun, termasuk staf Bekal.',
      },
    },
    reset: {
      title: 'Atur ulang PIN',
      heading: 'Lupa PIN?',
      message: 'Kami akan mengirimkan kode. Siapkan juga NIK pada KTP Anda.',
      warning:
        'Perangkat lain akan dikeluarkan dan pembayaran keluar baru diblokir selama {{hourCount}} jam. Cicilan tetap dapat dibayar.',
      sendCode: 'Kirim kode',
      done: 'PIN Anda telah diatur ulang',
    },
  },
});
