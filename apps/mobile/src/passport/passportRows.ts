import { groupBy, type Group } from '@/lib/groupBy';

import type { StampedVisit } from './stamps';

export const STAMPS_PER_ROW = 3;

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** The passport's pages as one flat list, which can be virtualised. */
export type PassportRow =
  | { type: 'country'; id: string; name: string; flag: string | null }
  | { type: 'city'; id: string; name: string; stampCount: number }
  | { type: 'stamps'; id: string; stamps: StampedVisit[] }
  | { type: 'pageEnd'; id: string };

function formatFlag(countryCode: string): string {
  return Array.from(countryCode, (letter) =>
    String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  ).join('');
}

function buildCityRows(stamps: Group<StampedVisit>): PassportRow[] {
  const { cityId, city } = stamps[0].cafe;
  const id = `city:${String(cityId)}`;
  const rows: PassportRow[] = [
    { type: 'city', id, name: city ?? 'Waiting to sync', stampCount: stamps.length },
  ];
  for (let index = 0; index < stamps.length; index += STAMPS_PER_ROW) {
    const rowStamps = stamps.slice(index, index + STAMPS_PER_ROW);
    rows.push({ type: 'stamps', id: `${id}:${index}`, stamps: rowStamps });
  }
  return rows;
}

function buildCountryRows(cityGroups: Group<Group<StampedVisit>>): PassportRow[] {
  const { countryCode, countryName } = cityGroups[0][0].cafe;
  const id = `country:${String(countryCode)}`;
  const flag = countryCode === null ? null : formatFlag(countryCode);
  return [
    { type: 'country', id, name: countryName ?? 'Just added', flag },
    ...cityGroups.flatMap(buildCityRows),
    { type: 'pageEnd', id: `${id}:end` },
  ];
}

/** Groups `stamps` by country and then by city, and keeps their order. */
export function buildPassportRows(stamps: readonly StampedVisit[]): PassportRow[] {
  const cityGroups = groupBy(stamps, ({ cafe }) => cafe.cityId).values();
  const cityGroupsByCountry = groupBy(cityGroups, ([stamp]) => stamp.cafe.countryCode);
  return Array.from(cityGroupsByCountry.values()).flatMap(buildCountryRows);
}
