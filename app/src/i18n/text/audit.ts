import { defineText } from '../define-text';

export const auditText = defineText({ en: {}, id: {} });
