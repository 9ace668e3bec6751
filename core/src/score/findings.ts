import type { Figures, Language, LocalizedText } from '../i18n/language';
import { formatMessage } from '../i18n/messages';

interface FindingText {
  title: LocalizedText;
  detail: LocalizedText;
  /** What would raise the factor's points. */
  advice: LocalizedText;
}

const REPAYMENTS_TITLE = { en: 'Repayments', id: 'Pembayaran cicilan' };

/** Everything that a factor of the scorecard can say. */
export const FINDINGS = {
  repayments: {
    title: REPAYMENTS_TITLE,
    detail: {
      en: '{{onTimeCount}} of {{dueCount}} paid on time',
      id: '{{onTimeCount}} dari {{dueCount}} dibayar tepat waktu',
    },
    advice: {
      en: 'Pay each installment by its due date. Auto-pay does it for you.',
      id: 'Bayar setiap cicilan paling lambat saat jatuh tempo. Bayar otomatis bisa membantu.',
    },
  },
  repayments_none: {
    title: REPAYMENTS_TITLE,
    detail: { en: 'No installment has been due yet', id: 'Belum ada cicilan yang jatuh tempo' },
    advice: {
      en: 'Each month of installments paid on time adds points.',
      id: 'Setiap bulan dengan cicilan tepat waktu menambah poin.',
    },
  },
  loan_late: {
    title: { en: 'Late loan', id: 'Pinjaman terlambat' },
    detail: { en: 'A loan is overdue now', id: 'Ada pinjaman yang sedang menunggak' },
    advice: {
      en: 'These points return once no loan is late.',
      id: 'Poin ini kembali setelah tidak ada lagi tunggakan.',
    },
  },
  loan_defaulted: {
    title: { en: 'Default', id: 'Gagal bayar' },
    detail: {
      en: 'A loan defaulted on {{date, date}}',
      id: 'Ada pinjaman gagal bayar pada {{date, date}}',
    },
    advice: {
      en: 'A default weighs half once the loan is paid. It then leaves the score two years after its date.',
      id: 'Bobot gagal bayar tinggal separuh setelah lunas, lalu hilang dua tahun sejak tanggalnya.',
    },
  },
  cushion: {
    title: { en: 'Cash cushion', id: 'Cadangan kas' },
    detail: {
      en: 'On low days, the balance covers {{percentage}}% of a month’s turnover',
      id: 'Saat menipis, saldo menutup {{percentage}}% perputaran sebulan',
    },
    advice: {
      en: 'Leave a reserve in the bank, even on the tightest days. One month’s turnover earns full points.',
      id: 'Sisakan cadangan di bank, juga di hari tersulit. Cadangan sebesar perputaran sebulan mendapat poin penuh.',
    },
  },
  steadiness: {
    title: { en: 'Balance steadiness', id: 'Kestabilan saldo' },
    detail: {
      en: 'Typically swings by {{percentage}}%',
      id: 'Biasanya naik turun {{percentage}}%',
    },
    advice: {
      en: 'Spread large payments over the month, and avoid emptying the account after a good week.',
      id: 'Sebar pembayaran besar sepanjang bulan, dan hindari menguras rekening setelah minggu yang ramai.',
    },
  },
  balances_missing: {
    title: { en: 'No balances', id: 'Tanpa saldo' },
    detail: {
      en: 'The statements show no running balance',
      id: 'Rekening koran tidak memuat saldo berjalan',
    },
    advice: {
      en: 'Add statements with a balance column, so that a reserve can count.',
      id: 'Tambahkan rekening koran dengan kolom saldo agar cadangan kas ikut dihitung.',
    },
  },
  cash_flow: {
    title: { en: 'Cash flow', id: 'Arus kas' },
    detail: {
      en: '{{percentage}}% of money in is left over',
      id: '{{percentage}}% uang masuk tersisa',
    },
    advice: {
      en: 'Spend less than comes in each month. Loans, and money that goes straight out again, do not count.',
      id: 'Jaga pengeluaran di bawah pemasukan setiap bulan. Pinjaman dan uang yang hanya numpang lewat tidak dihitung.',
    },
  },
  short_history: {
    title: { en: 'Short history', id: 'Riwayat singkat' },
    detail: {
      en: 'Income seen in {{activeCount}} of {{monthCount}} months',
      id: 'Pemasukan terlihat di {{activeCount}} dari {{monthCount}} bulan',
    },
    advice: {
      en: 'Add bank statements for the last {{monthCount}} months, from the account that sales are paid into.',
      id: 'Tambahkan rekening koran {{monthCount}} bulan terakhir dari rekening penerima hasil penjualan.',
    },
  },
  account_income: {
    title: { en: 'Income through Bekal', id: 'Pemasukan lewat Bekal' },
    detail: {
      en: 'In {{activeCount}} of the last {{monthCount}} months',
      id: 'Di {{activeCount}} dari {{monthCount}} bulan terakhir',
    },
    advice: {
      en: 'Take payments into the Bekal account every month. Loans, and money that goes straight out again, do not count.',
      id: 'Terima pembayaran di akun Bekal setiap bulan. Pinjaman dan uang yang hanya numpang lewat tidak dihitung.',
    },
  },
} satisfies Record<string, FindingText>;

export type Finding = keyof typeof FINDINGS;

export function describeFinding(
  { finding, figures }: { finding: Finding; figures: Figures },
  language: Language,
): Record<keyof FindingText, string> {
  const { title, detail, advice } = FINDINGS[finding];
  return {
    title: title[language],
    detail: formatMessage(detail, figures, language),
    advice: formatMessage(advice, figures, language),
  };
}
