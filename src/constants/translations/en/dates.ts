export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  beforeNoon: 'am',
  afterNoon: 'pm',
  months:
    'January February March April May June July August September October November December'.split(
      ' ',
    ),
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
};
