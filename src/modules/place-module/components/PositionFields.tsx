import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { FormTextField } from '@/components/FormTextField';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { requestPosition } from '@/hooks/position-request';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';
import { useLinks } from '@/hooks/useLinks';

import type { PlaceFormValues } from '../utils/place-form';

const text = strings.place.editor;

/** About one metre, which is finer than a fix. */
const FIX_DECIMALS = 5;

/** The decimal keypads have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function PositionFields(): ReactElement {
  const { location } = useRuntime();
  const { offerSystemSettings } = useLinks();
  const { setValue, trigger } = useFormContext<PlaceFormValues>();
  const fieldStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;
  const [isLocating, setIsLocating] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function fillCurrentPosition(): Promise<void> {
    setError(null);
    setIsLocating(true);
    const result = await requestPosition(location);
    setIsLocating(false);

    if (result.status === 'located') {
      setValue('lat', result.position.lat.toFixed(FIX_DECIMALS), { shouldDirty: true });
      setValue('lng', result.position.lng.toFixed(FIX_DECIMALS), { shouldDirty: true });
      await trigger(['lat', 'lng']);
    } else if (result.status === 'denied' || result.status === 'blocked') {
      await offerSystemSettings(text.locationDenied);
    } else {
      setError(text.locationErrors[result.status]);
    }
  }

  return (
    <>
      <View style={styles.row}>
        <FormTextField<PlaceFormValues>
          name="lat"
          dependentName="lng"
          label={text.latitude}
          keyboardType={SIGNED_KEYBOARD}
          style={fieldStyle}
        />
        <FormTextField<PlaceFormValues>
          name="lng"
          dependentName="lat"
          label={text.longitude}
          keyboardType={SIGNED_KEYBOARD}
          style={fieldStyle}
        />
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="my-location"
        label={text.useCurrentLocation}
        isBusy={isLocating}
        onPress={fillCurrentPosition}
      />
      <ErrorText message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  halfWidth: { flex: 1 },
  fullWidth: { width: '100%' },
});
