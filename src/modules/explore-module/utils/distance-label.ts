import { strings } from '@/constants/translations/en';
import { roundToTenth } from '@/utils/number';

/** Rounds to 10 m below a kilometre, and to 100 m from there. */
export function formatDistanceLabel(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000
    ? strings.explore.formatMetres(roundedM)
    : strings.explore.formatKilometres(roundToTenth(distanceM / 1000));
}
