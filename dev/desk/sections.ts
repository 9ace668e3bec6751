import { accountsSection } from './accounts';
import type { DeskSection } from './action';
import { loansSection } from './loans';

export const DESK_SECTIONS: DeskSection[] = [accountsSection, loansSection];
