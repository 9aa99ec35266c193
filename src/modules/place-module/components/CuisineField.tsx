import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormTextField } from '@/components/FormTextField';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { getCuisineIcon } from '@/utils/cuisine-icon';
import { createSearchKey, filterBySearch } from '@/utils/text';

import { listCuisines } from '../repository/place-list-repository';
import type { PlaceFormValues } from '../utils/place-form';

const text = strings.place.editor;
const MAX_SUGGESTION_COUNT = 12;

/** Suggests the diner's own cuisines first, then common ones. */
export function CuisineField(): ReactElement {
  const { control, setValue } = useFormContext<PlaceFormValues>();
  const cuisine = useWatch({ control, name: 'cuisine' });
  const { data: usedCuisines = [] } = useDiaryQuery(['cuisines', 'all'], ({ database }) =>
    listCuisines(database, 'all'),
  );
  const knownCuisines = [...new Set([...usedCuisines, ...text.commonCuisines])];
  const suggestions = filterBySearch(knownCuisines, cuisine, createSearchKey)
    .filter((suggestion) => suggestion !== cuisine)
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Stack gap="xs">
      <FormTextField<PlaceFormValues> name="cuisine" label={text.cuisine} />
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            tone="link"
            icon={getCuisineIcon(suggestion)}
            label={suggestion}
            accessibilityLabel={text.formatUseCuisine(suggestion)}
            onPress={() => setValue('cuisine', suggestion, { shouldDirty: true })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
