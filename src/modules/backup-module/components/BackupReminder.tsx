import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { useBackupStatus } from '../hooks/useBackupStatus';
import { writeReminderDismissal } from '../repository/backup-repository';

const REMINDER_VISIT_COUNT = 10;

/** Appears once ten visits are in no backup, and after a dismissal once ten more are. */
export function BackupReminder(): ReactElement | null {
  const status = useBackupStatus();
  const navigation = useStackNavigation();
  const { runWrite } = useDiaryWrite();
  const text = strings.backup.reminder;
  if (!status || status.unacknowledgedVisitCount < REMINDER_VISIT_COUNT) return null;

  return (
    <View style={styles.reminder}>
      <Notice icon="shield" title={text.formatTitle(status.newVisitCount)} message={text.message}>
        <Chip
          label={text.action}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
        <Chip
          label={strings.common.notNow}
          onPress={() =>
            runWrite(({ database, getNow }) => writeReminderDismissal(database, getNow()))
          }
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { marginBottom: SPACE.md },
});
