import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';

import { useResetOtherTabs } from '../hooks/useResetOtherTabs';
import { eraseAllData } from '../services/erase-service';

export function DeleteAllDataRow(): ReactElement {
  const { showToast } = useFeedback();
  const { isWriting, runWrite } = useDiaryWrite();
  const resetOtherTabs = useResetOtherTabs();
  const [isVisible, setIsVisible] = useState(false);
  const [typedText, setTypedText] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const text = strings.backup.erase;

  function openDialog(): void {
    setTypedText('');
    setHasFailed(false);
    setIsVisible(true);
  }

  function closeDialog(): void {
    if (!isWriting) setIsVisible(false);
  }

  function eraseData(): Promise<void> {
    return runWrite(
      (runtime) => eraseAllData(runtime, runtime.locale.regionCurrency),
      () => {
        setIsVisible(false);
        resetOtherTabs();
        showToast(text.done);
      },
      () => setHasFailed(true),
    );
  }

  return (
    <>
      <ActionRow isDestructive icon="delete-forever" title={text.row} onPress={openDialog} />
      <Dialog title={text.title} message={text.message} isVisible={isVisible} onClose={closeDialog}>
        <TextField
          label={text.inputLabel}
          autoCapitalize="characters"
          autoCorrect={false}
          editable={!isWriting}
          value={typedText}
          error={hasFailed ? text.failed : undefined}
          style={styles.field}
          onChangeText={setTypedText}
        />
        <Button
          variant="destructive"
          label={text.action}
          isBusy={isWriting}
          isDisabled={typedText.trim() !== text.keyword}
          onPress={eraseData}
        />
        <Button
          variant="text"
          label={strings.common.cancel}
          isDisabled={isWriting}
          onPress={closeDialog}
        />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: SPACE.md },
});
