import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import type { PlaceDetail } from '../services/place-detail-service';

interface PlaceVisitButtonsProps {
  place: PlaceDetail;
  /** Null outside selection mode. */
  selectedNameKeys: string[] | null;
  onEndSelection(): void;
}

/** The footer of Place Detail: every way to start a visit. */
export function PlaceVisitButtons({
  place,
  selectedNameKeys,
  onEndSelection,
}: PlaceVisitButtonsProps): ReactElement {
  const navigation = useStackNavigation();
  const text = strings.place.detail;

  function startVisit(nameKeys?: string[]): void {
    onEndSelection();
    navigation.navigate('VisitEditor', { placeId: place.id, nameKeys });
  }

  if (selectedNameKeys) {
    return (
      <Button
        label={strings.menu.formatStartVisit(selectedNameKeys.length)}
        isDisabled={selectedNameKeys.length === 0}
        onPress={() => startVisit(selectedNameKeys)}
      />
    );
  }
  return (
    <Stack isRow isWrapping gap="sm">
      {place.repeatNameKeys.length > 0 && (
        <Button
          variant="secondary"
          label={text.repeatVisit}
          onPress={() => startVisit(place.repeatNameKeys)}
          style={styles.button}
        />
      )}
      <Button icon="add" label={text.addVisit} onPress={startVisit} style={styles.button} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
