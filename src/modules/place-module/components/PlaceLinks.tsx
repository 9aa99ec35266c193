import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { AppText } from '@/components/AppText';
import { strings } from '@/constants/translations/en';
import { useIsNarrow } from '@/hooks/useLayoutMetrics';
import { useLinks } from '@/hooks/useLinks';
import type { Place } from '@/types/records';
import { createPhoneUrl } from '@/utils/urls';

interface PlaceLinksProps {
  place: Place;
}

export function PlaceLinks({ place }: PlaceLinksProps): ReactElement {
  const { openUrl, openDirections } = useLinks();
  const isNarrow = useIsNarrow();
  const { website, phone, address } = place;
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.button } as const;
  return (
    <Stack gap="sm">
      <Stack isRow isWrapping gap="sm">
        <Button
          {...buttonProps}
          icon={isNarrow ? undefined : 'directions'}
          label={strings.common.directions}
          onPress={() => openDirections(place)}
        />
        {website !== null && (
          <Button
            {...buttonProps}
            icon={isNarrow ? undefined : 'language'}
            label={strings.common.website}
            onPress={() => openUrl(website)}
          />
        )}
        {phone !== null && (
          <Button
            {...buttonProps}
            icon={isNarrow ? undefined : 'call'}
            label={strings.place.detail.call}
            onPress={() => openUrl(createPhoneUrl(phone))}
          />
        )}
      </Stack>
      {address !== null && (
        <AppText selectable variant="secondary" color="mutedText" isCentered>
          {address}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
