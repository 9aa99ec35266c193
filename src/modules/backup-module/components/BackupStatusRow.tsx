import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useFormatters } from '@/hooks/useFormatters';
import { toLocalTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { useBackupStatus, useStorageUse } from '../hooks/useBackupStatus';
import type { BackupStatus } from '../repository/backup-repository';

const text = strings.backup.status;

export function BackupStatusRow(): ReactElement {
  const status = useBackupStatus();
  const storageUse = useStorageUse();
  const { formatShortDay } = useFormatters();
  const isUpToDate = !!status?.lastBackupAt && status.newVisitCount === 0;

  return (
    <Stack isRow gap="md">
      <IconTile
        size={44}
        icon={isUpToDate ? 'verified-user' : 'shield'}
        tone={isUpToDate ? 'positive' : 'idea'}
      />
      <Stack isFilling>
        <AppText role="heading" variant="title">
          {status ? describeStatus(status) : text.title}
        </AppText>
        <AppText variant="secondary" color="mutedText">
          {joinDetails([
            status?.lastBackupAt &&
              text.formatLastMade(formatShortDay(toLocalTime(status.lastBackupAt))),
            storageUse && strings.common.formatPhotoCount(storageUse.photoCount),
            storageUse && strings.backup.formatSize(storageUse.byteCount),
          ])}
        </AppText>
      </Stack>
    </Stack>
  );
}

function describeStatus({ lastBackupAt, newVisitCount }: BackupStatus): string {
  if (newVisitCount === 0) return lastBackupAt ? text.upToDate : text.none;
  return lastBackupAt
    ? text.formatNewVisits(newVisitCount)
    : text.formatNeverBackedUp(newVisitCount);
}
