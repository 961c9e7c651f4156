import {
  importCustomers,
  listCustomerNames,
} from '../../database/customerImport';
import { defineRead, defineWrite, ledgerApi } from './ledgerApi';

export const { useLazyListCustomerNamesQuery, useImportCustomersMutation } =
  ledgerApi.injectEndpoints({
    endpoints: build => ({
      listCustomerNames: build.query(defineRead(listCustomerNames)),
      importCustomers: build.mutation(defineWrite(importCustomers)),
    }),
  });
