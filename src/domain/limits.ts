/** 999,999,999,999.99: the limit of one amount and of one customer's balance. */
export const MAX_AMOUNT_MINOR = 99_999_999_999_999;

/**
 * The limit of the sum of all unsigned amounts in a ledger. It is below 2^53,
 * so every sum over any subset of the rows is exact as a JavaScript number.
 */
export const MAX_TURNOVER_MINOR = 9_000_000_000_000_000;

export const MAX_COMPANY_NAME_LENGTH = 60;
export const MAX_CUSTOMER_NAME_LENGTH = 120;
export const MAX_PHONE_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_TAX_NUMBER_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_DOCUMENT_NUMBER_LENGTH = 40;
export const MAX_IMPORT_ROW_COUNT = 20_000;
