import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { GroupHeading } from '@/components/GroupHeading';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { BackupCard } from '@/modules/backup-module/components/BackupCard';
import { DeleteAllDataRow } from '@/modules/backup-module/components/DeleteAllDataRow';
import { ExportVisitsRow } from '@/modules/journal-module/components/ExportVisitsRow';

import { DefaultsCard } from '../components/DefaultsCard';

export function PreferencesScreen(): ReactElement {
  const navigation = useStackNavigation();
  const text = strings.preferences;
  return (
    <ScreenFrame isScrollable header={<ScreenHeader title={text.title} subtitle={text.subtitle} />}>
      <BackupCard />
      <GroupHeading title={text.defaults} />
      <DefaultsCard />
      <GroupHeading title={text.yourData} />
      <Card isFlush>
        <ActionRow
          icon="download"
          title={text.importPlaces}
          subtitle={text.importPlacesHelp}
          onPress={() => navigation.navigate('ImportPlaces')}
        />
        <Divider />
        <ExportVisitsRow />
      </Card>
      <Card isFlush>
        <DeleteAllDataRow />
      </Card>
      <AppText variant="caption" color="mutedText" isCentered>
        {text.footer}
      </AppText>
    </ScreenFrame>
  );
}
