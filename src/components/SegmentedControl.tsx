import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/palette';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** iOS has no trait for one tab: VoiceOver announces the children of a `tabbar` as tabs. */
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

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
      accessibilityRole={role === 'tab' ? TAB_LIST_ROLE : 'radiogroup'}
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
            {/* Android would flatten an unselected thumb, and recreate it without its radius. */}
            <View
              collapsable={false}
              style={[styles.thumb, isSelected && { backgroundColor: palette[colors.thumb] }]}
            >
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
