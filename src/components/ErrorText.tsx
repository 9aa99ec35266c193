import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';

interface ErrorTextProps {
  message: string | null | undefined;
}

/** Shows and announces the error of an input. */
export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Stack isRow gap="xs">
      <Icon name="error-outline" size={16} color="negative" />
      <AppText role="alert" variant="secondary" color="negative">
        {message}
      </AppText>
    </Stack>
  );
}
