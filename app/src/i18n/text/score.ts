import { defineText } from '../define-text';

export const scoreText = defineText({
  en: {
    title: 'Credit score',
    bands: {
      A: 'Band A · Excellent',
      B: 'Band B · Good',
      C: 'Band C · Fair',
      D: 'Band D · Weak',
      E: 'Band E · Poor',
    },
    gauge: 'Score {{score}}, on a scale from {{minScore}} to {{maxScore}}. {{band}}',
    fastTrack: 'Your cash loan applications go to the front of the queue',
    pointsToFastTrack_one: '{{count}} more point takes your cash loans to the front of the queue',
    pointsToFastTrack_other: '{{count}} more points take your cash loans to the front of the queue',
    factors: 'What shapes it',
    basis:
      'Checked on {{checkedAt, date}}. Every score starts at {{baseScore}}, and each factor adds or takes points.',
    points: 'Points now',
    maxPoints: 'Best possible',
    adviceTitle: 'What would raise it',
    bestAdviceTitle: 'What would raise it most',
    factorHint: 'Tap a factor to see how to raise it.',
    fullPoints: 'This factor already earns all of its points. Keep it up.',
    littleHistoryTitle: 'We know little about your business yet',
    littleHistory: 'This is an early estimate. Six months of bank statements give a fairer score.',
    newStatements: 'Your statements have changed. Refresh to count them.',
    newStatementsLater:
      'Your statements have changed. They count in your next application or refresh.',
    addStatements: 'Add or manage statements',
    addStatementsHint: 'Six recent months give the fairest score',
    check: 'Check my score',
    refresh: 'Refresh',
    refreshFrom: 'Refresh from {{nextRefreshDate, date}}',
    refreshTitle: 'Refresh your score?',
    refreshMessage:
      'You can do this once every {{intervalDays}} days, so add any new statements first.',
    refreshNow: 'Refresh now',
    refreshed: 'Your score is up to date',
    introTitle: 'See where your business stands',
    introMessage:
      'Add your bank statements, then check. It is free, and checking never lowers your score.',
    history: {
      title: 'Earlier scores',
      allTitle: 'Score history',
      emptyTitle: 'No scores yet',
      emptyMessage: 'Each check and each application adds one here.',
    },
    sources: { first_check: 'First check', refresh: 'Refreshed', application: 'Loan application' },
    review: {
      littleHistory:
        'The business has under three months of history, so this is an early estimate.',
    },
  },
  id: {
    title: 'Skor kredit',
    bands: {
      A: 'Kelas A · Sangat baik',
      B: 'Kelas B · Baik',
      C: 'Kelas C · Cukup',
      D: 'Kelas D · Kurang',
      E: 'Kelas E · Rendah',
    },
    gauge: 'Skor {{score}}, pada skala {{minScore}} sampai {{maxScore}}. {{band}}',
    fastTrack: 'Pengajuan pinjaman tunai Anda didahulukan dalam antrean',
    pointsToFastTrack_other: '{{count}} poin lagi agar pinjaman tunai Anda didahulukan',
    factors: 'Yang memengaruhinya',
    basis:
      'Dicek pada {{checkedAt, date}}. Setiap skor berawal dari {{baseScore}}, lalu tiap faktor menambah atau mengurangi poin.',
    points: 'Poin saat ini',
    maxPoints: 'Poin tertinggi',
    adviceTitle: 'Cara menaikkannya',
    bestAdviceTitle: 'Yang paling menaikkan skor',
    factorHint: 'Ketuk sebuah faktor untuk melihat cara menaikkannya.',
    fullPoints: 'Faktor ini sudah mendapat poin penuh. Pertahankan.',
    littleHistoryTitle: 'Riwayat usaha Anda masih sedikit',
    littleHistory: 'Ini perkiraan awal. Rekening koran enam bulan memberi skor yang lebih adil.',
    newStatements: 'Rekening koran Anda berubah. Perbarui skor agar ikut dihitung.',
    newStatementsLater:
      'Rekening koran Anda berubah, dan dihitung pada pengajuan atau pembaruan berikutnya.',
    addStatements: 'Tambah atau kelola rekening koran',
    addStatementsHint: 'Enam bulan terakhir memberi skor paling adil',
    check: 'Cek skor saya',
    refresh: 'Perbarui',
    refreshFrom: 'Perbarui mulai {{nextRefreshDate, date}}',
    refreshTitle: 'Perbarui skor Anda?',
    refreshMessage:
      'Ini hanya bisa sekali setiap {{intervalDays}} hari, jadi tambahkan dulu rekening koran terbaru.',
    refreshNow: 'Perbarui sekarang',
    refreshed: 'Skor Anda sudah diperbarui',
    introTitle: 'Lihat posisi usaha Anda',
    introMessage: 'Tambahkan rekening koran, lalu cek. Gratis, dan mengecek tidak menurunkan skor.',
    history: {
      title: 'Skor sebelumnya',
      allTitle: 'Riwayat skor',
      emptyTitle: 'Belum ada skor',
      emptyMessage: 'Setiap pengecekan dan pengajuan tercatat di sini.',
    },
    sources: {
      first_check: 'Cek pertama',
      refresh: 'Diperbarui',
      application: 'Pengajuan pinjaman',
    },
    review: {
      littleHistory: 'Riwayat usaha ini kurang dari tiga bulan, jadi skornya masih perkiraan awal.',
    },
  },
});
