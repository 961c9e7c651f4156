import type { ReactNode } from 'react';
import { LoadFailure } from '../../components/LoadFailure';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../components/Skeleton';

export interface PendingQuery {
  isError: boolean;
  refetch(): unknown;
}

/** The placeholder of content whose query is loading or has failed. */
export function PendingContent({ query }: { query: PendingQuery }): ReactNode {
  if (query.isError) {
    return <LoadFailure onRetry={query.refetch} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock height={150} />
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}
