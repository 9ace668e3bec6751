import { install } from 'react-native-quick-crypto';

// uuid reads the global `crypto`, so this module must be imported before any other.
install();
