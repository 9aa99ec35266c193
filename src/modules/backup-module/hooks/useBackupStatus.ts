import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/context/runtime';
import { DIARY_QUERY_KEY, useDiaryQuery } from '@/hooks/useDiaryQuery';

import { readBackupStatus, type BackupStatus } from '../repository/backup-repository';
import { readStorageUse, type StorageUse } from '../services/backup-service';

export function useBackupStatus(): BackupStatus | undefined {
  return useDiaryQuery(['backup-status'], ({ database }) => readBackupStatus(database)).data;
}

/** Measuring visits every photo file, so a write on another screen does not trigger it. */
export function useStorageUse(): StorageUse | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [DIARY_QUERY_KEY, 'storage-use'],
    queryFn: () => readStorageUse(runtime),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  }).data;
}
