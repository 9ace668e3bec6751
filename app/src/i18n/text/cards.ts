import { defineText } from '../define-text';

export const cardsText = defineText({ en: {}, id: {} });
