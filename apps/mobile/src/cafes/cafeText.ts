import type { Recommendation } from '@/api/cafes';
import { formatCount } from '@/lib/plural';
import type { LocalCafe } from '@/offline/types';

const MAX_SUBJECT_COUNT = 3;

/** Returns text such as "Inês, Tomo and 2 others would go back". */
export function describeRecommendation({ followees, followeeCount }: Recommendation): string {
  const nameCount = followeeCount > MAX_SUBJECT_COUNT ? MAX_SUBJECT_COUNT - 1 : followeeCount;
  const subjects = followees
    .slice(0, nameCount)
    .map(({ displayName }) => displayName.replace(/\s.*/, ''));
  if (followeeCount > subjects.length) {
    subjects.push(formatCount(followeeCount - subjects.length, 'other'));
  }
  const list = [subjects.slice(0, -1).join(', '), subjects.at(-1)].filter(Boolean).join(' and ');
  return `${list} would go back`;
}

/** Is empty for a café that was added offline. */
export function formatAddress({ address, city }: Pick<LocalCafe, 'address' | 'city'>): string {
  return [address, city].filter(Boolean).join(', ');
}

/** Links to a map of the café, so that the message is useful without the app. */
export function buildShareText(cafe: LocalCafe): string {
  const [lat, lng] = [cafe.lat.toFixed(5), cafe.lng.toFixed(5)];
  const mapUrl = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`;
  return [cafe.name, formatAddress(cafe), mapUrl].filter(Boolean).join('\n');
}
