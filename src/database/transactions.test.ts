import {
  createTestDatabase,
  insertTestCustomer,
  insertTestTransaction,
} from '../../test/createTestDatabase';
import type { LedgerErrorCode } from '../domain/ledgerError';
import { MAX_AMOUNT_MINOR } from '../domain/limits';
import type { NewTransactionInput, Transaction } from '../domain/types';
import { getCustomer, insertCustomer } from './customers';
import type { Database } from './database';
import { getStatement, getStatementPage } from './statements';
import {
  deleteTransaction,
  insertTransaction,
  updateTransaction,
} from './transactions';
import { closeFiscalYear, reopenFiscalYear } from './yearEnd';

let database: Database;
let customerId: string;

function insertEffect(date: string, effectMinor: number): Promise<Transaction> {
  return insertTestTransaction(database, customerId, date, effectMinor);
}

async function getBalanceMinor(): Promise<number> {
  return (await getCustomer(database, customerId)).balanceMinor;
}

beforeEach(async () => {
  database = await createTestDatabase();
  customerId = await insertTestCustomer(database, 'Orsa');
});

describe('insertTransaction', () => {
  test('stores every field', async () => {
    const input = {
      customerId,
      type: 'invoiceAccepted',
      amountMinor: 150000,
      date: '2026-01-01',
      description: '=6*7',
      documentNumber: '00418',
    } as const;
    const { id } = await insertTransaction(database, input);
    const { rows } = await getStatementPage(database, {
      customerId,
      year: 2026,
    });
    expect(rows[0]).toMatchObject({
      ...input,
      id,
      readOnlyReason: null,
    });
  });

  test('settles 0.10 and 0.20 with 0.30 at positive zero', async () => {
    await insertEffect('2026-03-01', 10);
    await insertEffect('2026-03-01', 20);
    await insertEffect('2026-03-01', -30);
    expect(await getBalanceMinor()).toBe(0);
  });

  test('sums beyond 32 bits', async () => {
    await insertEffect('2026-03-01', 1_800_000_000);
    await insertEffect('2026-03-01', 1_800_000_000);
    expect(await getBalanceMinor()).toBe(3_600_000_000);
  });

  test.each<[Partial<NewTransactionInput>, LedgerErrorCode]>([
    [{ amountMinor: 0 }, 'invalidInput'],
    [{ amountMinor: -5 }, 'invalidInput'],
    [{ amountMinor: 12.5 }, 'invalidInput'],
    [{ amountMinor: NaN }, 'invalidInput'],
    [{ amountMinor: 100_000_000_000_000 }, 'amountLimitExceeded'],
    [{ date: '2026-02-30' }, 'invalidInput'],
    [{ date: '2025-12-31' }, 'dateOutsideOpenYear'],
    [{ date: '2027-01-01' }, 'dateOutsideOpenYear'],
    [{ description: 'x'.repeat(201) }, 'invalidInput'],
    [{ customerId: 'unknown' }, 'customerNotFound'],
  ])('rejects %p with %s', async (fields, code) => {
    await expect(
      insertTransaction(database, {
        customerId,
        type: 'invoiceIssued',
        amountMinor: 100,
        date: '2026-03-01',
        ...fields,
      }),
    ).rejects.toMatchObject({ code });
  });
});

