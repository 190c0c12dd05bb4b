import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { RequestBody } from '@/api/client';
import type { Cafe, OwnVisit, Photo } from '@/api/types';
import { getToday } from '@/lib/calendarDate';

import type { Member } from './members';

export const PHOTO_PATH = path.join(__dirname, 'photo.jpg');
export const HELSINKI = { lat: 60.168, lng: 24.9442 };

/** Returns the bundled cafés nearest to the preview's position. Every test sees the same ones. */
export async function listNearbyCafes({ api }: Member): Promise<[Cafe, Cafe, ...Cafe[]]> {
  const { results } = await api.get('/places/search', { query: HELSINKI });
  const [first, second, ...others] = results;
  if (!first || !second) throw new Error('Expected at least 2 bundled cafés in Helsinki.');
  return [first, second, ...others];
}

/** Adds a café that no other test uses, by default in Lisbon, away from the bundled ones. */
export function addCafe(
  { api }: Member,
  fields: Partial<RequestBody<'post', '/cafes'>> = {},
): Promise<Cafe> {
  const defaults = { name: `Café ${randomInt(100_000, 1_000_000)}`, lat: 38.7139, lng: -9.1394 };
  return api.post('/cafes', { body: { id: randomUUID(), ...defaults, ...fields } });
}

export function logVisit(
  { api }: Member,
  cafe: { id: string },
  fields: Partial<RequestBody<'post', '/visits'>> = {},
): Promise<OwnVisit> {
  return api.post('/visits', {
    body: {
      id: randomUUID(),
      cafeId: cafe.id,
      visitedOn: getToday(),
      cupScore: 4,
      roomScore: 3,
      wouldGoBack: true,
      visibility: 'public',
      ...fields,
    },
  });
}

export async function followMember({ api }: Member, followee: Member): Promise<void> {
  await api.put('/follows/{profile_id}', { path: { profile_id: followee.me.id } });
}

export function uploadPhoto({ api }: Member, visit: { id: string }): Promise<Photo> {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('file', new Blob([readFileSync(PHOTO_PATH)], { type: 'image/jpeg' }), 'photo.jpg');
  return api.post('/visits/{visit_id}/photos', { path: { visit_id: visit.id }, body });
}
