import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { GroupHeading } from '@/components/GroupHeading';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchInput } from '@/components/SearchInput';
import { StatusMessage } from '@/components/StatusMessage';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePagedDiaryQuery } from '@/hooks/useDiaryQuery';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { nameSchema } from '@/types/field-schemas';
import type { StackScreenProps } from '@/types/routes';
import { createSearchKey } from '@/utils/text';

import { PlaceChoiceCard } from '../components/PlaceChoiceCard';
import { readPlaceChoicePage } from '../repository/place-choice-repository';
import { findOrCreatePlace } from '../services/log-visit-service';

const text = strings.journal.logVisit;

export function LogVisitScreen({ navigation }: StackScreenProps<'LogVisit'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { isWriting, runWrite } = useDiaryWrite();
  const name = searchText.trim();
  const places = usePagedDiaryQuery(['placeChoices', name], ({ database }, offset) =>
    readPlaceChoicePage(database, name, offset),
  );
  const firstPlace = places.rows?.[0];
  const isNewName = name !== '' && firstPlace?.searchName !== createSearchKey(name);
  const nameError = nameSchema.safeParse(name).error?.issues[0]?.message;

  const openEditor = (placeId: string): void => navigation.replace('VisitEditor', { placeId });

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={text.title} subtitle={text.subtitle} onBack={navigation.goBack}>
          <SearchInput
            isInHeader
            label={text.search}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
      footer={
        isNewName && (
          <>
            <ErrorText message={nameError} />
            <Button
              icon="add"
              label={text.addPlace}
              variant={firstPlace ? 'secondary' : 'primary'}
              isBusy={isWriting}
              isDisabled={nameError !== undefined}
              onPress={() => runWrite((runtime) => findOrCreatePlace(runtime, name), openEditor)}
            />
          </>
        )
      }
    >
      <PagedList
        query={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => <PlaceChoiceCard place={item} onChoose={openEditor} />}
        ListHeaderComponent={
          firstPlace && <GroupHeading title={name ? text.matchingPlaces : text.recentPlaces} />
        }
        ListHeaderComponentStyle={styles.listHeader}
        emptyContent={
          <StatusMessage
            icon="add-location-alt"
            title={name ? text.noMatchTitle : text.emptyTitle}
            message={name ? text.formatNoMatchMessage(name) : text.emptyMessage}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACE.sm },
});
