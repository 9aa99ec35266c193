import type { ReactElement } from 'react';

import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { ReadStatus } from './ReadStatus';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { StatusMessage } from './StatusMessage';

interface RecordStatusScreenProps {
  title: string;
  /** `data` is null for a record that no longer exists. */
  query: { data: unknown; isError: boolean; refetch(): unknown };
}

/** Takes the place of a pushed screen whose record is loading, unreadable or deleted. */
export function RecordStatusScreen({ title, query }: RecordStatusScreenProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ScreenFrame isScrollable header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {query.data === null ? (
        <StatusMessage icon="search-off" {...strings.common.removed} />
      ) : (
        <ReadStatus query={query} />
      )}
    </ScreenFrame>
  );
}
