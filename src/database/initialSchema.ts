const TABLES = [
  `CREATE TABLE company (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    currency_code TEXT NOT NULL,
    open_year INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,

  // One row. turnover_minor is the sum of abs(effect_minor) over all transactions.
  `CREATE TABLE ledger_status (
    turnover_minor INTEGER NOT NULL DEFAULT 0,
    change_count INTEGER NOT NULL DEFAULT 0,
    oldest_pending_change_at TEXT,
    last_backup_at TEXT,
    reminder_dismissed_at TEXT
  ) STRICT`,
  'INSERT INTO ledger_status DEFAULT VALUES',

  // id is the UUID that callers see. The integer customer_key keeps the
  // transaction indexes small.
  `CREATE TABLE customers (
    customer_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    normalized_name TEXT NOT NULL UNIQUE,
    search_text TEXT NOT NULL,
    balance_minor INTEGER NOT NULL DEFAULT 0,
    last_transaction_date TEXT,
    deleted INTEGER NOT NULL DEFAULT 0 CHECK (deleted IN (0, 1)),
    phone TEXT,
    email TEXT,
    tax_number TEXT,
    note TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE year_closings (
    id TEXT PRIMARY KEY,
    year INTEGER NOT NULL UNIQUE,
    closed_at TEXT NOT NULL,
    customer_count INTEGER NOT NULL,
    net_total_minor INTEGER NOT NULL
  ) STRICT`,

  // Rows sort by date, sort_rank (opening balances first) and sequence (order of
  // entry).
  //
  // A carry-forward row (year_closing_id is set) repeats the sum of earlier rows,
  // so its effect_minor is 0 and no sum has to exclude it. No other row has an
  // effect_minor of 0.
  `CREATE TABLE transactions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    customer_key INTEGER NOT NULL REFERENCES customers (customer_key),
    type TEXT NOT NULL CHECK (type IN (
      'invoiceIssued', 'invoiceAccepted', 'paymentReceived', 'paymentMade',
      'openingBalance'
    )),
    amount_minor INTEGER NOT NULL
      CHECK (amount_minor > 0 OR (amount_minor < 0 AND type = 'openingBalance')),
    effect_minor INTEGER NOT NULL
      CHECK (abs(effect_minor) = iif(year_closing_id IS NULL, abs(amount_minor), 0)),
    date TEXT NOT NULL,
    sort_rank INTEGER NOT NULL CHECK (sort_rank = (type <> 'openingBalance')),
    description TEXT,
    document_number TEXT,
    fiscal_year INTEGER NOT NULL AS (CAST(substr(date, 1, 4) AS INTEGER)),
    locked INTEGER NOT NULL DEFAULT 0 CHECK (locked IN (0, 1)),
    year_closing_id TEXT REFERENCES year_closings (id),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
];

const INDEXES = [
  'CREATE INDEX deleted_customers ON customers (customer_key) WHERE deleted = 1',
  `CREATE INDEX transactions_by_customer
    ON transactions (customer_key, date, sort_rank, sequence, effect_minor)`,
  `CREATE INDEX transactions_by_date
    ON transactions (date, customer_key, effect_minor)`,
  `CREATE INDEX transactions_by_year_closing
    ON transactions (year_closing_id) WHERE year_closing_id IS NOT NULL`,
];

const OPEN_YEAR = '(SELECT open_year FROM company)';

// Closing and reopening pass these triggers by moving open_year first.
const READ_ONLY_TRIGGERS = [
  `CREATE TRIGGER reject_insert_outside_open_year BEFORE INSERT ON transactions
  WHEN NEW.fiscal_year IS NOT ${OPEN_YEAR}
  BEGIN SELECT RAISE(ABORT, 'date must be in open_year'); END`,

  `CREATE TRIGGER reject_read_only_update
  BEFORE UPDATE OF
    sequence, id, customer_key, type, amount_minor, effect_minor, date, sort_rank,
    description, document_number, year_closing_id, created_at, updated_at
  ON transactions
  WHEN OLD.year_closing_id IS NOT NULL OR OLD.fiscal_year <> ${OPEN_YEAR}
  BEGIN SELECT RAISE(ABORT, 'transaction is read-only'); END`,

  `CREATE TRIGGER reject_year_or_customer_change
  BEFORE UPDATE OF date, customer_key ON transactions
  WHEN NEW.fiscal_year <> OLD.fiscal_year OR NEW.customer_key <> OLD.customer_key
  BEGIN SELECT RAISE(ABORT, 'fiscal_year and customer_key must not change'); END`,

  `CREATE TRIGGER reject_inconsistent_lock BEFORE UPDATE OF locked ON transactions
  WHEN NEW.locked <> (OLD.fiscal_year < ${OPEN_YEAR})
  BEGIN SELECT RAISE(ABORT, 'locked must be 1 exactly before open_year'); END`,

  `CREATE TRIGGER reject_read_only_delete BEFORE DELETE ON transactions
  WHEN OLD.fiscal_year <> ${OPEN_YEAR} + (OLD.year_closing_id IS NOT NULL)
  BEGIN SELECT RAISE(ABORT, 'transaction is read-only'); END`,
];

const OLD_CUSTOMER_LAST_DATE = `(
  SELECT date FROM transactions
  WHERE customer_key = OLD.customer_key AND effect_minor <> 0
  ORDER BY date DESC LIMIT 1
)`;

const BALANCE_TRIGGERS = [
  `CREATE TRIGGER apply_inserted_effect AFTER INSERT ON transactions
  WHEN NEW.effect_minor <> 0
  BEGIN
    UPDATE customers SET
      balance_minor = balance_minor + NEW.effect_minor,
      last_transaction_date = max(coalesce(last_transaction_date, ''), NEW.date)
    WHERE customer_key = NEW.customer_key;
    UPDATE ledger_status SET turnover_minor = turnover_minor + abs(NEW.effect_minor);
  END`,

  `CREATE TRIGGER apply_updated_effect
  AFTER UPDATE OF effect_minor, date ON transactions
  BEGIN
    UPDATE customers SET
      balance_minor = balance_minor - OLD.effect_minor + NEW.effect_minor,
      last_transaction_date = ${OLD_CUSTOMER_LAST_DATE}
    WHERE customer_key = OLD.customer_key;
    UPDATE ledger_status SET
      turnover_minor = turnover_minor - abs(OLD.effect_minor) + abs(NEW.effect_minor);
  END`,

  `CREATE TRIGGER revert_deleted_effect AFTER DELETE ON transactions
  WHEN OLD.effect_minor <> 0
  BEGIN
    UPDATE customers SET
      balance_minor = balance_minor - OLD.effect_minor,
      last_transaction_date = ${OLD_CUSTOMER_LAST_DATE}
    WHERE customer_key = OLD.customer_key;
    UPDATE ledger_status SET turnover_minor = turnover_minor - abs(OLD.effect_minor);
  END`,
];

export const INITIAL_SCHEMA: readonly string[] = [
  ...TABLES,
  ...INDEXES,
  ...READ_ONLY_TRIGGERS,
  ...BALANCE_TRIGGERS,
];
