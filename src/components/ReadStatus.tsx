import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

interface ReadStatusProps {
  query: { isError: boolean; refetch(): unknown };
}

/** Most reads finish within the delay, and then no spinner flashes. */
const SPINNER_ENTRANCE = FadeIn.delay(250);

/** Takes the place of data that has not loaded: a spinner, or an error with Retry. */
export function ReadStatus({ query }: ReadStatusProps): ReactElement {
  const palette = usePalette();
  const { errors, loading, retry } = strings.common;
  if (!query.isError) {
    return (
      <Animated.View entering={SPINNER_ENTRANCE} style={styles.spinner}>
        <ActivityIndicator aria-label={loading} color={palette.link} />
      </Animated.View>
    );
  }
  return (
    <StatusMessage
      icon="error-outline"
      tone="negative"
      title={errors.readTitle}
      message={errors.readMessage}
    >
      <Button label={retry} onPress={() => query.refetch()} />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xxl },
});
