import { useRef, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormTextField';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { parseMapLink } from '@/utils/map-link';

import { formatDegrees, type PlaceFormValues } from '../utils/place-form';

const text = strings.place.editor;

const LINK_FIELDS = ['name', 'address', 'lat', 'lng'] as const;

type LinkTexts = Partial<Record<(typeof LINK_FIELDS)[number], string>>;

/** Fills the form from a pasted link. It keeps a name or address that the diner typed. */
export function MapLinkField(): ReactElement {
  const { getValues, setValue, trigger } = useFormContext<PlaceFormValues>();
  const filledTextsRef = useRef<LinkTexts>({});
  // An id from another source, such as Explore, outlives a change of link.
  const [isIdFromLink] = useState(() =>
    [null, parseMapLink(getValues('mapUrl'))?.externalId].includes(getValues('externalId')),
  );
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);

  function fillFromLink(linkText: string): void {
    const link = parseMapLink(linkText);
    if (isIdFromLink) setValue('externalId', link?.externalId ?? null);
    if (!link) return setMessage(null);

    const texts = {
      name: link.name ?? '',
      address: link.address ?? '',
      lat: formatDegrees(link.lat),
      lng: formatDegrees(link.lng),
    };
    const filledTexts: LinkTexts = {};
    for (const field of LINK_FIELDS) {
      // What an earlier link filled in is replaced, even by nothing.
      const isReplaceable = ['', filledTextsRef.current[field]].includes(getValues(field));
      const isNewPosition = (field === 'lat' || field === 'lng') && texts[field] !== '';
      if (!isReplaceable && !isNewPosition) continue;
      filledTexts[field] = texts[field];
      setValue(field, texts[field], { shouldDirty: true });
    }
    filledTextsRef.current = filledTexts;
    void trigger(LINK_FIELDS.filter((field) => texts[field] !== ''));
    setMessage(Object.values(texts).some(Boolean) ? text.mapLinkFilled : text.mapLinkEmpty);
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
