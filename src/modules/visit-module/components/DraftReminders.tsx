import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { useDiscardDraft } from '../hooks/useDiscardDraft';
import { listDrafts, type DraftListEntry } from '../repository/draft-repository';
import { recoverPendingPhotos } from '../services/draft-service';

const text = strings.visit.draft;

/** Offers to continue each unfinished visit, once any interrupted picker's photos are in its draft. */
export function DraftReminders(): ReactElement {
  const runtime = useRuntime();
  const recovery = useQuery({
    queryKey: ['pending-photos'],
    queryFn: () => recoverPendingPhotos(runtime).then(() => null),
    gcTime: Infinity,
  });
  const { data: drafts = [] } = useDiaryQuery(['drafts'], ({ database }) => listDrafts(database));

  return (
    <>
      {!recovery.isPending &&
        drafts.map((draft) => (
          <DraftReminder key={draft.target.visitId ?? draft.target.placeId} {...draft} />
        ))}
    </>
  );
}

function DraftReminder({ target, placeName }: DraftListEntry): ReactElement {
  const navigation = useStackNavigation();
  const discardDraft = useDiscardDraft(target);
  return (
    <View style={styles.reminder}>
      <Notice icon="edit-note" tone="idea" title={text.formatTitle(placeName)}>
        <Chip label={text.continue} onPress={() => navigation.navigate('VisitEditor', target)} />
        <Chip label={strings.common.unsavedChanges.discard} onPress={discardDraft} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { marginBottom: SPACE.md },
});
