import { defineText } from '../define-text';

export const reportsText = defineText({ en: {}, id: {} });
