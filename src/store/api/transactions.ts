import {
  getStatementPage,
  listStatementYears,
} from '../../database/statements';
import {
  deleteTransaction,
  insertTransaction,
  updateTransaction,
} from '../../database/transactions';
import type {
  StatementCursor,
  StatementPage,
  StatementQuery,
} from '../../domain/types';
import { defineRead, defineWrite, ledgerApi } from './ledgerApi';

interface StatementPageArgument {
  queryArg: StatementQuery;
  pageParam: StatementCursor | null;
}

export const {
  useGetStatementPagesInfiniteQuery,
  useListStatementYearsQuery,
  useInsertTransactionMutation,
  useUpdateTransactionMutation,
  useDeleteTransactionMutation,
} = ledgerApi.injectEndpoints({
  endpoints: build => ({
    getStatementPages: build.infiniteQuery<
      StatementPage,
      StatementQuery,
      StatementCursor | null
    >({
      ...defineRead(
        (database, { queryArg, pageParam }: StatementPageArgument) =>
          getStatementPage(database, { ...queryArg, cursor: pageParam }),
      ),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
    }),
    listStatementYears: build.query(defineRead(listStatementYears)),
    insertTransaction: build.mutation(defineWrite(insertTransaction)),
    updateTransaction: build.mutation(defineWrite(updateTransaction)),
    deleteTransaction: build.mutation(defineWrite(deleteTransaction)),
  }),
});
