import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { StatusMessage } from '@/components/StatusMessage';
import type { Tone } from '@/constants/palette';

export interface MessageAction {
  label: string;
  onPress(): void;
}

interface ExploreMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The first action is the emphasized one. */
  actions: MessageAction[];
  /** Shows a banner, which leaves room for other content. */
  isCompact: boolean;
}

export function ExploreMessage({
  actions,
  isCompact,
  ...content
}: ExploreMessageProps): ReactElement {
  const controls = actions.map((action, index) =>
    isCompact ? (
      <Chip key={action.label} {...action} />
    ) : (
      <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
    ),
  );
  const Container = isCompact ? Notice : StatusMessage;
  return <Container {...content}>{controls.length > 0 && controls}</Container>;
}
