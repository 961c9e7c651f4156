import fc from 'fast-check';
import { parseAmountMinor } from '../../src/domain/amountInput';
import { MAX_AMOUNT_MINOR } from '../../src/domain/limits';
import { LANGUAGES } from '../../src/domain/preferences';
import { createFormatter } from '../../src/i18n/formatter';
import en from '../../src/i18n/locales/en.json';

const PARAMETERS = { seed: 20270110, numRuns: 300 };
const REGION_CODES = [
  'US',
  'IN',
  'CH',
  'DE',
  'MX',
  'SA',
  'MA',
  'EG',
  'CA',
  'ZA',
  'AT',
];

test.each(LANGUAGES)(
  'an amount formatted for the edit form in %s parses back to itself',
  language => {
    const formatters = REGION_CODES.flatMap(regionCode =>
      ['EUR', 'JPY', 'KWD'].map(currencyCode =>
        createFormatter({ language, regionCode, currencyCode }),
      ),
    );
    const amounts = fc.oneof(
      fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      fc
        .integer({ min: 1, max: 999_999 })
        .map(wholeAmount => wholeAmount * 100),
    );

    fc.assert(
      fc.property(amounts, amountMinor => {
        for (const { formatAmountInput, decimalSeparator } of formatters) {
          expect(
            parseAmountMinor(formatAmountInput(amountMinor), decimalSeparator),
          ).toEqual({ amountMinor });
        }
      }),
      PARAMETERS,
    );
  },
);

test('arbitrary text gives a valid amount or an error that has a message', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."0159.,٫٬ -'٣５") }),
  );

  fc.assert(
    fc.property(texts, fc.constantFrom('.', ','), (text, decimalSeparator) => {
      const result = parseAmountMinor(text, decimalSeparator);

      const isValid =
        'errorCode' in result
          ? result.errorCode in en.errors
          : Number.isInteger(result.amountMinor) &&
            result.amountMinor > 0 &&
            result.amountMinor <= MAX_AMOUNT_MINOR;
      expect(isValid).toBe(true);
    }),
    { ...PARAMETERS, numRuns: 3000 },
  );
});
