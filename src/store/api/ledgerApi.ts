import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import type { Database } from '../../database/database';
import { convertToFailure, type Failure } from '../../domain/failure';
import { getOpenDatabase, type StoreDependencies } from '../dependencies';

export const LEDGER_TAGS = ['Ledger'] as const;

export const ledgerApi = createApi({
  reducerPath: 'ledgerApi',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: LEDGER_TAGS,
  endpoints: () => ({}),
});

type DatabaseFunction<Result, Argument> = (
  database: Database,
  argument: Argument,
) => Promise<Result>;

type QueryFunction<Result, Argument> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>;

function createQueryFunction<Result, Argument>(
  databaseFunction: DatabaseFunction<Result, Argument>,
): QueryFunction<Result, Argument> {
  return async (argument, { extra }) => {
    try {
      return {
        data: await databaseFunction(
          getOpenDatabase(extra as StoreDependencies),
          argument,
        ),
      };
    } catch (error) {
      return { error: convertToFailure(error) };
    }
  };
}

/** Defines a query that every write refreshes. */
export function defineRead<Result, Argument = void>(
  databaseFunction: DatabaseFunction<Result, Argument>,
): {
  queryFn: QueryFunction<Result, NoInfer<Argument>>;
  providesTags: typeof LEDGER_TAGS;
} {
  return {
    queryFn: createQueryFunction(databaseFunction),
    providesTags: LEDGER_TAGS,
  };
}

// RTK Query rejects `{ data: undefined }`, so a write without a result yields null.
type WriteResult<Result> = Result extends void ? null : Result;

/** Defines a mutation that refreshes every subscribed query. */
export function defineWrite<Result, Argument = void>(
  databaseFunction: DatabaseFunction<Result, Argument>,
): {
  queryFn: QueryFunction<WriteResult<Result>, NoInfer<Argument>>;
  invalidatesTags: typeof LEDGER_TAGS;
} {
  return {
    queryFn: createQueryFunction(async (database, argument: Argument) => {
      const result = await databaseFunction(database, argument);
      return (result ?? null) as WriteResult<Result>;
    }),
    invalidatesTags: LEDGER_TAGS,
  };
}
