import { getAnalysis } from '../../database/analysis';
import { getStatusReport } from '../../database/statusReport';
import { defineRead, ledgerApi } from './ledgerApi';

export const { useGetAnalysisQuery, useGetStatusReportQuery } =
  ledgerApi.injectEndpoints({
    endpoints: build => ({
      getAnalysis: build.query(defineRead(getAnalysis)),
      getStatusReport: build.query(defineRead(getStatusReport)),
    }),
  });
