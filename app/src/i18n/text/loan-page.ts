import { defineText } from '../define-text';

export const loanPageText = defineText({ en: {}, id: {} });
