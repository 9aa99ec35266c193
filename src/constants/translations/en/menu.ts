import { formatCount } from '../numbers';

export const menu = {
  title: 'Menu Memory',
  emptyTitle: 'Nothing to remember yet',
  emptyMessage:
    'Add dishes to a visit, and they gather here: what to order again and what to avoid.',
  formatOrderCount: (count: number) => (count === 1 ? 'Once' : formatCount(count, 'time')),
  formatAverage: (average: string) => `avg ${average}`,
  formatLatestRating: (rating: number) => `latest rating ${rating}`,
  formatAverageRating: (average: string) => `average ${average}`,
  search: 'Search',
  searchLabel: 'Search this menu',
  noMatchTitle: 'No dish matches',
  noMatchMessage: 'Try fewer letters or another spelling.',
  select: 'Select',
  selectLabel: 'Select dishes',
  formatStartVisit: (count: number) =>
    count === 0 ? 'Select dishes to order' : `Start visit with ${count}`,
  share: 'Share',
  shareLabel: 'Share what to order',
  shareFailure: "Couldn't open the share sheet. Try again.",
  sharedText: {
    formatTitle: (placeName: string) => `What to order at ${placeName}`,
    sections: { orderAgain: 'Order', none: 'Also tried', avoid: 'Skip' },
    formatRating: (average: string) => `${average}/5`,
  },
  history: {
    ordered: 'Ordered',
    average: 'Average',
    lastPrice: 'Last price',
    entries: 'Every time you had it',
    rename: 'Rename',
    renameTitle: 'Rename dish',
    renameHelp: 'The new name applies to every visit at this place.',
    name: 'New name',
    formatMergeTitle: (name: string) => `Merge with ${name}?`,
    mergeMessage:
      "This place already has a dish of that name. The two will become one, which can't be undone.",
    merge: 'Merge',
  },
};
