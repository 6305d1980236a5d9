// Constructing an Intl formatter is slow on Android, so each is built once.
const formattersByLanguage = new Map();
const numberFormatsByKey = new Map();

/** @param {'decimal' | 'percent'} [style] */
export function getNumberFormat(language, style = 'decimal') {
  const key = `${language} ${style}`;
  if (!numberFormatsByKey.has(key)) {
    numberFormatsByKey.set(key, new Intl.NumberFormat(language, { style }));
  }
  return numberFormatsByKey.get(key);
}

export function getFormatters(i18n) {
  const { language } = i18n;
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(language, createFormatters(language, i18n.getFixedT(language)));
  }
  return formattersByLanguage.get(language);
}

function createFormatters(language, t) {
  const numberFormat = getNumberFormat(language);
  const timeFormat = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });
  const dayOptions = { day: 'numeric', month: 'short' };
  const dayFormat = new Intl.DateTimeFormat(language, dayOptions);
  const yearFormat = new Intl.DateTimeFormat(language, { ...dayOptions, year: 'numeric' });

  /** Such as 4 Jan, with the year when it is not the current one. */
  function formatDate(timestamp) {
    const isCurrentYear = new Date(timestamp).getFullYear() === new Date().getFullYear();
    return (isCurrentYear ? dayFormat : yearFormat).format(timestamp);
  }

  function formatRelativeDate(timestamp) {
    const day = new Date(timestamp).toDateString();
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (day === today.toDateString()) return t('common.today');
    return day === yesterday.toDateString() ? t('common.yesterday') : formatDate(timestamp);
  }

  return {
    formatNumber: (number) => numberFormat.format(number),
    formatDelta: (delta) => `${delta < 0 ? '−' : '+'}${numberFormat.format(Math.abs(delta))}`,
    formatTime: (timestamp) => timeFormat.format(timestamp),
    formatDate,
    formatRelativeDate,
  };
}
