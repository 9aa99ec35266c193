import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { usePalette } from '@/context/preferences';

interface YearButtonProps {
  year: number;
  years: number[];
  onChange(year: number): void;
}

const text = strings.journal.insights;

/** The year selector in the header. */
export function YearButton({ year, years, onChange }: YearButtonProps): ReactElement {
  const palette = usePalette();
  const { showMenu } = useFeedback();

  async function chooseYear(): Promise<void> {
    const options = years.map((value) => ({ value, label: String(value) }));
    const chosenYear = await showMenu({ title: text.year, options, selectedValue: year });
    if (chosenYear !== null) onChange(chosenYear);
  }

  return (
    <Touchable
      label={text.formatYearButton(year)}
      onPress={chooseYear}
      style={[styles.button, { backgroundColor: palette.headerControl, borderColor: palette.gold }]}
    >
      <AppText variant="bodyStrong" color="gold" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {year}
      </AppText>
      <Icon name="arrow-drop-down" color="gold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
