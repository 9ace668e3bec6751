/** Account numbers that no bank knows. Every other well-formed number has a holder. */
export const UNKNOWN_ACCOUNT_NUMBERS = ['0000000000', '9999999999'];

export const SAMPLE_PAYEES = {
  landlord: { bankCode: '014', accountNo: '0012345678', accountName: 'CV RUKO ASRI' },
  wholesaler: { bankCode: '008', accountNo: '1370019284756', accountName: 'PT SUMBER PANGAN JAYA' },
  riceSupplier: { bankCode: '002', accountNo: '034101002871503', accountName: 'UD BERAS MAKMUR' },
  utilities: { bankCode: '009', accountNo: '8271640093', accountName: 'PT GRAHA UTILITAS' },
  packaging: { bankCode: '451', accountNo: '7145520861', accountName: 'CV KEMASAN PRIMA' },
  courier: { bankCode: '542', accountNo: '104488213907', accountName: 'AGUS PRASETYO' },
  printer: { bankCode: '022', accountNo: '705512348800', accountName: 'PERCETAKAN MAJU' },
  investorSavings: { bankCode: '014', accountNo: '5270881934', accountName: 'BUDI SANTOSO' },
  school: { bankCode: '009', accountNo: '0458812276', accountName: 'YAYASAN TUNAS BANGSA' },
};

const GIVEN_NAMES = ['ANDI', 'SITI', 'RUDI', 'MAYA', 'EKO', 'PUTRI', 'HENDRA'];
const FAMILY_NAMES = ['WIJAYA', 'KURNIAWAN', 'HIDAYAT', 'SIREGAR', 'PRATAMA'];

/** The same `accountNo` always has the same holder. */
export function findAccountName(accountNo: string): string | null {
  if (UNKNOWN_ACCOUNT_NUMBERS.includes(accountNo)) return null;
  const payee = Object.values(SAMPLE_PAYEES).find((sample) => sample.accountNo === accountNo);
  if (payee) return payee.accountName;
  const seed = Number(accountNo.slice(-6));
  return `${GIVEN_NAMES[seed % GIVEN_NAMES.length]} ${FAMILY_NAMES[seed % FAMILY_NAMES.length]}`;
}
