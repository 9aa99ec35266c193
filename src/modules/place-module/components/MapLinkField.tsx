import { useRef, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormTextField';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { parseMapLink, type MapLinkFields } from '@/utils/map-link';

import { formatDegrees, type PlaceFormValues } from '../utils/place-form';

const text = strings.place.editor;
const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Fills the form from a pasted link. It keeps a name or address that the diner typed. */
export function MapLinkField(): ReactElement {
  const { getValues, setValue } = useFormContext<PlaceFormValues>();
  const previousLinkRef = useRef<MapLinkFields>({});
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);

  function fillFromLink(linkText: string): void {
    const link = parseMapLink(linkText);
    if (!link) return setMessage(null);

    for (const field of ['name', 'address'] as const) {
      const isReplaceable = [previousLinkRef.current[field], ''].includes(getValues(field));
      if (link[field] && isReplaceable) setValue(field, link[field], SET_OPTIONS);
    }
    if (link.lat !== undefined) {
      setValue('lat', formatDegrees(link.lat), { shouldDirty: true });
      setValue('lng', formatDegrees(link.lng), SET_OPTIONS);
    }
    previousLinkRef.current = link;
    setMessage(
      link.name || link.address || link.lat !== undefined ? text.mapLinkFilled : text.mapLinkEmpty,
    );
  }

  return (
    <Stack gap="xs">
      <FormTextField<PlaceFormValues>
        name="mapUrl"
        label={text.mapLink}
        placeholder={text.mapLinkPlaceholder}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={fillFromLink}
      />
      {message !== null && (
        <AppText variant="secondary" color="link">
          {message}
        </AppText>
      )}
    </Stack>
  );
}
