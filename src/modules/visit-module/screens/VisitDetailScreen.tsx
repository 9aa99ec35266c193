import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';

import { IconButton } from '@/components/IconButton';
import { RecordStatusScreen } from '@/components/RecordStatusScreen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusMessage } from '@/components/StatusMessage';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useFormatters } from '@/hooks/useFormatters';
import { PhotoMosaic } from '@/modules/photo-module/components/PhotoMosaic';
import { RATING_CATEGORIES } from '@/types/records';
import type { StackScreenProps } from '@/types/routes';
import { toLocalTime } from '@/utils/dates';
import { calculateTotalMinor } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { PlaceLinkRow } from '../components/PlaceLinkRow';
import { ReceiptCard } from '../components/ReceiptCard';
import { VisitItemsCard } from '../components/VisitItemsCard';
import { VisitRatingsCard } from '../components/VisitRatingsCard';
import { readVisit } from '../repository/visit-repository';
import { deleteVisit } from '../services/visit-service';
import { listPhotoFileNames } from '../utils/visit-content';

const text = strings.visit.detail;

export function VisitDetailScreen({
  route,
  navigation,
}: StackScreenProps<'VisitDetail'>): ReactElement {
  const { visitId } = route.params;
  const { showDialog, showToast } = useFeedback();
  const { runWrite } = useDiaryWrite();
  const { formatLongDay, formatClockTime } = useFormatters();
  const query = useDiaryQuery(['visit', visitId], ({ database }) => readVisit(database, visitId));
  const visit = query.data;
  if (!visit) return <RecordStatusScreen title={strings.visit.title} query={query} />;

  const target = { placeId: visit.placeId, visitId };
  const localTime = toLocalTime(visit.visitedAt, visit.utcOffsetMinutes);
  const totalMinor = calculateTotalMinor(visit.billMinor, visit.tipMinor);
  const hasRatings = RATING_CATEGORIES.some((category) => visit[category] !== null);
  const hasNoDetails =
    !hasRatings && !visit.notes && totalMinor === null && visit.photos.length === 0;
  const deleteMessage = text.formatDeleteMessage(
    visit.items.length,
    listPhotoFileNames(visit).length,
  );
  const openEditor = (): void => navigation.navigate('VisitEditor', target);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      title: text.deleteTitle,
      message: deleteMessage,
      actions: [{ value: true, label: strings.common.delete, isDestructive: true }],
    });
    if (!isConfirmed) return;
    await runWrite(
      (runtime) => deleteVisit(runtime, target),
      () => {
        navigation.goBack();
        showToast(text.deleted);
      },
    );
  }

  return (
    <ScreenFrame
      isScrollable
      header={
        <ScreenHeader
          title={formatLongDay(localTime)}
          subtitle={visit.placeName}
          onBack={navigation.goBack}
          actions={
            <>
              <IconButton variant="header" icon="edit" label={text.edit} onPress={openEditor} />
              <IconButton
                variant="header"
                icon="delete-outline"
                label={text.delete}
                onPress={confirmDeletion}
              />
            </>
          }
        />
      }
    >
      {visit.photos.length > 0 && (
        <PhotoMosaic fileNames={visit.photos.map((photo) => photo.fileName)} />
      )}
      <PlaceLinkRow
        placeId={visit.placeId}
        icon="schedule"
        title={joinDetails([
          formatClockTime(localTime),
          visit.partySize !== null && strings.visit.formatPeople(visit.partySize),
        ])}
      />
      {hasRatings && <VisitRatingsCard visit={visit} />}
      {visit.notes !== null && (
        <Card>
          <AppText selectable>{visit.notes}</AppText>
        </Card>
      )}
      {visit.items.length > 0 && <VisitItemsCard items={visit.items} currency={visit.currency} />}
      {totalMinor !== null && <ReceiptCard visit={visit} totalMinor={totalMinor} />}
      {hasNoDetails && (
        <StatusMessage icon="edit-note" title={text.emptyTitle} message={text.emptyMessage}>
          <Button variant="secondary" label={text.addDetails} onPress={openEditor} />
        </StatusMessage>
      )}
    </ScreenFrame>
  );
}
