import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { RATING_CATEGORIES } from '@/types/records';

import { useVisitEditor } from '../hooks/useVisitEditor';
import type { VisitEditorData } from '../services/visit-editor-service';
import type { VisitTarget } from '../utils/visit-content';
import type { VisitFormValues } from '../utils/visit-form-values';
import { BillCard } from './BillCard';
import { FormRatingInput } from './FormRatingInput';
import { ItemsCard } from './ItemsCard';
import { PhotoDateOffer } from './PhotoDateOffer';
import { VisitPhotosCard } from './VisitPhotosCard';
import { VisitTimeRow } from './VisitTimeRow';

interface VisitFormProps {
  title: string;
  target: VisitTarget;
  data: VisitEditorData;
}

const text = strings.visit;

export function VisitForm({ title, target, data }: VisitFormProps): ReactElement {
  const navigation = useStackNavigation();
  const { form, photos, isSaving, submitVisit } = useVisitEditor(target, data);

  return (
    <FormProvider {...form}>
      <ScreenFrame
        isScrollable
        header={
          <ScreenHeader
            isEditor
            title={title}
            subtitle={data.placeName}
            onBack={navigation.goBack}
          />
        }
        footer={
          <>
            {photos.photoTime !== null && (
              <PhotoDateOffer photoTime={photos.photoTime} onClose={photos.clearPhotoTime} />
            )}
            <Button
              label={text.save}
              isBusy={isSaving}
              isDisabled={photos.isImporting}
              onPress={submitVisit}
            />
          </>
        }
      >
        {data.isResumedDraft && (
          <Notice icon="edit-note" title={text.draft.resumed} message={text.draft.resumedHelp} />
        )}
        <VisitTimeRow />
        <Card style={styles.ratings}>
          {RATING_CATEGORIES.map((category) => (
            <FormRatingInput
              key={category}
              name={category}
              label={strings.common.ratingCategories[category]}
            />
          ))}
        </Card>
        <ItemsCard dishes={data.dishes} photos={photos} />
        <BillCard />
        <VisitPhotosCard photos={photos} />
        <Card>
          <FormTextField<VisitFormValues>
            name="notes"
            label={text.notes}
            placeholder={text.notesPlaceholder}
            multiline
          />
        </Card>
      </ScreenFrame>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  ratings: { gap: 0, paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
});
