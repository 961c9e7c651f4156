import { calculateEffectMinor } from '../domain/effects';
import { getReadOnlyReason } from '../domain/fiscalYears';
import {
  createInvalidInputError,
  parseTransactionInput,
} from '../domain/inputValidation';
import { LedgerError } from '../domain/ledgerError';
import { MAX_AMOUNT_MINOR } from '../domain/limits';
import type {
  NewTransactionInput,
  Transaction,
  TransactionInput,
} from '../domain/types';
import { selectCompany } from './company';
import { selectCustomerAccount } from './customerRecords';
import type { Database, SqlContext } from './database';
import { writeLedger } from './writeLedger';

export const TRANSACTION_COLUMNS_SQL = `transactions.id, type,
  amount_minor AS amountMinor, date, description, document_number AS documentNumber`;

async function selectTransaction(
  context: SqlContext,
  transactionId: string,
  openYear: number,
): Promise<Transaction> {
  const [row] = await context.execute<
    Omit<Transaction, 'readOnlyReason'> & { yearClosingId: string | null }
  >(
    `SELECT ${TRANSACTION_COLUMNS_SQL}, customers.id AS customerId,
      year_closing_id AS yearClosingId
    FROM transactions JOIN customers USING (customer_key)
    WHERE transactions.id = ? AND deleted = 0`,
    [transactionId],
  );
  if (row === undefined) {
    throw new LedgerError(
      'transactionNotFound',
      `No transaction has id ${transactionId}`,
    );
  }
  const { yearClosingId, ...fields } = row;
  const isCarryForward = yearClosingId !== null;
  return {
    ...fields,
    readOnlyReason: getReadOnlyReason(row.date, isCarryForward, openYear),
  };
}

function assertEditable({ id, readOnlyReason }: Transaction): void {
  if (readOnlyReason !== null) {
    throw new LedgerError(
      'transactionReadOnly',
      `Transaction ${id} is read-only: ${readOnlyReason}`,
      { reason: readOnlyReason },
    );
  }
}

/** Call this after the write: triggers have updated the balance by then. */
async function assertBalanceWithinLimit(
  context: SqlContext,
  customerId: string,
): Promise<void> {
  const { balanceMinor } = await selectCustomerAccount(context, customerId);
  if (Math.abs(balanceMinor) > MAX_AMOUNT_MINOR) {
    throw new LedgerError(
      'balanceLimitExceeded',
      `balanceMinor must not exceed ${MAX_AMOUNT_MINOR}, received ${balanceMinor}`,
    );
  }
}

export function insertTransaction(
  database: Database,
  { customerId, ...input }: NewTransactionInput,
): Promise<Transaction> {
  return writeLedger(database, async context => {
    const { openYear } = await selectCompany(context);
    const { customerKey } = await selectCustomerAccount(context, customerId);
    const fields = parseTransactionInput(input, openYear);
    const id = context.generateId();
    await context.execute(
      `INSERT INTO transactions (id, customer_key, type, amount_minor, effect_minor,
        date, sort_rank, description, document_number, created_at, updated_at)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        id,
        customerKey,
        fields.type,
        fields.amountMinor,
        calculateEffectMinor(fields.type, fields.amountMinor),
        fields.date,
        fields.type === 'openingBalance' ? 0 : 1,
        fields.description,
        fields.documentNumber,
        context.timestamp,
        context.timestamp,
      ],
    );
    await assertBalanceWithinLimit(context, customerId);
    return { ...fields, id, customerId, readOnlyReason: null };
  });
}

/** Replaces every field. `type` cannot change to or from 'openingBalance'. */
export function updateTransaction(
  database: Database,
  { id, ...input }: TransactionInput & { id: string },
): Promise<Transaction> {
  return writeLedger(database, async context => {
    const { openYear } = await selectCompany(context);
    const transaction = await selectTransaction(context, id, openYear);
    assertEditable(transaction);
    if (
      (transaction.type === 'openingBalance') !==
      (input.type === 'openingBalance')
    ) {
      throw createInvalidInputError(
        'type',
        `not change from ${transaction.type} to ${input.type}`,
      );
    }
    const fields = parseTransactionInput(input, openYear);
    await context.execute(
      `UPDATE transactions SET type = ?, amount_minor = ?, effect_minor = ?,
        date = ?, description = ?, document_number = ?, updated_at = ?
      WHERE id = ?`,
      [
        fields.type,
        fields.amountMinor,
        calculateEffectMinor(fields.type, fields.amountMinor),
        fields.date,
        fields.description,
        fields.documentNumber,
        context.timestamp,
        id,
      ],
    );
    await assertBalanceWithinLimit(context, transaction.customerId);
    return { ...transaction, ...fields };
  });
}

export function deleteTransaction(
  database: Database,
  transactionId: string,
): Promise<void> {
  return writeLedger(database, async context => {
    const { openYear } = await selectCompany(context);
    const transaction = await selectTransaction(
      context,
      transactionId,
      openYear,
    );
    assertEditable(transaction);
    await context.execute('DELETE FROM transactions WHERE id = ?', [
      transactionId,
    ]);
    await assertBalanceWithinLimit(context, transaction.customerId);
  });
}
