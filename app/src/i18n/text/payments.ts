import { defineText } from '../define-text';

export const paymentsText = defineText({ en: {}, id: {} });
