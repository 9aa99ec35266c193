import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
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

  /** Without `isMergeConfirmed`, a name that another dish has only shows the question. */
  async function submitName(isMergeConfirmed = false): Promise<void> {
    const parsedName = nameSchema.safeParse(name);
    if (!parsedName.success) return setError(parsedName.error.issues[0]?.message);
    const rename = { placeId, nameKey: dish.nameKey, newName: parsedName.data };

    await runWrite(
      async (runtime) => {
        const otherDish = isMergeConfirmed ? null : await findMergeTarget(runtime, rename);
        if (otherDish) setMergeTarget(otherDish);
        else onRenamed(await renameDish(runtime, rename));
      },
      undefined,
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
          label={strings.common.save}
          isDisabled={mergeTarget !== null}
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
        >
          <Chip label={text.merge} onPress={() => submitName(true)} />
        </Notice>
      )}
    </BottomSheet>
  );
}
