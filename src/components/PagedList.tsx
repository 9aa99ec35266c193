import type { ReactElement } from 'react';

import type { PagedRows } from '@/hooks/useDiaryQuery';

import { ReadStatus } from './ReadStatus';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface PagedListProps<Row> extends Omit<VirtualListProps<Row>, 'data'> {
  query: PagedRows<Row>;
  emptyContent: ReactElement | null;
}

/** Shows the rows of `query`, loads more near the end, and covers its loading and error states. */
export function PagedList<Row>({
  query,
  emptyContent,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const hasStatus = query.isError || query.rows === undefined;
  return (
    <VirtualList
      {...listProps}
      data={query.rows ?? []}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={2}
      ListEmptyComponent={hasStatus ? null : emptyContent}
      ListFooterComponent={hasStatus ? <ReadStatus query={query} /> : null}
    />
  );
}
