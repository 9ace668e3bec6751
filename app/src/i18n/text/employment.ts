import { defineText } from '../define-text';

export const employmentText = defineText({ en: {}, id: {} });
