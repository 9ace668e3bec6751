import { defineText } from '../define-text';

export const goldText = defineText({ en: {}, id: {} });
