import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';

interface FilterBarProps {
  cuisines: string[];
  selectedCuisine: string | null;
  isMapVisible: boolean;
  onSelectCuisine(cuisine: string | null): void;
  onToggleMap(): void;
}

/** The cuisine chips, and the button that gives the map's space to the list. */
export function FilterBar({
  cuisines,
  selectedCuisine,
  isMapVisible,
  onSelectCuisine,
  onToggleMap,
}: FilterBarProps): ReactElement {
  const { MapView } = useRuntime();
  const { anyCuisine, hideMap, showMap } = strings.explore;
  const options = cuisines.length > 0 ? [null, ...cuisines] : [];
  return (
    <Stack isRow style={styles.bar}>
      <View style={styles.chips}>
        <ChipRow>
          {options.map((cuisine) => (
            <Chip
              key={cuisine ?? ''}
              label={cuisine ?? anyCuisine}
              isSelected={cuisine === selectedCuisine}
              onPress={() => onSelectCuisine(cuisine)}
            />
          ))}
        </ChipRow>
      </View>
      {MapView && (
        <View style={styles.toggle}>
          <IconButton
            variant="tinted"
            icon={isMapVisible ? 'expand-less' : 'map'}
            label={isMapVisible ? hideMap : showMap}
            onPress={onToggleMap}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  chips: { flex: 1, paddingHorizontal: SPACE.lg },
  toggle: { paddingLeft: SPACE.sm, paddingRight: SPACE.lg },
});
