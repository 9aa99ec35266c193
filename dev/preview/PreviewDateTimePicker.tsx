import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/adapters/DateTimePicker';
import { RADIUS, SPACE, TYPOGRAPHY } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

export function PreviewDateTimePicker({
  mode,
  value,
  isDark,
  onChange,
}: DateTimePickerProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={`Choose ${mode}`}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: SPACE.lg,
        border: 0,
        borderRadius: RADIUS.input,
        fontFamily: TYPOGRAPHY.amount.fontFamily,
        fontSize: TYPOGRAPHY.amount.fontSize,
        color: palette.text,
        background: palette.background,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
