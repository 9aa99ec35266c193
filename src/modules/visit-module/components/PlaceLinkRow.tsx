import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { GroupHeading } from '@/components/GroupHeading';
import type { IconName } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';

interface PlaceLinkRowProps {
  title: string;
  icon?: IconName;
  placeId: string;
}

/** A heading with a link to the place, which returns to Place Detail if that is already open. */
export function PlaceLinkRow({ title, icon, placeId }: PlaceLinkRowProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Stack isRow isSpread isWrapping style={{ marginVertical: -SPACE.sm }}>
      <GroupHeading icon={icon} title={title} />
      <Button
        isCompact
        variant="text"
        label={strings.visit.detail.viewPlace}
        onPress={() => navigation.navigate('PlaceDetail', { placeId }, { pop: true, merge: true })}
      />
    </Stack>
  );
}
