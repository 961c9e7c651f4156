import {
  closeFiscalYear,
  getYearEndPreview,
  reopenFiscalYear,
} from '../../database/yearEnd';
import { defineRead, defineWrite, ledgerApi } from './ledgerApi';

export const {
  useGetYearEndPreviewQuery,
  useCloseFiscalYearMutation,
  useReopenFiscalYearMutation,
} = ledgerApi.injectEndpoints({
  endpoints: build => ({
    getYearEndPreview: build.query(defineRead(getYearEndPreview)),
    closeFiscalYear: build.mutation(defineWrite(closeFiscalYear)),
    reopenFiscalYear: build.mutation(defineWrite(reopenFiscalYear)),
  }),
});
