import type { ReactElement } from 'react';

import { strings } from '@/constants/translations/en';
import type { ItemFlag } from '@/types/records';

import { Badge } from './Badge';
import { FLAG_STYLES } from './record-styles';

interface FlagBadgeProps {
  flag: ItemFlag;
}

export function FlagBadge({ flag }: FlagBadgeProps): ReactElement | null {
  return flag === 'none' ? null : (
    <Badge label={strings.common.flags[flag]} {...FLAG_STYLES[flag]} />
  );
}
