import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { strings } from '@/constants/translations/en';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { nameSchema } from '@/types/field-schemas';

import { findMergeTarget, renameDish } from '../services/dish-service';
import type { Dish } from '../utils/dish';

interface RenameDishSheetProps {
  isVisible: boolean;
  placeId: string;
  dish: Dish;
  onRenamed(nameKey: string): void;
  onClose(): void;
}

const text = strings.menu.history;

export function RenameDishSheet({
  isVisible,
  placeId,
  dish,
  onRenamed,
  onClose,
}: RenameDishSheetProps): ReactElement {
  const { runWrite, isWriting } = useDiaryWrite();
  const [name, setName] = useState(dish.name);
  const [error, setError] = useState<string>();
  const [mergeTarget, setMergeTarget] = useState<Dish | null>(null);

  function editName(newName: string): void {
    setName(newName);
    setError(undefined);
    setMergeTarget(null);
  }

  /** The first press on a name that another dish has only asks; the second one merges. */
  async function submitName(): Promise<void> {
    const parsedName = nameSchema.safeParse(name);
    if (!parsedName.success) return setError(parsedName.error.issues[0]?.message);
    const rename = { placeId, nameKey: dish.nameKey, newName: parsedName.data };

    await runWrite(
      async (runtime) =>
        (!mergeTarget && (await findMergeTarget(runtime, rename))) || renameDish(runtime, rename),
      (result) => (typeof result === 'string' ? onRenamed(result) : setMergeTarget(result)),
      setError,
    );
  }

  return (
    <BottomSheet
      title={text.renameTitle}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          label={mergeTarget ? text.merge : strings.common.save}
          isBusy={isWriting}
          onPress={submitName}
        />
      }
    >
      <AppText color="mutedText">{text.renameHelp}</AppText>
      <TextField label={text.name} value={name} error={error} onChangeText={editName} />
      {mergeTarget && (
        <Notice
          icon="merge"
          tone="idea"
          title={text.formatMergeTitle(mergeTarget.name)}
          message={text.mergeMessage}
        />
      )}
    </BottomSheet>
  );
}
