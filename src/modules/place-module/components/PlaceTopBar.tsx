import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { NavyGradient } from '@/components/NavyGradient';
import { Stack } from '@/components/Stack';
import { BAR_MAX_FONT_SCALE, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import type { PlaceDetail } from '../services/place-detail-service';
import { deletePlace } from '../services/place-service';

interface PlaceTopBarProps {
  place: PlaceDetail;
  /** Gives the bar a background and the place's name, once the hero has scrolled under it. */
  isOpaque: boolean;
}

const text = strings.place.detail;

export function PlaceTopBar({ place, isOpaque }: PlaceTopBarProps): ReactElement {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { showDialog, showToast } = useFeedback();
  const { runWrite } = useDiaryWrite();
  const variant = place.coverFileName && !isOpaque ? 'overPhoto' : 'header';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      title: text.formatDeleteTitle(place.name),
      message: text.formatDeleteMessage(place.visitCount, place.photoCount),
      actions: [{ value: true, label: strings.common.delete, isDestructive: true }],
    });
    if (!isConfirmed) return;
    await runWrite(
      (runtime) => deletePlace(runtime, place.id),
      () => {
        navigation.popToTop();
        showToast(text.deleted);
      },
    );
  }

  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACE.sm }]}>
      {isOpaque && <NavyGradient style={StyleSheet.absoluteFill} />}
      <IconButton
        variant={variant}
        icon="arrow-back"
        label={strings.common.back}
        onPress={navigation.goBack}
      />
      <Stack isFilling>
        {isOpaque && (
          <AppText
            variant="title"
            color="gold"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {place.name}
          </AppText>
        )}
      </Stack>
      <IconButton
        variant={variant}
        icon="edit"
        label={text.edit}
        onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
      />
      <IconButton
        variant={variant}
        icon="delete-outline"
        label={text.delete}
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});
