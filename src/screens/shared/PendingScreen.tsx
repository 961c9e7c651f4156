import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { PendingContent, type PendingQuery } from './PendingContent';

/** The placeholder of a stack screen whose query is loading or has failed. */
export function PendingScreen({
  title = '',
  query,
}: {
  title?: string;
  query: PendingQuery;
}): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <PendingContent query={query} />
    </ScrollScreen>
  );
}
