import { formatCount } from '../numbers';
import { insights } from './journal-insights';

export const journal = {
  title: 'Journal',
  viewSwitch: 'Journal view',
  views: { timeline: 'Timeline', dishes: 'Dishes', insights: 'Insights' },
  subtitles: {
    timeline: 'Every meal, month by month',
    dishes: 'The best of what you’ve ordered',
    insights: 'Your year at the table',
  },
  empty: {
    timeline: {
      title: 'No visits yet',
      message: 'Log your next meal out and it will appear here, photos first.',
    },
    dishes: {
      title: 'No dishes yet',
      message: 'Add what you ordered to a visit, and your favourites will rise to the top.',
    },
    insights: {
      title: 'Your year starts here',
      message: 'Log a visit to see where you go, what you love and what you spend.',
    },
  },
  timeline: {
    shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    onThisDay: 'On this day',
    formatYearsAgo: (count: number) => `${formatCount(count, 'year')} ago`,
    formatQuote: (notes: string) => `“${notes}”`,
    firstVisitTitle: 'Your journal has begun',
    firstVisitMessage: 'Each visit you log joins this one. In a year, it returns as a memory.',
  },
  dishes: {
    all: 'All',
    kinds: { dish: 'Food', drink: 'Drinks' },
    noMatchTitle: 'Nothing matches',
    noMatchMessage: 'No dish or drink fits these filters yet.',
    clearFilters: 'Show everything',
    firstVisitTitle: 'The start of your ranking',
    firstVisitMessage: 'Rate what you order, and the best from every place will gather here.',
  },
  logVisit: {
    title: 'Log a visit',
    subtitle: 'Where did you eat?',
    search: 'Search or name a place',
    recentPlaces: 'Recent places',
    matchingPlaces: 'Your places',
    addPlace: 'Add as a new place',
    emptyTitle: 'Name the place',
    emptyMessage: 'Type its name above. That’s all it takes, and details can wait.',
    noMatchTitle: 'Somewhere new?',
    formatNoMatchMessage: (name: string) =>
      `“${name}” isn’t in your diary yet. Add it and go straight to your visit.`,
  },
  insights,
};
