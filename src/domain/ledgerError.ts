import { AppError } from './appError';

/** The comment on a code lists the keys of its `details`. */
export type LedgerErrorCode =
  | 'newerDataVersion'
  | 'companyExists'
  | 'companyNotFound'
  | 'customerNotFound'
  | 'transactionNotFound'
  | 'invalidInput' // field
  | 'duplicateCustomerName' // name; customerId when that customer is stored
  | 'duplicateDeletedCustomerName' // name, customerId
  | 'dateOutsideOpenYear' // openYear
  | 'transactionReadOnly' // reason
  | 'amountLimitExceeded'
  | 'balanceLimitExceeded'
  | 'ledgerLimitExceeded'
  | 'yearNotOpen' // openYear
  | 'yearNotReopenable'; // openYear

export class LedgerError extends AppError<LedgerErrorCode> {}
