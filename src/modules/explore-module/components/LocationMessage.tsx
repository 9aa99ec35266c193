import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { strings } from '@/constants/translations/en';
import { useLinks } from '@/hooks/useLinks';

import type { LocationProblem, LocationStatus } from '../services/origin-store';
import { ExploreMessage } from './ExploreMessage';
import { ProgressMessage } from './ProgressMessage';

interface LocationMessageProps {
  status: LocationStatus;
  isCompact: boolean;
  onLocate(): void;
}

const PROBLEM_ICONS: Record<LocationProblem, IconName> = {
  undetermined: 'near-me',
  denied: 'location-disabled',
  blocked: 'location-disabled',
  servicesOff: 'location-off',
  timeout: 'gps-not-fixed',
};

/** Says why there is no position, and offers the action that can get one. */
export function LocationMessage({
  status,
  isCompact,
  onLocate,
}: LocationMessageProps): ReactElement | null {
  const { openSystemSettings } = useLinks();
  const { location } = strings.explore;
  if (status === 'idle') return null;
  if (status === 'locating')
    return <ProgressMessage message={location.locating} isCompact={isCompact} />;

  const actionLabels: Record<LocationProblem, string> = {
    undetermined: location.use,
    denied: location.use,
    blocked: strings.common.openSettings,
    servicesOff: strings.common.retry,
    timeout: strings.common.retry,
  };
  return (
    <ExploreMessage
      {...location[status]}
      icon={PROBLEM_ICONS[status]}
      tone={status === 'undetermined' ? 'link' : 'idea'}
      isCompact={isCompact}
      actions={[
        {
          label: actionLabels[status],
          onPress: status === 'blocked' ? openSystemSettings : onLocate,
        },
      ]}
    />
  );
}
