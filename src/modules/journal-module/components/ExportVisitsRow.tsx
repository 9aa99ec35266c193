import type { ReactElement } from 'react';

export function ExportVisitsRow(): ReactElement | null {
  return null;
}
