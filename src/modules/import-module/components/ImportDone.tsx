import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusMessage } from '@/components/StatusMessage';
import { strings } from '@/constants/translations/en';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import type { ImportResult } from '../services/place-import-service';

interface ImportDoneProps {
  result: ImportResult;
  onImportAnother(): void;
}

export function ImportDone({
  result: { ideaCount, visitedCount },
  onImportAnother,
}: ImportDoneProps): ReactElement {
  const navigation = useStackNavigation();
  const text = strings.placeImport.done;
  const title = text.formatTitle(ideaCount + visitedCount);
  const hasOnlyIdeas = visitedCount === 0;
  useAnnouncement(title);

  return (
    <ScreenFrame
      isScrollable
      header={<ScreenHeader title={strings.placeImport.title} onBack={() => navigation.goBack()} />}
      footer={
        <>
          <Button
            label={hasOnlyIdeas ? text.seeIdeas : text.seePlaces}
            onPress={() => navigation.popTo('Tabs', { screen: hasOnlyIdeas ? 'Ideas' : 'Places' })}
          />
          <Button variant="secondary" label={text.importAnother} onPress={onImportAnother} />
        </>
      }
    >
      <StatusMessage
        icon="check"
        tone="positive"
        title={title}
        message={text.formatMessage(ideaCount, visitedCount)}
      />
    </ScreenFrame>
  );
}
