import { useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Card } from '@/components/Card';
import { CurrencySheet } from '@/components/CurrencySheet';
import { Divider } from '@/components/Divider';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useSettings } from '@/context/preferences';
import { writeSettings } from '@/database/settings-repository';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import type { Settings } from '@/types/records';

import { DefaultTipSheet } from './DefaultTipSheet';

const text = strings.preferences;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: text.appearances.system, icon: 'brightness-auto' },
  { value: 'light', label: text.appearances.light, icon: 'light-mode' },
  { value: 'dark', label: text.appearances.dark, icon: 'dark-mode' },
] as const;

export function DefaultsCard(): ReactElement {
  const settings = useSettings();
  const { showMenu } = useFeedback();
  const { runWrite } = useDiaryWrite();
  const [openSheet, setOpenSheet] = useState<'currency' | 'tip' | null>(null);

  function updateSettings(changes: Partial<Settings>): void {
    void runWrite(({ database }) => writeSettings(database, changes));
  }

  async function chooseAppearance(): Promise<void> {
    const appearance = await showMenu({
      title: text.appearance,
      options: [...APPEARANCE_OPTIONS],
      selectedValue: settings.appearance,
    });
    if (appearance) updateSettings({ appearance });
  }

  return (
    <Card isFlush>
      <ActionRow
        icon="payments"
        title={text.currency}
        value={settings.defaultCurrency}
        onPress={() => setOpenSheet('currency')}
      />
      <Divider />
      <ActionRow
        icon="percent"
        title={text.tip}
        value={strings.common.formatPercentage(settings.defaultTipPercent)}
        onPress={() => setOpenSheet('tip')}
      />
      <Divider />
      <ActionRow
        icon="palette"
        title={text.appearance}
        value={text.appearances[settings.appearance]}
        onPress={chooseAppearance}
      />
      <CurrencySheet
        isVisible={openSheet === 'currency'}
        selectedCurrency={settings.defaultCurrency}
        onSelect={(defaultCurrency) => updateSettings({ defaultCurrency })}
        onClose={() => setOpenSheet(null)}
      />
      <DefaultTipSheet
        isVisible={openSheet === 'tip'}
        tipPercent={settings.defaultTipPercent}
        onSave={(defaultTipPercent) => updateSettings({ defaultTipPercent })}
        onClose={() => setOpenSheet(null)}
      />
    </Card>
  );
}
