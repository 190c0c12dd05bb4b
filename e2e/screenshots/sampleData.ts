import assert from 'node:assert';

import { createUniqueHandle, signInMember, type Session } from '../support/members';
import { HELSINKI } from '../support/records';
import { STACK } from '../support/stack';
import { createLongTextRecords } from './longText';

export type AccountName = 'demo' | 'moderator' | 'longText' | 'notOnboarded';

interface SampleData {
  sessions: Record<AccountName, Session>;
  /** The values of the `{placeholders}` in a scene's path. */
  ids: Record<string, string>;
}

/** Signs each account in once, because an address gets one code a minute. */
export default async function prepareSampleData(): Promise<void> {
  const demo = await signInMember(STACK, 'mara@example.com');
  const moderator = await signInMember(STACK, 'moderator@example.com');
  const notOnboarded = await signInMember(STACK, `${createUniqueHandle()}@example.com`);
  const longText = await createLongTextRecords();

  const { results: cafes } = await demo.api.get('/places/search', { query: HELSINKI });
  const { results: feed } = await demo.api.get('/feeds/following');
  const { visits } = await demo.api.get('/me/changes', { query: { sinceRevision: 0 } });
  const cafe = cafes.find((row) => row.name === 'Café Aalto');
  const unvisitedCafe = cafes.find((row) => row.stats.visitorCount === 0 && !row.hoursText);
  const visit = feed.find((row) => row.profile.id !== demo.me.id && row.photos.length > 1);
  const ownVisit = visits.findLast((row) => row.photos.length > 0);
  assert(cafe && unvisitedCafe && visit && ownVisit, 'The demo data lacks a record for a scene.');

  const sampleData: SampleData = {
    sessions: { demo, moderator, notOnboarded, longText: longText.viewer },
    ids: {
      me: demo.me.id,
      member: visit.profile.id,
      cafe: cafe.id,
      unvisitedCafe: unvisitedCafe.id,
      visit: visit.id,
      ownVisit: ownVisit.id,
      unknown: crypto.randomUUID(),
      ...longText.ids,
    },
  };
  process.env.SAMPLE_DATA = JSON.stringify(sampleData);
}

export function getSampleData(): SampleData {
  return JSON.parse(process.env.SAMPLE_DATA ?? '') as SampleData;
}
