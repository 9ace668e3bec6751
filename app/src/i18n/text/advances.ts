import { defineText } from '../define-text';

export const advancesText = defineText({ en: {}, id: {} });
