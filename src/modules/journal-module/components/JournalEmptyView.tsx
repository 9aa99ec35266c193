import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FirstUseMessage } from '@/components/FirstUseMessage';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { JournalIllustration, type JournalView } from './JournalIllustration';

interface JournalEmptyViewProps {
  view: JournalView;
}

export function JournalEmptyView({ view }: JournalEmptyViewProps): ReactElement {
  const navigation = useStackNavigation();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <FirstUseMessage
        illustration={<JournalIllustration view={view} />}
        {...strings.journal.empty[view]}
      >
        <Button
          icon="add"
          label={strings.journal.logVisit.title}
          onPress={() => navigation.navigate('LogVisit')}
        />
      </FirstUseMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg },
});
