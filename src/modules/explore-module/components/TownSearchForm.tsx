import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { strings } from '@/constants/translations/en';

import type { TownSearchError } from '../services/origin-store';

export type TownSearch = (text: string) => Promise<TownSearchError | null>;

interface TownSearchFormProps {
  /** Null disables the form. */
  searchTown: TownSearch | null;
  autoFocus?: boolean;
  onFound?: () => void;
}

export function TownSearchForm({
  searchTown,
  autoFocus,
  onFound,
}: TownSearchFormProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<TownSearchError | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const { town } = strings.explore;

  async function submitText(): Promise<void> {
    if (!searchTown || isSearching) return;
    setError(null);
    setIsSearching(true);
    const searchError = await searchTown(text);
    setIsSearching(false);
    setError(searchError);
    if (!searchError) onFound?.();
  }

  return (
    <Stack gap="md">
      <TextField
        label={town.label}
        value={text}
        error={error ? town.errors[error] : undefined}
        editable={searchTown !== null}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="search"
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={() => void submitText()}
      />
      <Button
        variant="secondary"
        icon="search"
        label={town.submit}
        isBusy={isSearching}
        isDisabled={searchTown === null}
        onPress={() => void submitText()}
      />
    </Stack>
  );
}
