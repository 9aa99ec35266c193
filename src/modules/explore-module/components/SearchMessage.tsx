import type { ReactElement } from 'react';

import { ReadStatus } from '@/components/ReadStatus';
import { strings } from '@/constants/translations/en';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { NearbyRows } from '../hooks/useNearbyRows';
import { formatDistanceLabel } from '../utils/distance-label';
import { RADII_M } from '../utils/search-area';
import { ExploreMessage, type MessageAction } from './ExploreMessage';
import { ProgressMessage } from './ProgressMessage';

interface SearchMessageProps {
  nearby: NearbyRows;
  radiusM: number;
  cuisine: string | null;
  onChangeRadius(radiusM: number): void;
  onClearCuisine(): void;
}

/** Covers the loading, failed and empty states of the list. */
export function SearchMessage({
  nearby: { rows, search, savedPlacesQuery },
  radiusM,
  cuisine,
  onChangeRadius,
  onClearCuisine,
}: SearchMessageProps): ReactElement | null {
  const text = strings.explore.search;
  const hasRows = rows.length > 0;
  const isCompact = useIsShortWindow() || hasRows;

  if (savedPlacesQuery.isError) return <ReadStatus query={savedPlacesQuery} />;
  if (search.status === 'loading')
    return <ProgressMessage message={text.loading} isCompact={isCompact} />;
  if (search.status === 'failed') {
    return (
      <ExploreMessage
        icon="error-outline"
        tone="negative"
        title={text.failedTitle}
        message={text.failedMessage}
        isCompact={isCompact}
        actions={[{ label: strings.common.retry, onPress: search.retrySearch }]}
      />
    );
  }

  const isSavedOnly = search.status === 'disabled';
  if (isSavedOnly ? hasRows : rows.some((row) => row.result)) return null;
  if (!hasRows && (savedPlacesQuery.isPending || savedPlacesQuery.isPlaceholderData))
    return <ReadStatus query={savedPlacesQuery} />;

  const actions: MessageAction[] = [];
  const widerRadiusM = RADII_M.find((optionM) => optionM > radiusM);
  if (widerRadiusM) {
    const label = text.formatWiden(formatDistanceLabel(widerRadiusM));
    actions.push({ label, onPress: () => onChangeRadius(widerRadiusM) });
  }
  if (cuisine !== null) actions.push({ label: text.clearCuisine, onPress: onClearCuisine });

  const radius = formatDistanceLabel(radiusM);
  const searchTitle = hasRows ? text.formatNoOthersTitle(radius) : text.formatEmptyTitle(radius);
  return (
    <ExploreMessage
      icon="travel-explore"
      title={isSavedOnly ? text.formatNoSavedTitle(radius) : searchTitle}
      message={isSavedOnly ? text.noSavedMessage : text.emptyMessage}
      isCompact={isCompact}
      actions={actions}
    />
  );
}
