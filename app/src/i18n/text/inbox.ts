import { defineText } from '../define-text';

export const inboxText = defineText({ en: {}, id: {} });
