import { ledgerScript } from './001-ledger';
import { usersScript } from './002-users';
import { messagingScript } from './003-messaging';
import { accountsScript } from './004-accounts';
import { scoresScript } from './005-scores';
import { loansScript } from './006-loans';
import { statementsScript } from './007-statements';
import { employmentScript } from './008-employment';
import { transfersScript } from './009-transfers';
import { cardsScript } from './010-cards';
import { paymentLinksScript } from './011-payment-links';
import { autoFundingScript } from './012-auto-funding';
import { goldScript } from './013-gold';
import { bondsScript } from './014-bonds';

/** SQL scripts by name. They run once each, in the order of their names. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-ledger': ledgerScript,
  '002-users': usersScript,
  '003-messaging': messagingScript,
  '004-accounts': accountsScript,
  '005-scores': scoresScript,
  '006-loans': loansScript,
  '007-statements': statementsScript,
  '008-employment': employmentScript,
  '009-transfers': transfersScript,
  '010-cards': cardsScript,
  '011-payment-links': paymentLinksScript,
  '012-auto-funding': autoFundingScript,
  '013-gold': goldScript,
  '014-bonds': bondsScript,
};
