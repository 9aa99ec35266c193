import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { strings } from '@/constants/translations/en';
import { useFormatters } from '@/hooks/useFormatters';
import { toLocalTime } from '@/utils/dates';

import type { BackupRestore } from '../hooks/useBackupRestore';
import type { RestorePlan } from '../services/restore-service';
import type { RecordCounts } from '../utils/backup-format';
import { CountsComparison } from './CountsComparison';
import { CountsNotice } from './CountsNotice';
import { TaskDialogView, type DialogContent } from './TaskDialogView';

const text = strings.backup;

export function RestoreBackupDialog({
  dialog,
  chooseBackup,
  confirmRestore,
  declineRestore,
}: BackupRestore): ReactElement {
  const { formatShortDay, formatClockTime } = useFormatters();
  const closeDialog = (): void => dialog.closeDialog();

  function describeFailure(message: string): DialogContent {
    return {
      title: text.restoreFailed,
      message,
      onClose: closeDialog,
      details: <Notice icon="verified-user" title={text.unchanged} />,
      actions: (
        <>
          <Button label={text.chooseAnother} onPress={() => dialog.closeDialog(chooseBackup)} />
          <Button variant="text" label={strings.common.close} onPress={closeDialog} />
        </>
      ),
    };
  }

  function describePlan(plan: RestorePlan): DialogContent {
    const { counts, createdAt } = plan.backup.manifest;
    const localTime = toLocalTime(createdAt);
    const onClose = (): void => declineRestore(plan);
    return {
      title: text.confirm.title,
      message: text.confirm.formatMessage(formatShortDay(localTime), formatClockTime(localTime)),
      onClose,
      details: (
        <>
          <CountsComparison currentCounts={plan.currentCounts} backupCounts={counts} />
          {plan.newerVisitCount > 0 && (
            <Notice
              icon="warning-amber"
              tone="idea"
              title={text.confirm.formatNewerVisits(plan.newerVisitCount)}
              message={text.confirm.newerVisitsMessage}
            />
          )}
        </>
      ),
      actions: (
        <>
          <Button
            variant={plan.currentCounts.places > 0 ? 'destructive' : 'primary'}
            label={text.confirm.action}
            onPress={() => confirmRestore(plan)}
          />
          <Button variant="text" label={strings.common.cancel} onPress={onClose} />
        </>
      ),
    };
  }

  function describeRestoredCounts(counts: RecordCounts): DialogContent {
    return {
      ...text.restored,
      onClose: closeDialog,
      details: <CountsNotice counts={counts} />,
      actions: <Button label={strings.common.done} onPress={closeDialog} />,
    };
  }

  return (
    <TaskDialogView
      dialog={dialog}
      describeFailure={describeFailure}
      describeResult={(result) =>
        'plan' in result ? describePlan(result.plan) : describeRestoredCounts(result.restoredCounts)
      }
    />
  );
}
