import { defineText } from '../define-text';

export const settingsText = defineText({
  en: {
    signOut: 'Sign out',
    signOutQuestion: 'Sign out of Bekal?',
    signOutMessage: 'Saved balances and unsent drafts will be removed from this device.',
  },
  id: {
    signOut: 'Keluar',
    signOutQuestion: 'Keluar dari Bekal?',
    signOutMessage: 'Saldo tersimpan dan draf yang belum dikirim akan dihapus dari perangkat ini.',
  },
});
