import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ErrorText } from '@/components/ErrorText';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useIsDark } from '@/context/preferences';
import { useRuntime } from '@/context/runtime';
import { useFormatters } from '@/hooks/useFormatters';

import { useVisitTime } from '../hooks/useVisitTime';
import { PartySizeChip } from './PartySizeChip';

const text = strings.visit;

export function VisitTimeRow(): ReactElement {
  const { DateTimePicker, locale } = useRuntime();
  const isDark = useIsDark();
  const { formatRelativeDay, formatClockTime } = useFormatters();
  const { localTime, setLocalTime, error } = useVisitTime();
  const [mode, setMode] = useState<'date' | 'time'>('date');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [date = '', time = ''] = localTime.split('T');
  const labels = { date: formatRelativeDay(localTime), time: formatClockTime(localTime) };
  // Android shows its own dialog, which closes with the choice. iOS needs a sheet around the picker.
  const isSystemDialog = Platform.OS === 'android';

  function openPicker(newMode: 'date' | 'time'): void {
    Keyboard.dismiss();
    setMode(newMode);
    setIsPickerOpen(true);
  }
  const closePicker = (): void => setIsPickerOpen(false);

  const picker = (
    <DateTimePicker
      mode={mode}
      value={mode === 'date' ? date : time}
      isDark={isDark}
      uses24HourClock={locale.uses24HourClock}
      onDismiss={closePicker}
      onChange={(value) => {
        if (isSystemDialog) closePicker();
        setLocalTime(mode === 'date' ? `${value}T${time}` : `${date}T${value}`);
      }}
    />
  );

  return (
    <Stack>
      <Stack isRow isWrapping gap="sm">
        <Chip
          icon="event"
          label={labels.date}
          tone={error ? 'negative' : undefined}
          accessibilityLabel={strings.common.formatLabelledValue(text.date, labels.date)}
          onPress={() => openPicker('date')}
        />
        <Chip
          icon="schedule"
          label={labels.time}
          accessibilityLabel={strings.common.formatLabelledValue(text.time, labels.time)}
          onPress={() => openPicker('time')}
        />
        <PartySizeChip />
      </Stack>
      <ErrorText message={error} />
      {isSystemDialog ? (
        isPickerOpen && picker
      ) : (
        <BottomSheet
          title={text[mode]}
          isVisible={isPickerOpen}
          onClose={closePicker}
          footer={<Button label={strings.common.done} onPress={closePicker} />}
        >
          {picker}
        </BottomSheet>
      )}
    </Stack>
  );
}
