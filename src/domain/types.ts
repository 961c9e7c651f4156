// Amounts are integer hundredths, dates are yyyy-MM-dd strings in the local
// calendar, and names that end in "At" are ISO 8601 instants.

export interface CompanyInput {
  name: string;
  currencyCode: string;
  openYear: number;
}

export interface Company extends CompanyInput {
  id: string;
  createdAt: string;
}

export interface LedgerSummary {
  companyName: string;
  openYear: number;
  customerCount: number;
  transactionCount: number;
  lastTransactionDate: string | null;
}

/** Text is trimmed when it is stored, and blank text becomes null. */
export interface CustomerInput {
  name: string;
  phone?: string | null;
  email?: string | null;
  taxNumber?: string | null;
  note?: string | null;
}

export interface NewCustomerInput extends CustomerInput {
  /** `amountMinor` is signed. Zero writes no row. */
  openingBalance?: { amountMinor: number; date: string } | null;
}

export interface ImportedCustomer extends CustomerInput {
  /** Signed. Zero writes no row. */
  openingBalanceMinor: number;
}

export interface CustomerSummary {
  id: string;
  name: string;
  /** Compare with `normalizeSearchText(query)`. */
  searchText: string;
  balanceMinor: number;
  lastTransactionDate: string | null;
}

export interface Customer extends Required<CustomerInput> {
  id: string;
  balanceMinor: number;
  lastTransactionDate: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface CustomerDeletionPreview {
  transactionCount: number;
  balanceMinor: number;
  /** When true, the customer is hidden and can be restored. */
  areRecordsKept: boolean;
}

/** `payablesMinor` is unsigned. */
export interface Totals {
  receivablesMinor: number;
  payablesMinor: number;
  netMinor: number;
}

export interface CustomerList {
  customers: CustomerSummary[];
  totals: Totals;
}

/** The types that the transaction form offers. */
export type EntryType =
  'invoiceIssued' | 'invoiceAccepted' | 'paymentReceived' | 'paymentMade';

export type TransactionType = EntryType | 'openingBalance';

export interface TransactionInput {
  type: TransactionType;
  /** Signed for `openingBalance`, positive for every other type. */
  amountMinor: number;
  date: string;
  description?: string | null;
  documentNumber?: string | null;
}

export interface NewTransactionInput extends TransactionInput {
  customerId: string;
}

/** 'laterYear' is a row dated after the open year, which was reopened. */
export type ReadOnlyReason = 'closedYear' | 'carryForward' | 'laterYear';

export interface Transaction extends Required<TransactionInput> {
  id: string;
  customerId: string;
  readOnlyReason: ReadOnlyReason | null;
}

interface StatementLine {
  /** Unique within a statement. The transaction's id where there is one. */
  id: string;
  date: string;
  /** Positive in the Debit column, negative in the Credit column. */
  effectMinor: number;
  /** The running balance after this row. */
  balanceMinor: number;
}

export interface StatementTransactionRow extends StatementLine, Transaction {
  kind: 'transaction' | 'carryForward';
}

export interface BroughtForwardRow extends StatementLine {
  kind: 'broughtForward';
}

export type StatementRow = StatementTransactionRow | BroughtForwardRow;

/** `fromDate` and `toDate` are inclusive and are clamped to `year`. */
export interface StatementQuery {
  customerId: string;
  year: number;
  fromDate?: string | null;
  toDate?: string | null;
}

/** The sort position of the last row of a page. */
export interface StatementCursor {
  date: string;
  sortRank: number;
  sequence: number;
}

export interface StatementPage {
  /** Newest first. The last page ends with the opening line, if there is one. */
  rows: StatementRow[];
  nextCursor: StatementCursor | null;
}

export interface Statement {
  fromDate: string;
  toDate: string;
  /** Oldest first, starting with the opening line, if there is one. */
  rows: StatementRow[];
  openingBalanceMinor: number;
  /** Column totals, opening line included: debit minus credit is the closing balance. */
  debitTotalMinor: number;
  creditTotalMinor: number;
  closingBalanceMinor: number;
}

export type YearState = 'closed' | 'open' | 'later';

export interface StatementYear {
  year: number;
  state: YearState;
}

export type ChartPeriod = '1W' | '1M' | '6M' | '1Y';

export type ChartMetric = 'balance' | 'receivables' | 'payables';

export interface ChartQuery {
  period: ChartPeriod;
  metric: ChartMetric;
  today: string;
}

/** `valueMinor` is signed for 'balance' and unsigned for the other metrics. */
export interface ChartPoint {
  date: string;
  valueMinor: number;
}

export interface ChartBar {
  valueMinor: number;
  /** The value today minus the value at the period's first point. */
  changeMinor: number;
}

export interface TopCustomer extends ChartBar {
  id: string;
  name: string;
}

export interface TopCustomers {
  customers: TopCustomer[];
  others: (ChartBar & { customerCount: number }) | null;
}

export type AgingRange = '0-30' | '31-60' | '61-90' | '91+';

export interface AgingBucket {
  range: AgingRange;
  receivablesMinor: number;
  payablesMinor: number;
}

/** `customers` is ordered by balance, highest first. */
export interface StatusReport extends CustomerList {
  date: string;
  aging: AgingBucket[];
}

export interface YearEndFigures {
  year: number;
  customerCount: number;
  netTotalMinor: number;
}

export interface YearClosing extends YearEndFigures {
  id: string;
  closedAt: string;
}

export interface YearEndPreview extends YearEndFigures {
  latestClosing: YearClosing | null;
  /** False without a closing, and while rows exist after the open year. */
  canReopen: boolean;
}

export interface BackupStatus {
  lastBackupAt: string | null;
  /** The time of the oldest change that no backup holds. */
  oldestPendingChangeAt: string | null;
  reminderDismissedAt: string | null;
}

/** Identifies the state of the ledger that a backup holds. */
export interface BackupMarker {
  changeCount: number;
  createdAt: string;
}
