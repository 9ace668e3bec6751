import type { ScreenVisits } from '../visit';

export const fundingVisits: ScreenVisits = {
  'funding-marketplace': ({ users, openPath }) => openPath(users.investor, 'marketplace'),
};
