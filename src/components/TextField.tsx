import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SPACE, TYPOGRAPHY } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  label: string;
  error?: string;
  /** Uses the large type of amounts. */
  isAmount?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
  onBlur?: () => void;
}

/** A labelled input for use on a card, sheet or dialog, with its error below it. */
export function TextField({
  label,
  error,
  isAmount,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState<number>(TYPOGRAPHY.caption.lineHeight);
  const { fontFamily, fontSize } = isAmount ? TYPOGRAPHY.amount : TYPOGRAPHY.body;
  const validBorderColor = isFocused ? palette.link : palette.background;

  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.background,
            borderColor: error ? palette.negative : validBorderColor,
          },
        ]}
      >
        <AppText
          aria-hidden
          variant="caption"
          color="mutedText"
          onLayout={({ nativeEvent }) => setLabelHeight(nativeEvent.layout.height)}
          style={styles.label}
        >
          {label}
        </AppText>
        {/* The input extends under the label, so that a tap anywhere in the box focuses it. */}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.mutedText}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: palette.text, paddingTop: labelHeight + SPACE.sm },
          ]}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: { borderRadius: RADIUS.input, borderWidth: 2 },
  label: { position: 'absolute', top: 6, left: SPACE.md, right: SPACE.md, pointerEvents: 'none' },
  input: { minHeight: 52, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
