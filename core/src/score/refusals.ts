import type { RefusalDefinitions } from '../refusals/definition';
import { REFRESH_INTERVAL_DAYS } from './rules';

export const scoreRefusals = {
  score_refresh_too_soon: {
    figures: { intervalDays: REFRESH_INTERVAL_DAYS },
    en: 'You can refresh your score once every {{intervalDays}} days. The next time is {{nextRefreshDate, date}}.',
    id: 'Skor dapat diperbarui sekali setiap {{intervalDays}} hari. Berikutnya pada {{nextRefreshDate, date}}.',
  },
} satisfies RefusalDefinitions;
