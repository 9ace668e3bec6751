import { defineText } from '../define-text';

export const paymentLinksText = defineText({ en: {}, id: {} });
