import type { Tone } from '@/constants/palette';
import type { ItemFlag, ItemKind, PlaceStatus } from '@/types/records';

import type { IconName } from './Icon';

export const FLAG_STYLES: Record<ItemFlag, { tone: Tone; icon: IconName }> = {
  orderAgain: { tone: 'positive', icon: 'replay' },
  none: { tone: 'neutral', icon: 'restaurant-menu' },
  avoid: { tone: 'negative', icon: 'block' },
};

export const KIND_ICONS: Record<ItemKind, IconName> = { dish: 'restaurant', drink: 'local-bar' };

export const STATUS_TONES: Record<PlaceStatus, Tone> = { idea: 'idea', visited: 'link' };
