import type { RefusalDefinitions } from '../refusals/definition';
import { MAX_TARGET_YIELD, MIN_TARGET_YIELD } from './limits';

export const autoFundingRefusals = {
  target_yield_out_of_range: {
    figures: { minimum: MIN_TARGET_YIELD, maximum: MAX_TARGET_YIELD },
    en: 'Choose a yield from {{minimum, percent}} to {{maximum, percent}}.',
    id: 'Pilih imbal hasil antara {{minimum, percent}} dan {{maximum, percent}}.',
  },
  target_yields_reversed: {
    en: 'This cannot be below the lowest yield.',
    id: 'Tidak boleh di bawah imbal hasil terendah.',
  },
  plan_already_running: {
    status: 409,
    en: 'You already have a plan running. Stop it to start another.',
    id: 'Anda sudah punya rencana yang berjalan. Hentikan dulu untuk memulai yang baru.',
  },
  plan_already_stopped: {
    status: 409,
    en: 'This plan has already stopped.',
    id: 'Rencana ini sudah dihentikan.',
  },
} satisfies RefusalDefinitions;
