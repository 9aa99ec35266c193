import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/palette';
import { SPACE } from '@/constants/sizes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface GroupHeadingProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

export function GroupHeading({
  title,
  detail,
  icon,
  tone = 'neutral',
}: GroupHeadingProps): ReactElement {
  return (
    <Stack isRow isWrapping gap="sm" style={styles.heading}>
      {icon && <Icon name={icon} size={16} color={tone} />}
      <AppText role="heading" variant="label" color={tone}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="mutedText">
          {detail}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs / 2 },
});
