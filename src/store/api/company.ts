import {
  getCompany,
  getLedgerSummary,
  updateCompany,
} from '../../database/company';
import { defineRead, defineWrite, ledgerApi } from './ledgerApi';

export const {
  useGetCompanyQuery,
  useGetLedgerSummaryQuery,
  useUpdateCompanyMutation,
} = ledgerApi.injectEndpoints({
  endpoints: build => ({
    getCompany: build.query(defineRead(getCompany)),
    getLedgerSummary: build.query(defineRead(getLedgerSummary)),
    updateCompany: build.mutation(defineWrite(updateCompany)),
  }),
});
