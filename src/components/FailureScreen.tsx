import type { ReactElement } from 'react';

import { strings } from '@/constants/translations/en';

import { Button } from './Button';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { StatusMessage } from './StatusMessage';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app after a failure to open the database or to render. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <ScreenFrame isScrollable header={<ScreenHeader title={strings.common.appName} />}>
      <StatusMessage icon="error-outline" tone="negative" title={title} message={message}>
        <Button label={strings.common.retry} onPress={onRetry} />
      </StatusMessage>
    </ScreenFrame>
  );
}
