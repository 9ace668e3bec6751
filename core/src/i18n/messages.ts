import { createInstance, type i18n } from 'i18next';
import { formatDate, formatDateTime, formatMonth, formatTime } from '../dates/format';
import { formatNumber, formatPercent, formatRupiah } from '../money/format';
import type { Figures, Language, LocalizedText } from './language';

const FIGURE_FORMATTERS: Record<string, (value: string, language: Language) => string> = {
  rupiah: formatRupiah,
  number: formatNumber,
  percent: formatPercent,
  date: formatDate,
  time: formatTime,
  datetime: formatDateTime,
  month: formatMonth,
};

/** Enables placeholders such as `{{amount, rupiah}}` and `{{dueDate, date}}` on `instance`. */
export function registerFigureFormatters(instance: i18n): void {
  for (const [name, format] of Object.entries(FIGURE_FORMATTERS)) {
    instance.services.formatter?.add(name, (value: string, language) =>
      format(value, language === 'id' ? 'id' : 'en'),
    );
  }
}

const messageInstance = createInstance();
void messageInstance.init({ initAsync: false, interpolation: { escapeValue: false } });
registerFigureFormatters(messageInstance);

/** Returns plain text. A caller that embeds the result in HTML must escape it. */
export function formatMessage(text: LocalizedText, figures: Figures, language: Language): string {
  return messageInstance.services.interpolator.interpolate(text[language], figures, language, {});
}
