import { defineText } from '../define-text';

export const statementsText = defineText({ en: {}, id: {} });
