export const TEXT_FIELDS = [
  'name',
  'phone',
  'email',
  'taxNumber',
  'note',
] as const;

/** The amount fields of each way in which a file can hold a balance. */
export const AMOUNT_FIELDS = {
  balance: ['balance'],
  debitCredit: ['debit', 'credit', 'openingBalance'],
} as const;

export type TextField = (typeof TEXT_FIELDS)[number];
export type AmountLayout = keyof typeof AMOUNT_FIELDS;
export type AmountField = (typeof AMOUNT_FIELDS)[AmountLayout][number];
export type ImportField = TextField | AmountField;

export const IMPORT_FIELDS: readonly ImportField[] = [
  ...TEXT_FIELDS,
  ...AMOUNT_FIELDS.balance,
  ...AMOUNT_FIELDS.debitCredit,
];

export const FIELD_LABEL_KEYS = {
  name: 'customerForm.name',
  phone: 'customerForm.phone',
  email: 'customerForm.email',
  taxNumber: 'customerForm.taxNumber',
  note: 'customerForm.note',
  balance: 'ledger.balance',
  debit: 'ledger.debit',
  credit: 'ledger.credit',
  openingBalance: 'ledger.transactionType.openingBalance',
} as const satisfies Record<ImportField, string>;
