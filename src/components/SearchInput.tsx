import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACE, TYPOGRAPHY } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchInputProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  isInHeader?: boolean;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

const MAX_SEARCH_LENGTH = 200;

export function SearchInput({
  label,
  value,
  isInHeader,
  autoFocus,
  onChangeText,
}: SearchInputProps): ReactElement {
  const palette = usePalette();
  const hintColor = isInHeader ? 'onHeaderMuted' : 'mutedText';
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: isInHeader ? palette.headerControl : palette.neutralTint },
      ]}
    >
      <Icon name="search" color={hintColor} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette[hintColor]}
        selectionColor={isInHeader ? palette.gold : undefined}
        value={value}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}

        style={[styles.input, { color: isInHeader ? palette.onHeader : palette.text }]}
      />
      {value !== '' && (
        <Touchable
          label={strings.common.clearSearch}
          onPress={() => onChangeText('')}
          style={styles.clear}
        >
          <Icon name="cancel" size={18} color={hintColor} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
