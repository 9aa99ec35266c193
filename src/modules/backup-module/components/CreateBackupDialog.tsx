import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Notice } from '@/components/Notice';
import { strings } from '@/constants/translations/en';

import type { BackupCreation, ReadyBackup } from '../hooks/useBackupCreation';
import { CountsNotice } from './CountsNotice';
import { TaskDialogView, type DialogContent } from './TaskDialogView';

const text = strings.backup;

export function CreateBackupDialog({
  dialog,
  startBackup,
  shareBackup,
  saveBackup,
  discardBackup,
}: BackupCreation): ReactElement {
  function describeFailure(message: string): DialogContent {
    const onClose = (): void => dialog.closeDialog();
    return {
      title: text.createFailed,
      message,
      onClose,
      actions: (
        <>
          <Button label={strings.common.retry} onPress={startBackup} />
          <Button variant="text" label={strings.common.close} onPress={onClose} />
        </>
      ),
    };
  }

  // There is no onClose: a stray tap must not discard a backup that took minutes to write.
  function describeResult({ backup, hasSaveFailed }: ReadyBackup): DialogContent {
    return {
      title: text.ready.title,
      message: text.ready.message,
      details: (
        <>
          <CountsNotice counts={backup.manifest.counts} detail={text.formatSize(backup.size)} />
          {backup.missingPhotoCount > 0 && (
            <Notice
              icon="image-not-supported"
              tone="idea"
              title={text.ready.formatMissingPhotos(backup.missingPhotoCount)}
              message={text.ready.missingPhotosMessage}
            />
          )}
          <ErrorText message={hasSaveFailed ? text.saveFailed : null} />
        </>
      ),
      actions: (
        <>
          <Button
            icon={saveBackup ? 'share' : 'ios-share'}
            label={saveBackup ? text.ready.shareOnly : text.ready.share}
            onPress={() => shareBackup(backup)}
          />
          {saveBackup && (
            <Button
              variant="secondary"
              icon="folder"
              label={text.ready.saveToDirectory}
              onPress={() => saveBackup(backup)}
            />
          )}
          <Button variant="text" label={text.ready.discard} onPress={() => discardBackup(backup)} />
        </>
      ),
    };
  }

  return (
    <TaskDialogView
      dialog={dialog}
      describeFailure={describeFailure}
      describeResult={describeResult}
    />
  );
}
