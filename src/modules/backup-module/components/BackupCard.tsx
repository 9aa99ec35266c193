import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';

import { useBackupCreation } from '../hooks/useBackupCreation';
import { useBackupRestore } from '../hooks/useBackupRestore';
import { BackupStatusRow } from './BackupStatusRow';
import { CreateBackupDialog } from './CreateBackupDialog';
import { RestoreBackupDialog } from './RestoreBackupDialog';

export function BackupCard(): ReactElement {
  const creation = useBackupCreation();
  const restore = useBackupRestore();
  return (
    <Card>
      <BackupStatusRow />
      <Stack isRow isWrapping gap="sm">
        <Button
          isCompact
          label={strings.backup.create}
          style={styles.button}
          onPress={creation.startBackup}
        />
        <Button
          isCompact
          variant="secondary"
          label={strings.backup.restore}
          style={styles.button}
          onPress={restore.chooseBackup}
        />
        <CreateBackupDialog {...creation} />
        <RestoreBackupDialog {...restore} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
