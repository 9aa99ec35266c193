import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/palette';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  body: { track: 'neutralTint', text: 'mutedText', thumb: 'selectedSegment', thumbText: 'text' },
  header: { track: 'headerControl', text: 'onHeader', thumb: 'gold', thumbText: 'navy' },
} satisfies Record<string, Record<string, ColorName>>;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  variant?: keyof typeof VARIANTS;
  /** `tab` switches a view and `radio` sets a value. */
  role?: 'tab' | 'radio';
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  variant = 'body',
  role = 'tab',
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const colors = VARIANTS[variant];
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: palette[colors.track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: palette[colors.thumb] }]}>
              <AppText
                variant="label"
                color={isSelected ? colors.thumbText : colors.text}
                isCentered
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.input },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.input - 3,
  },
});
