import { defineText } from '../define-text';

export const bondsText = defineText({ en: {}, id: {} });
