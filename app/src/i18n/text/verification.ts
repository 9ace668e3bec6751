import { defineText } from '../define-text';

export const verificationText = defineText({
  en: {
    title: 'Verification',
    submit: 'Submit for review',
    createPin: 'Create your PIN',
    benefits: {
      heading: 'Once you are verified',
      loans: {
        title: 'Borrow without collateral',
        detail: 'Cash loans, invoice financing and salary advances',
      },
      payments: { title: 'Spend and get paid', detail: 'Virtual cards and payment links' },
      funding: { title: 'Fund businesses', detail: 'Choose loans yourself, or let a plan do it' },
      savings: { title: 'Buy gold and bonds', detail: 'Start with a small amount' },
      advances: { title: 'Get paid before payday', detail: 'Ask your employer for an advance' },
      transfers: { title: 'Send money for free', detail: 'To any bank, now or on a schedule' },
    },
    steps: { idPhoto: 'ID card', selfie: 'Selfie', identity: 'Details', business: 'Business' },
    idPhoto: {
      heading: 'Photograph your KTP',
      message: 'Lay it flat in good light, with all four corners showing.',
    },
    selfie: {
      heading: 'Take a selfie',
      message: 'Face the camera, without a mask or dark glasses.',
    },
    identity: {
      heading: 'About you',
      message: 'Enter these exactly as they are on your KTP.',
      name: 'Full name',
      idNumber: 'ID number (NIK)',
      idNumberHint: '16 digits. It is encrypted and never saved on this device.',
    },
    business: {
      heading: 'About your business',
      message: 'This name appears on your invoices and loans.',
      name: 'Business name',
      type: 'Business type',
      taxNo: 'Tax number (NPWP)',
      taxNoHint: '15 or 16 digits.',
    },
    photo: {
      take: 'Take photo',
      retake: 'Retake',
      choose: 'Choose a file',
      uploading: 'Uploading',
      added: 'Photo added',
      cameraDenied: 'Bekal has no access to the camera. Choose a photo from your files instead.',
    },
    status: {
      none: {
        title: 'Activate your account',
        businessTitle: 'Activate your business account',
        message: 'It takes about two minutes. Have your KTP ready.',
        action: 'Start verification',
      },
      pending: {
        title: 'We are checking your details',
        message: 'We will tell you as soon as your account is active.',
        action: 'See status',
      },
      rejected: {
        title: 'We could not verify you yet',
        message: 'Reason: {{reason}}',
        action: 'Send again',
      },
      verified: { title: 'Your account is active', message: 'Your identity is verified.' },
    },
  },
  id: {
    title: 'Verifikasi',
    submit: 'Kirim untuk ditinjau',
    createPin: 'Buat PIN',
    benefits: {
      heading: 'Setelah terverifikasi',
      loans: {
        title: 'Pinjam tanpa agunan',
        detail: 'Pinjaman tunai, pembiayaan invoice, dan kasbon',
      },
      payments: { title: 'Belanja dan tagih', detail: 'Kartu virtual dan tautan pembayaran' },
      funding: { title: 'Danai usaha', detail: 'Pilih sendiri, atau secara otomatis' },
      savings: { title: 'Beli emas dan SBN', detail: 'Mulai dari jumlah kecil' },
      advances: { title: 'Terima gaji lebih awal', detail: 'Ajukan kasbon ke pemberi kerja' },
      transfers: { title: 'Kirim uang gratis', detail: 'Ke semua bank, langsung atau terjadwal' },
    },
    steps: { idPhoto: 'KTP', selfie: 'Swafoto', identity: 'Data diri', business: 'Usaha' },
    idPhoto: {
      heading: 'Foto KTP Anda',
      message: 'Letakkan di permukaan datar yang terang, dengan keempat sudut terlihat.',
    },
    selfie: {
      heading: 'Ambil swafoto',
      message: 'Hadap ke kamera, tanpa masker atau kacamata hitam.',
    },
    identity: {
      heading: 'Tentang Anda',
      message: 'Isi persis seperti pada KTP.',
      name: 'Nama lengkap',
      idNumber: 'NIK',
      idNumberHint: '16 digit. Dienkripsi dan tidak disimpan di perangkat ini.',
    },
    business: {
      heading: 'Tentang usaha Anda',
      message: 'Nama ini tampil pada invoice dan pinjaman Anda.',
      name: 'Nama usaha',
      type: 'Jenis usaha',
      taxNo: 'NPWP',
      taxNoHint: '15 atau 16 digit.',
    },
    photo: {
      take: 'Ambil foto',
      retake: 'Foto ulang',
      choose: 'Pilih berkas',
      uploading: 'Mengunggah',
      added: 'Foto ditambahkan',
      cameraDenied: 'Bekal tidak memiliki akses kamera. Pilih foto dari berkas Anda.',
    },
    status: {
      none: {
        title: 'Aktifkan akun Anda',
        businessTitle: 'Aktifkan akun usaha Anda',
        message: 'Hanya sekitar dua menit. Siapkan KTP Anda.',
        action: 'Mulai verifikasi',
      },
      pending: {
        title: 'Data Anda sedang kami periksa',
        message: 'Kami kabari begitu akun Anda aktif.',
        action: 'Lihat status',
      },
      rejected: {
        title: 'Verifikasi belum berhasil',
        message: 'Alasan: {{reason}}',
        action: 'Kirim ulang',
      },
      verified: { title: 'Akun Anda sudah aktif', message: 'Identitas Anda telah terverifikasi.' },
    },
  },
});
