import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { strings } from '@/constants/translations/en';
import { parseTipPercent } from '@/utils/money';

interface DefaultTipSheetProps {
  isVisible: boolean;
  tipPercent: number;
  onSave(tipPercent: number): void;
  onClose(): void;
}

export function DefaultTipSheet({
  isVisible,
  tipPercent,
  onSave,
  onClose,
}: DefaultTipSheetProps): ReactElement {
  const [editedText, setEditedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const percentText = editedText ?? String(tipPercent);
  const text = strings.preferences;

  function setPercentText(newText: string | null): void {
    setEditedText(newText);
    setError(undefined);
  }

  function closeSheet(): void {
    setPercentText(null);
    onClose();
  }

  function submitPercent(): void {
    const newPercent = parseTipPercent(percentText);
    if (newPercent === null) return setError(strings.validation.tipPercent);
    onSave(newPercent);
    closeSheet();
  }

  return (
    <BottomSheet
      title={text.tipTitle}
      isVisible={isVisible}
      onClose={closeSheet}
      footer={<Button label={strings.common.save} onPress={submitPercent} />}
    >
      <AppText color="mutedText">{text.tipHelp}</AppText>
      <TextField
        isAmount
        selectTextOnFocus
        label={text.tipLabel}
        inputMode="decimal"
        value={percentText}
        error={error}
        onChangeText={setPercentText}
        onSubmitEditing={submitPercent}
      />
    </BottomSheet>
  );
}
