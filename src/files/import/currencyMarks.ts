import currencyNames from '../../i18n/currencyNames.json';

// Marks that are neither an ISO 4217 code nor a Unicode currency symbol.
const ABBREVIATIONS = new Set(
  'TL EURO EUROS FR SFR KR ZŁ KČ FT LEI RS RP RM RMB DH DA Р РУБ ГРН 円 元 رس دإ جم دك رق دم ريال درهم جنيه دينار'.split(
    ' ',
  ),
);
const CURRENCY_SYMBOL = /^[A-Z]{0,3}\p{Sc}[A-Z]{0,3}$/u;

/** Accepts "€", "US$", "eur" and "руб.", but not "CR" or "k", which change an amount. */
export function isCurrencyMark(text: string): boolean {
  const mark = text.toUpperCase().replace(/\./g, '');
  return (
    CURRENCY_SYMBOL.test(mark) ||
    mark in currencyNames.en ||
    ABBREVIATIONS.has(mark)
  );
}

/** Finds "USD" in "Balance (USD)". Only capitals and symbols count: "all" and "da" are words too. */
export function findCurrencyMarks(header: string): string[] {
  return header
    .split(/[\s()[\],/]+/)
    .slice(1)
    .filter(word => word === word.toUpperCase() && isCurrencyMark(word));
}
