import { formatCount } from '../plural';

const numberFormat = new Intl.NumberFormat('en-GB');

export const insights = {
  formatNumber: (value: number) => numberFormat.format(value),
  year: 'Year',
  formatYearButton: (year: number) => `Year, ${year}`,
  visits: 'Visits',
  formatVisitsLabel: (count: number) => (count === 1 ? 'Visit' : 'Visits'),
  formatNewPlacesLabel: (count: number) => (count === 1 ? 'New place' : 'New places'),
  spent: 'Spent',
  formatSpentIn: (currency: string) => `Spent in ${currency}`,
  averageTip: 'Average tip',
  formatSingleVisitTitle: (year: number) => `One visit in ${year}`,
  singleVisitMessage: 'With a few more, your favourite places and cuisines will stand out.',
  chart: {
    visitsTitle: 'Visits by month',
    spendingTitle: 'Spending by month',
    menuTitle: 'Show by month',
    formatMenuButton: (choice: string) => `Chart shows ${choice}`,
    showList: 'Show as a list',
    showChart: 'Show as a chart',
  },
  bestDishes: 'Best dishes',
  seeAll: 'See all',
  seeAllDishes: 'See all dishes',
  topPlaces: 'Top places',
  topCuisines: 'Top cuisines',
  spendingByCurrency: 'Spending by currency',
  formatBillCount: (count: number) => formatCount(count, 'bill'),
  report: {
    formatCardTitle: (year: number) => `Keep ${year} as a PDF`,
    cardMessage: 'Your figures, best places and best dishes, made on this phone.',
    share: 'Share PDF',
    failure: "Couldn't make the PDF. Check that your phone has free space, then try again.",
    formatFileName: (year: number) => `Dishmark-${year}.pdf`,
    title: 'A year at the table',
    formatSummary: (visitCount: number, placeCount: number) =>
      `${formatCount(visitCount, 'visit')} to ${formatCount(placeCount, 'place')}`,
    bestPlaces: 'Best places',
    mostVisited: 'Most visited',
    formatFooter: (date: string) => `Made with Dishmark on ${date}`,
  },
};
