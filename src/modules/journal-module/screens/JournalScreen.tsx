import { useState, type ReactElement } from 'react';

import { ReadStatus } from '@/components/ReadStatus';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { strings } from '@/constants/translations/en';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { DishRankingView } from '../components/DishRankingView';
import { InsightsView } from '../components/InsightsView';
import { JournalEmptyView } from '../components/JournalEmptyView';
import type { JournalView } from '../components/JournalIllustration';
import { TimelineView } from '../components/TimelineView';
import { YearButton } from '../components/YearButton';
import { readJournalOverview } from '../repository/timeline-repository';

const text = strings.journal;
const VIEWS: JournalView[] = ['timeline', 'dishes', 'insights'];
const VIEW_OPTIONS = VIEWS.map((view) => ({ value: view, label: text.views[view] }));

export function JournalScreen(): ReactElement {
  const [view, setView] = useState<JournalView>('timeline');
  const [chosenYear, setChosenYear] = useState<number>();
  const overviewQuery = useDiaryQuery(['journalOverview'], ({ database }) =>
    readJournalOverview(database),
  );
  const overview = overviewQuery.data;
  const years = overview?.years ?? [];
  // The chosen year disappears when its last visit is deleted.
  const year = years.find((candidate) => candidate === chosenYear) ?? years[0];

  function renderContent(): ReactElement {
    if (!overview || overviewQuery.isError) return <ReadStatus query={overviewQuery} />;
    if (year === undefined || (view === 'dishes' && !overview.hasDishes))
      return <JournalEmptyView view={view} />;
    if (view === 'timeline') return <TimelineView overview={overview} />;
    if (view === 'dishes') return <DishRankingView hasSingleVisit={overview.visitCount === 1} />;
    return <InsightsView key={year} year={year} onShowDishes={() => setView('dishes')} />;
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={text.title}
          subtitle={text.subtitles[view]}
          actions={
            view === 'insights' &&
            year !== undefined && <YearButton year={year} years={years} onChange={setChosenYear} />
          }
        >
          <SegmentedControl
            variant="header"
            label={text.viewSwitch}
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
          />
        </ScreenHeader>
      }
    >
      {renderContent()}
    </ScreenFrame>
  );
}
