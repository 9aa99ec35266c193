import type { ReactElement } from 'react';

import { FloatingButton } from '@/components/FloatingButton';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function LogVisitButton(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <FloatingButton
      icon="add"
      label={strings.journal.logVisit.title}
      onPress={() => navigation.navigate('LogVisit')}
    />
  );
}
