import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { GroupHeading } from '@/components/GroupHeading';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { PlaceFields } from '@/types/records';

import { usePlaceEditor } from '../hooks/usePlaceEditor';
import type { PlaceFormValues } from '../utils/place-form';
import { CuisineField } from './CuisineField';
import { MapLinkField } from './MapLinkField';
import { PositionFields } from './PositionFields';

interface PlaceFormProps {
  /** Undefined for a new place. */
  placeId?: string;
  initialFields: Partial<PlaceFields>;
}

const text = strings.place.editor;
const STATUS_SEGMENTS = (['idea', 'visited'] as const).map((value) => ({
  value,
  label: strings.common.statuses[value],
}));

export function PlaceForm({ placeId, initialFields }: PlaceFormProps): ReactElement {
  const navigation = useStackNavigation();
  const { form, isSaving, submitPlace } = usePlaceEditor(placeId, initialFields);

  return (
    <FormProvider {...form}>
      <ScreenFrame
        isScrollable
        header={
          <ScreenHeader
            isEditor
            title={placeId === undefined ? text.newTitle : text.editTitle}
            subtitle={initialFields.name}
            onBack={navigation.goBack}
          />
        }
        footer={<Button label={text.save} isBusy={isSaving} onPress={submitPlace} />}
      >
        <Card>
          <FormTextField<PlaceFormValues>
            name="name"
            label={text.name}
            autoFocus={!initialFields.name}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <CuisineField />
          <Controller
            control={form.control}
            name="status"
            render={({ field }) => (
              <SegmentedControl
                role="radio"
                label={text.status}
                options={STATUS_SEGMENTS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <GroupHeading title={text.location} />
        <Card>
          <MapLinkField />
          <FormTextField<PlaceFormValues>
            name="area"
            label={text.area}
            placeholder={text.areaPlaceholder}
            autoCapitalize="words"
          />
          <FormTextField<PlaceFormValues>
            name="address"
            label={text.address}
            autoCapitalize="words"
          />
          <PositionFields />
        </Card>
        <GroupHeading title={text.more} />
        <Card>
          <FormTextField<PlaceFormValues>
            name="website"
            label={text.website}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField<PlaceFormValues> name="phone" label={text.phone} inputMode="tel" />
          <FormTextField<PlaceFormValues> name="notes" label={text.notes} multiline />
        </Card>
      </ScreenFrame>
    </FormProvider>
  );
}
