import {
  deleteCustomer,
  restoreCustomer,
} from '../../src/database/customerDeletion';
import { insertCustomer } from '../../src/database/customers';
import type { Database } from '../../src/database/database';
import {
  deleteTransaction,
  insertTransaction,
  updateTransaction,
} from '../../src/database/transactions';
import { closeFiscalYear, reopenFiscalYear } from '../../src/database/yearEnd';
import type { LedgerErrorCode } from '../../src/domain/ledgerError';
import type { EntryType, TransactionInput } from '../../src/domain/types';
import type { FakeServices } from '../fakes/createFakeServices';
import { exportBackupBytes, restoreBytes } from '../storage/testBackups';
import {
  calculateBalance,
  isInOpenYear,
  listVisibleCustomers,
  sumValues,
  type LedgerModel,
  type ModelCustomer,
  type ModelRow,
} from './ledgerModel';

export interface LedgerPair {
  model: LedgerModel;
  services: FakeServices;
  database: Database;
}

/** Each action uses the fields that it needs. Indexes wrap around. */
interface ActionParameters {
  index: number;
  type: EntryType;
  amountMinor: number;
  monthAndDay: string;
}

type LedgerAction = (
  pair: LedgerPair,
  parameters: ActionParameters,
) => Promise<void>;

const EFFECT_SIGNS = {
  invoiceIssued: 1,
  paymentMade: 1,
  invoiceAccepted: -1,
  paymentReceived: -1,
};

const pickItem = <Item>(items: Item[], index: number): Item | undefined =>
  items[index % items.length];

function pickRow(
  model: LedgerModel,
  index: number,
): { customer: ModelCustomer; row: ModelRow } | undefined {
  return pickItem(
    listVisibleCustomers(model).flatMap(customer =>
      customer.rows.map(row => ({ customer, row })),
    ),
    index,
  );
}

function buildRow(
  model: LedgerModel,
  { type, amountMinor, monthAndDay }: ActionParameters,
  isOpening: boolean,
): [Omit<ModelRow, 'id'>, TransactionInput] {
  const date = `${model.openYear}-${monthAndDay}`;
  const effectMinor = EFFECT_SIGNS[type] * amountMinor;
  return [
    { date, effectMinor, isOpening },
    isOpening
      ? { date, type: 'openingBalance', amountMinor: effectMinor }
      : { date, type, amountMinor },
  ];
}

function createAddAction(isOpening: boolean): LedgerAction {
  return async ({ model, database }, parameters) => {
    const customer = pickItem(listVisibleCustomers(model), parameters.index);
    if (customer) {
      const [row, input] = buildRow(model, parameters, isOpening);
      const { id } = await insertTransaction(database, {
        ...input,
        customerId: customer.id,
      });
      customer.rows.push({ ...row, id });
    }
  };
}

async function expectRejection(
  write: Promise<unknown>,
  code: LedgerErrorCode,
): Promise<void> {
  await expect(write).rejects.toMatchObject({ code });
}

export const LEDGER_ACTIONS = {
  async addCustomer({ model, services, database }) {
    const name = services.cryptography.generateUuid();
    const { id } = await insertCustomer(database, { name });
    model.customers.push({ id, isDeleted: false, rows: [] });
  },

  addRow: createAddAction(false),

  addOpeningRow: createAddAction(true),

  async editRow({ model, database }, parameters) {
    const row = pickRow(model, parameters.index)?.row;
    if (!row) {
      return;
    }
    const [changes, input] = buildRow(model, parameters, row.isOpening);
    const write = updateTransaction(database, { ...input, id: row.id });
    if (!isInOpenYear(model, row)) {
      return expectRejection(write, 'transactionReadOnly');
    }
    await write;
    Object.assign(row, changes);
  },

  async deleteRow({ model, database }, { index }) {
    const { customer, row } = pickRow(model, index) ?? {};
    if (!customer || !row) {
      return;
    }
    const write = deleteTransaction(database, row.id);
    if (!isInOpenYear(model, row)) {
      return expectRejection(write, 'transactionReadOnly');
    }
    await write;
    customer.rows = customer.rows.filter(otherRow => otherRow !== row);
  },

  async closeYear({ model, database }) {
    const balances = listVisibleCustomers(model)
      .map(customer => calculateBalance(customer, `${model.openYear}-12-31`))
      .filter(balance => balance !== 0);
    expect(await closeFiscalYear(database, model.openYear)).toMatchObject({
      customerCount: balances.length,
      netTotalMinor: sumValues(balances),
    });
    model.openYear += 1;
  },

  async reopenYear({ model, database }) {
    const write = reopenFiscalYear(database, model.openYear - 1);
    const hasLaterRows = model.customers.some(({ rows }) =>
      rows.some(row => row.date > `${model.openYear}-12-31`),
    );
    if (hasLaterRows || model.openYear === model.firstYear) {
      return expectRejection(write, 'yearNotReopenable');
    }
    await write;
    model.openYear -= 1;
  },

  async removeCustomer({ model, database }, { index }) {
    const customer = pickItem(listVisibleCustomers(model), index);
    if (customer) {
      await deleteCustomer(database, customer.id);
      customer.isDeleted = true;
      if (customer.rows.every(row => isInOpenYear(model, row))) {
        model.customers = model.customers.filter(other => other !== customer);
      }
    }
  },

  async restoreDeletedCustomer({ model, database }, { index }) {
    const customer = pickItem(
      model.customers.filter(({ isDeleted }) => isDeleted),
      index,
    );
    if (customer) {
      await restoreCustomer(database, customer.id);
      customer.isDeleted = false;
    }
  },

  async backUpAndRestore(pair) {
    const bytes = await exportBackupBytes(pair.services, pair.database);
    pair.database = await restoreBytes(pair.services, bytes, pair.database);
  },
} satisfies Record<string, LedgerAction>;
