import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingButton';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePagedDiaryQuery } from '@/hooks/useDiaryQuery';

import { readTimelinePage, type JournalOverview } from '../repository/timeline-repository';
import { AnniversaryCard } from './AnniversaryCard';
import { JournalEmptyView } from './JournalEmptyView';
import { LogVisitButton } from './LogVisitButton';
import { SectionHeading } from './SectionHeading';
import { TimelineCard } from './TimelineCard';

interface TimelineViewProps {
  overview: JournalOverview;
}

const text = strings.journal.timeline;

export function TimelineView({ overview }: TimelineViewProps): ReactElement {
  const visits = usePagedDiaryQuery(['timeline'], ({ database }, offset) =>
    readTimelinePage(database, offset),
  );
  return (
    <>
      <PagedList
        query={visits}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
        keyExtractor={(visit) => visit.id}
        getItemType={(visit) => (visit.photoFileNames.length > 0 ? 'photos' : 'text')}
        ListHeaderComponent={<AnniversaryCard />}
        emptyContent={<JournalEmptyView view="timeline" />}
        renderItem={({ item: visit, index }) => {
          const month = visit.localTime.slice(0, 7);
          const startsMonth = !visits.rows?.[index - 1]?.localTime.startsWith(month);
          return (
            <Stack gap="md">
              {startsMonth && (
                <MonthHeading month={month} visitCount={overview.visitCountsByMonth[month] ?? 0} />
              )}
              <TimelineCard visit={visit} />
              {overview.visitCount === 1 && (
                <Notice
                  icon="auto-stories"
                  title={text.firstVisitTitle}
                  message={text.firstVisitMessage}
                />
              )}
            </Stack>
          );
        }}
      />
      <LogVisitButton />
    </>
  );
}

/** `month` is "YYYY-MM". */
function MonthHeading({ month, visitCount }: { month: string; visitCount: number }): ReactElement {
  const monthName = strings.dates.months[Number(month.slice(5)) - 1];
  return (
    <SectionHeading title={`${monthName} ${month.slice(0, 4)}`} style={styles.monthHeading}>
      <AppText variant="secondary" color="mutedText">
        {strings.common.formatVisitCount(visitCount)}
      </AppText>
    </SectionHeading>
  );
}

const styles = StyleSheet.create({
  monthHeading: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.xs },
});
