import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { MAX_PARTY_SIZE } from '@/constants/limits';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';

import { useVisitField } from '../hooks/useVisitField';

const text = strings.visit;

/** Option 0 clears the party size. */
const PARTY_SIZE_OPTIONS = Array.from({ length: MAX_PARTY_SIZE + 1 }, (_, size) => ({
  value: size,
  label: size === 0 ? text.noPartySize : text.formatPeople(size),
}));

export function PartySizeChip(): ReactElement {
  const { showMenu } = useFeedback();
  const [partySize, setPartySize] = useVisitField('partySize');
  const sizeLabel = partySize === null ? null : text.formatPeople(partySize);

  async function choosePartySize(): Promise<void> {
    const size = await showMenu({
      title: text.partySize,
      options: PARTY_SIZE_OPTIONS,
      selectedValue: partySize ?? 0,
    });
    if (size !== null) setPartySize(size || null);
  }

  return (
    <Chip
      icon="people"
      label={sizeLabel ?? text.addPartySize}
      accessibilityLabel={strings.common.formatLabelledValue(
        text.partySize,
        sizeLabel ?? text.noPartySize,
      )}
      onPress={choosePartySize}
    />
  );
}
