import type { Language } from '../domain/preferences';
import { normalizeSearchText } from '../domain/textNormalization';
import currencyNames from './currencyNames.json';

interface Currency {
  code: string;
  name: string;
}

/** Lists the currencies whose code or name contains `query`, by code, with `selectedCode` first. */
export function searchCurrencies(
  language: Language,
  query: string,
  selectedCode: string,
): Currency[] {
  const searchText = normalizeSearchText(query);
  return Object.entries(currencyNames[language])
    .map(([code, name]) => ({ code, name }))
    .filter(({ code, name }) =>
      normalizeSearchText(`${code} ${name}`).includes(searchText),
    )
    .sort(
      (first, second) =>
        Number(second.code === selectedCode) -
        Number(first.code === selectedCode),
    );
}
