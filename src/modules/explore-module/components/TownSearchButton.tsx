import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { strings } from '@/constants/translations/en';

import { TownSearchForm, type TownSearch } from './TownSearchForm';

interface TownSearchButtonProps {
  /** Null disables the button. */
  searchTown: TownSearch | null;
}

/** The header action that opens the postcode or town box in a sheet. */
export function TownSearchButton({ searchTown }: TownSearchButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const { town } = strings.explore;
  return (
    <>
      <IconButton
        variant="header"
        icon="search"
        label={town.open}
        isDisabled={searchTown === null}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={town.title} isVisible={isOpen} onClose={closeSheet}>
        <TownSearchForm autoFocus searchTown={searchTown} onFound={closeSheet} />
      </BottomSheet>
    </>
  );
}
