// Installs what Hermes lacks, so it must be imported before any other module.

// Without Intl.PluralRules, i18next looks for a singular form that Indonesian does not have.
import 'intl-pluralrules';
import { install } from 'react-native-quick-crypto';

// uuid reads the global `crypto`.
install();
