import { defineText } from '../define-text';

export const portfolioText = defineText({ en: {}, id: {} });
