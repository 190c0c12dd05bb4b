import { countPassport, type StampedVisit } from './stamps';

const ORDINAL_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

function formatOrdinal(count: number): string {
  const isTeen = Math.floor(count / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[count % 10] ?? 'th');
  return ORDINAL_WORDS[count - 1] ?? `${count}${suffix}`;
}

/** Returns the most notable true statement about `stamp`, which is one of `stamps`. */
export function describeMilestone(stamp: StampedVisit, stamps: readonly StampedVisit[]): string {
  const { id, name, city, cityId, countryCode, countryName } = stamp.cafe;

  const visitCount = stamps.filter(({ cafe }) => cafe.id === id).length;
  if (visitCount > 1) return `Your ${formatOrdinal(visitCount)} stamp from ${name}.`;
  if (city === null || countryName === null) return 'A new café in your passport.';

  const countryStamps = stamps.filter(({ cafe }) => cafe.countryCode === countryCode);
  if (countryStamps.length === 1) return `Your first café in ${countryName}.`;

  const { cafeCount } = countPassport(stamps.filter(({ cafe }) => cafe.cityId === cityId));
  return `Your ${formatOrdinal(cafeCount)} café in ${city}.`;
}
