import {
  deleteCustomer,
  getCustomerDeletionPreview,
  listDeletedCustomers,
  restoreCustomer,
} from '../../database/customerDeletion';
import {
  getBalanceAtDate,
  getCustomer,
  insertCustomer,
  listCustomers,
  updateCustomer,
} from '../../database/customers';
import {
  getUnpaidSinceDate,
  listUnpaidSinceDates,
} from '../../database/unpaidSince';
import { defineRead, defineWrite, ledgerApi } from './ledgerApi';

export const {
  useListCustomersQuery,
  useGetCustomerQuery,
  useGetBalanceAtDateQuery,
  useGetUnpaidSinceDateQuery,
  useListUnpaidSinceDatesQuery,
  useGetCustomerDeletionPreviewQuery,
  useListDeletedCustomersQuery,
  useInsertCustomerMutation,
  useUpdateCustomerMutation,
  useDeleteCustomerMutation,
  useRestoreCustomerMutation,
} = ledgerApi.injectEndpoints({
  endpoints: build => ({
    listCustomers: build.query(defineRead(listCustomers)),
    getCustomer: build.query(defineRead(getCustomer)),
    getBalanceAtDate: build.query(defineRead(getBalanceAtDate)),
    getUnpaidSinceDate: build.query(defineRead(getUnpaidSinceDate)),
    listUnpaidSinceDates: build.query(defineRead(listUnpaidSinceDates)),
    getCustomerDeletionPreview: build.query(
      defineRead(getCustomerDeletionPreview),
    ),
    listDeletedCustomers: build.query(defineRead(listDeletedCustomers)),
    insertCustomer: build.mutation(defineWrite(insertCustomer)),
    updateCustomer: build.mutation(defineWrite(updateCustomer)),
    deleteCustomer: build.mutation(defineWrite(deleteCustomer)),
    restoreCustomer: build.mutation(defineWrite(restoreCustomer)),
  }),
});
