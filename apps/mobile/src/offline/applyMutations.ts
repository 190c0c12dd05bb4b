import type { SavedCafe, SaveState } from '@/api/types';

import type { Snapshot } from './snapshot';
import type {
  LocalCafe,
  LocalVisit,
  Mutation,
  MutationOf,
  OwnData,
  Queue,
  QueuedCafe,
  QueueEntry,
  VisitFields,
} from './types';
import { sortVisits } from './visitOrder';

interface Tables {
  visits: Map<string, LocalVisit>;
  savedCafes: Map<string, SavedCafe>;
  cafes: Map<string, LocalCafe>;
}

const UNKNOWN_CAFE_FIELDS = {
  address: null,
  city: null,
  cityId: null,
  countryCode: null,
  countryName: null,
  timeZone: null,
  hoursText: null,
  hoursValidUntil: null,
  openIntervals: null,
  website: null,
  isClosed: false,
};

/** These carry the member's own content, which stays visible and editable after a rejection. */
const CONTENT_TYPES = new Set<Mutation['type']>([
  'addCafe',
  'setCafeNote',
  'createVisit',
  'updateVisit',
  'addPhoto',
]);

const STATE_TYPES = new Set<Mutation['type']>([
  'saveCafe',
  'unsaveCafe',
  'deleteVisit',
  'deletePhoto',
]);

export function affectsOwnData({ mutation, status }: QueueEntry): boolean {
  return (
    CONTENT_TYPES.has(mutation.type) || (STATE_TYPES.has(mutation.type) && status !== 'rejected')
  );
}

/** The member's own data as it will be once the server has applied `queue`. */
export function applyMutations(snapshot: Snapshot, queue: Queue): OwnData {
  const entries = queue.filter(affectsOwnData);
  const tables: Tables = {
    visits: new Map(snapshot.visits),
    savedCafes: new Map(snapshot.savedCafes),
    cafes: new Map(snapshot.cafes),
  };
  for (const entry of entries) applyEntry(tables, entry);
  const rejectedVisits = extractRejectedVisits(tables, entries);
  return {
    ...tables,
    visits: sortVisits(tables.visits),
    rejectedVisits,
    isLoaded: snapshot.isLoaded,
  };
}

function extractRejectedVisits(tables: Tables, entries: Queue): Map<string, LocalVisit> {
  const rejectedVisits = new Map<string, LocalVisit>();
  for (const { mutation, status } of entries) {
    if (mutation.type !== 'createVisit' || status !== 'rejected') continue;
    const visit = tables.visits.get(mutation.visitId);
    if (visit) rejectedVisits.set(visit.id, visit);
    tables.visits.delete(mutation.visitId);
  }
  return rejectedVisits;
}

// The snapshot may already hold an entry's effect, or may have lost its target to another device.
function applyEntry(tables: Tables, { mutation, queuedAt, status }: QueueEntry) {
  switch (mutation.type) {
    case 'addCafe':
      addCafe(tables, mutation.cafe);
      break;
    case 'saveCafe':
      addCafe(tables, mutation.cafe);
      setSaveState(tables, mutation.cafe.id, mutation.state, queuedAt);
      break;
    case 'setCafeNote':
      updateRow(tables.savedCafes, mutation.cafeId, () => ({ note: mutation.note || null }));
      break;
    case 'unsaveCafe':
      tables.savedCafes.delete(mutation.cafeId);
      break;
    case 'createVisit':
      createVisit(tables, mutation, queuedAt);
      if (status === 'rejected') break;
      setSaveState(tables, mutation.cafe.id, getStateForAnswer(mutation.fields), queuedAt);
      break;
    case 'updateVisit':
      updateVisit(tables, mutation, queuedAt);
      break;
    case 'deleteVisit':
      tables.visits.delete(mutation.visitId);
      break;
    case 'addPhoto':
      updateRow(tables.visits, mutation.visitId, ({ photos }) => {
        const isStored = photos.some((photo) => photo.id === mutation.photo.id);
        return { photos: isStored ? photos : [...photos, mutation.photo] };
      });
      break;
    case 'deletePhoto':
      updateRow(tables.visits, mutation.visitId, ({ photos }) => ({
        photos: photos.filter((photo) => photo.id !== mutation.photoId),
      }));
      break;
  }
}

function updateRow<Row>(
  rows: Map<string, Row>,
  id: string,
  getChanges: (row: Row) => Partial<Row>,
) {
  const row = rows.get(id);
  if (row) rows.set(id, { ...row, ...getChanges(row) });
}

function addCafe(tables: Tables, cafe: QueuedCafe) {
  if (!tables.cafes.has(cafe.id)) tables.cafes.set(cafe.id, { ...UNKNOWN_CAFE_FIELDS, ...cafe });
}

function setSaveState(tables: Tables, cafeId: string, state: SaveState, updatedAt: string) {
  const note = tables.savedCafes.get(cafeId)?.note ?? null;
  tables.savedCafes.set(cafeId, { cafeId, state, note, updatedAt });
}

export function getStateForAnswer({ wouldGoBack }: VisitFields): SaveState {
  return wouldGoBack ? 'go_back' : 'visited';
}

function createVisit(tables: Tables, mutation: MutationOf<'createVisit'>, createdAt: string) {
  const { visitId: id, cafe, fields } = mutation;
  addCafe(tables, cafe);
  const visit = tables.visits.get(id) ?? {
    id,
    cafeId: cafe.id,
    hidden: false,
    photos: [],
    createdAt,
  };
  tables.visits.set(id, { ...visit, ...fields });
}

function updateVisit(tables: Tables, mutation: MutationOf<'updateVisit'>, updatedAt: string) {
  const previous = tables.visits.get(mutation.visitId);
  if (!previous) return;
  const visit = { ...previous, ...mutation.changes };
  tables.visits.set(visit.id, visit);
  if ('wouldGoBack' in mutation.changes && isLatestVisit(tables, visit)) {
    setSaveState(tables, visit.cafeId, getStateForAnswer(visit), updatedAt);
  }
}

function isLatestVisit(tables: Tables, { cafeId, visitedOn }: LocalVisit): boolean {
  return [...tables.visits.values()].every(
    (other) => other.cafeId !== cafeId || other.visitedOn <= visitedOn,
  );
}
