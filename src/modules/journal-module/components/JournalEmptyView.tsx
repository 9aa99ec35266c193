import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { BAR_MAX_FONT_SCALE, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { JournalIllustration, type JournalView } from './JournalIllustration';

interface JournalEmptyViewProps {
  view: JournalView;
}

export function JournalEmptyView({ view }: JournalEmptyViewProps): ReactElement {
  const navigation = useStackNavigation();
  const { title, message } = strings.journal.empty[view];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <JournalIllustration view={view} />
      <Stack gap="sm">
        <AppText
          role="heading"
          variant="heading"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      </Stack>
      <Button
        icon="add"
        label={strings.journal.logVisit.title}
        onPress={() => navigation.navigate('LogVisit')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.lg,
  },
});
