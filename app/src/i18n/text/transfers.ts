import { defineText } from '../define-text';

export const transfersText = defineText({ en: {}, id: {} });
