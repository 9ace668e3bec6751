import { defineText } from '../define-text';

export const autoFundingText = defineText({ en: {}, id: {} });
