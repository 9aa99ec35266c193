import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';
import { strings } from '@/constants/translations/en';

export function PhotoViewerScreen(): ReactElement {
  return <ScreenHeader title={strings.photo.title} />;
}
