import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACE } from '@/constants/sizes';

interface NoteCardProps {
  title: string;
  notes: string;
  onPress(): void;
}

export function NoteCard({ title, notes, onPress }: NoteCardProps): ReactElement {
  return (
    <Card action={{ label: `${title}, ${notes}`, onPress }} style={styles.card}>
      <AppText variant="label" color="link">
        {title}
      </AppText>
      <AppText>{notes}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, marginTop: SPACE.md },
});
