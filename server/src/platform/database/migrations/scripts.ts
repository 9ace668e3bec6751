import { ledgerScript } from './001-ledger';
import { usersScript } from './002-users';
import { messagingScript } from './003-messaging';
import { accountsScript } from './004-accounts';
import { scoresScript } from './005-scores';
import { loansScript } from './006-loans';

/** SQL scripts by name. They run once each, in the order of their names. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-ledger': ledgerScript,
  '002-users': usersScript,
  '003-messaging': messagingScript,
  '004-accounts': accountsScript,
  '005-scores': scoresScript,
  '006-loans': loansScript,
};
