import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { ErrorText } from '@/components/ErrorText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useSettings } from '@/context/preferences';

import { useVisitField } from '../hooks/useVisitField';
import { listTipPresets } from '../utils/bill-form';

const text = strings.visit.bill;
const TIP_MODE_OPTIONS = (['amount', 'percent'] as const).map((value) => ({
  value,
  label: text.tipModes[value],
}));

/** A second tap on the selected chip leaves the tip blank, which differs from no tip. */
export function TipInput(): ReactElement {
  const { defaultTipPercent } = useSettings();
  const [tipMode, setTipMode] = useVisitField('tipMode');
  const [tipText, setTipText, error] = useVisitField('tipText');
  const isTyped = tipMode !== 'preset';

  function setTip(newMode: typeof tipMode, newText: string): void {
    setTipMode(newMode);
    setTipText(newText);
  }

  return (
    <Stack gap="sm">
      <Stack isRow isWrapping style={styles.chips}>
        {listTipPresets(defaultTipPercent).map((percent) => {
          const isSelected = !isTyped && tipText === String(percent);
          const label = percent === 0 ? text.noTip : strings.common.formatPercentage(percent);
          return (
            <Chip
              key={percent}
              label={label}
              accessibilityLabel={percent === 0 ? label : text.formatTipOption(label)}
              isSelected={isSelected}
              onPress={() => setTip('preset', isSelected ? '' : String(percent))}
            />
          );
        })}
        <Chip
          label={text.otherTip}
          accessibilityLabel={text.otherTipLabel}
          isSelected={isTyped}
          onPress={() => setTip(isTyped ? 'preset' : 'amount', '')}
        />
      </Stack>
      {isTyped ? (
        <>
          <SegmentedControl
            role="radio"
            label={text.tipAs}
            options={TIP_MODE_OPTIONS}
            value={tipMode}
            onChange={(mode) => setTip(mode, tipText)}
          />
          <TextField
            label={text.tipLabels[tipMode]}
            inputMode="decimal"
            value={tipText}
            error={error}
            onChangeText={setTipText}
          />
        </>
      ) : (
        <ErrorText message={error} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACE.xs },
});
