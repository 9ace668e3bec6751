import { defineText } from '../define-text';

export const scoreText = defineText({ en: {}, id: {} });
