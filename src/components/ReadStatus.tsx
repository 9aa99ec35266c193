import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

interface ReadStatusProps {
  query: { isError: boolean; refetch(): unknown };
}

/** Takes the place of data that has not loaded: a spinner, or an error with Retry. */
export function ReadStatus({ query }: ReadStatusProps): ReactElement {
  const palette = usePalette();
  const { errors, loading, retry } = strings.common;
  if (!query.isError)
    return <ActivityIndicator aria-label={loading} color={palette.link} style={styles.spinner} />;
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
  spinner: { flexGrow: 1, padding: SPACE.xxl },
});
