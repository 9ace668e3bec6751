import type { RefusalDefinitions } from '../refusals/definition';
import { MAX_ADVANCE_RATE, MIN_MONTHLY_SALARY } from './limits';

export const employmentRefusals = {
  salary_too_small: {
    figures: { minAmount: MIN_MONTHLY_SALARY },
    en: 'Enter the full monthly salary, at least {{minAmount, rupiah}}.',
    id: 'Masukkan gaji sebulan penuh, minimal {{minAmount, rupiah}}.',
  },
  self_employment: {
    en: 'An owner cannot be an employee of their own business.',
    id: 'Pemilik tidak dapat menjadi karyawan di usahanya sendiri.',
  },
  employee_already_invited: {
    status: 409,
    en: 'This email address is already on your list of employees.',
    id: 'Alamat email ini sudah ada di daftar karyawan Anda.',
  },
  already_employed: {
    status: 409,
    en: 'You can have one employer at a time. Leave your current employer first.',
    id: 'Anda hanya dapat terhubung dengan satu pemberi kerja. Berhenti dulu dari pemberi kerja saat ini.',
  },
  employment_required: {
    status: 409,
    en: 'You need an employer on Bekal to request an advance.',
    id: 'Anda perlu terhubung dengan pemberi kerja di Bekal untuk mengajukan kasbon.',
  },
  employment_status_conflict: {
    status: 409,
    en: 'This invitation or employment has changed since you opened it, so nothing was done.',
    id: 'Undangan atau status kerja ini berubah sejak Anda membukanya, jadi tidak ada yang diproses.',
  },
  advance_limit_exceeded: {
    figures: { maxRate: MAX_ADVANCE_RATE },
    en: '{{availableAmount, rupiah}} is available. Advances together stay within {{maxRate, percent}} of the monthly salary.',
    id: 'Yang tersedia {{availableAmount, rupiah}}. Total kasbon maksimal {{maxRate, percent}} dari gaji bulanan.',
  },
  advance_status_conflict: {
    status: 409,
    en: 'This advance has changed since you opened it, so nothing was done. Check where it stands now.',
    id: 'Kasbon ini berubah sejak Anda membukanya, jadi tidak ada yang diproses. Periksa statusnya sekarang.',
  },
} satisfies RefusalDefinitions;