describe('updateTransaction', () => {
  test('moves the balance and the last transaction date', async () => {
    const transaction = await insertEffect('2026-09-01', 700);
    await updateTransaction(database, {
      ...transaction,
      type: 'invoiceAccepted',
      amountMinor: 250,
      date: '2026-02-01',
    });
    expect(await getCustomer(database, customerId)).toMatchObject({
      balanceMinor: -250,
      lastTransactionDate: '2026-02-01',
    });
  });

  test('changes the amount, direction and date of an opening balance', async () => {
    const { id } = await insertCustomer(database, {
      name: 'Luna',
      openingBalance: { amountMinor: 500, date: '2026-01-01' },
    });
    const { rows } = await getStatement(database, {
      customerId: id,
      year: 2026,
    });
    await updateTransaction(database, {
      id: rows[0]?.id ?? '',
      type: 'openingBalance',
      amountMinor: -80,
      date: '2026-04-01',
    });
    expect(await getCustomer(database, id)).toMatchObject({
      balanceMinor: -80,
      lastTransactionDate: '2026-04-01',
    });
  });

  test('rejects changing an invoice into an opening balance', async () => {
    const transaction = await insertEffect('2026-09-01', 700);
    await expect(
      updateTransaction(database, { ...transaction, type: 'openingBalance' }),
    ).rejects.toMatchObject({ details: { field: 'type' } });
  });
});

test('deleteTransaction restores the balance and the last transaction date', async () => {
  await insertEffect('2026-02-01', 100);
  const { id } = await insertEffect('2026-09-01', 700);
  await deleteTransaction(database, id);
  expect(await getCustomer(database, customerId)).toMatchObject({
    balanceMinor: 100,
    lastTransactionDate: '2026-02-01',
  });
});

describe('at the balance limit', () => {
  test.each<[string, (payment: Transaction) => Promise<unknown>]>([
    ['an insert', () => insertEffect('2026-05-01', 1)],
    [
      'an update',
      payment => updateTransaction(database, { ...payment, amountMinor: 9 }),
    ],
    ['a deletion', payment => deleteTransaction(database, payment.id)],
  ])('rejects %s that raises the balance', async (_, runWrite) => {
    await insertEffect('2026-02-01', MAX_AMOUNT_MINOR);
    const payment = await insertEffect('2026-03-01', -10);
    await insertEffect('2026-04-01', 10);

    await expect(runWrite(payment)).rejects.toMatchObject({
      code: 'balanceLimitExceeded',
    });
    expect(await getBalanceMinor()).toBe(99_999_999_999_999);
  });
});

describe('at the ledger limit', () => {
  let lastPayment: Transaction;

  beforeEach(async () => {
    for (let pairIndex = 0; pairIndex < 45; pairIndex += 1) {
      await insertEffect('2026-02-01', MAX_AMOUNT_MINOR);
      lastPayment = await insertEffect('2026-03-01', -MAX_AMOUNT_MINOR);
    }
  });

  test('rejects a row that could make a sum inexact', async () => {
    await expect(insertEffect('2026-04-01', 91)).rejects.toMatchObject({
      code: 'ledgerLimitExceeded',
    });
  });

  test('accepts the row after a deletion', async () => {
    await deleteTransaction(database, lastPayment.id);
    await insertEffect('2026-04-01', -91);
    expect(await getBalanceMinor()).toBe(99_999_999_999_908);
  });
});

describe.each([
  ['closedYear', 2026],
  ['carryForward', 2027],
  ['laterYear', 2028],
])('a row that is read-only as %s', (reason, year) => {
  let transaction: Transaction;

  beforeEach(async () => {
    await insertEffect('2026-03-01', 100);
    await closeFiscalYear(database, 2026);
    await closeFiscalYear(database, 2027);
    await insertEffect('2028-03-01', 5);
    await reopenFiscalYear(database, 2027);
    const { rows } = await getStatementPage(database, { customerId, year });
    transaction = rows[0] as Transaction;
  });

  test('reports the reason', () => {
    expect(transaction.readOnlyReason).toBe(reason);
  });

  test('rejects an update', async () => {
    await expect(
      updateTransaction(database, { ...transaction, date: '2027-06-01' }),
    ).rejects.toMatchObject({
      code: 'transactionReadOnly',
      details: { reason },
    });
  });

  test('rejects a deletion', async () => {
    await expect(
      deleteTransaction(database, transaction.id),
    ).rejects.toMatchObject({ code: 'transactionReadOnly' });
  });
});
