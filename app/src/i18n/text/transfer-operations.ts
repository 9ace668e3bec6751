import { defineText } from '../define-text';

export const transferOperationsText = defineText({ en: {}, id: {} });
