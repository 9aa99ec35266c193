import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { getLocalDate, toLocalTime } from '@/utils/dates';

export interface DateTimePickerProps {
  /** Android has no combined mode. */
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" in date mode and "HH:mm" in time mode. */
  value: string;
  isDark: boolean;
  uses24HourClock: boolean;
  onChange(value: string): void;
  onDismiss(): void;
}

/** No zone changed its clocks on this date, so it has every time of day. */
const TIME_MODE_DATE = '2021-06-15';

/** Renders inline on iOS. On Android, mounting it opens the system dialog. */
export function DateTimePicker({
  mode,
  value,
  isDark,
  uses24HourClock,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      mode={mode}
      value={new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_MODE_DATE}T${value}:00`)}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      is24Hour={uses24HourClock}
      onValueChange={(_event, date) => {
        const localTime = toLocalTime(date);
        onChange(mode === 'date' ? getLocalDate(localTime) : localTime.slice(11));
      }}
      onDismiss={onDismiss}
      style={{ alignSelf: 'center' }}
    />
  );
}
