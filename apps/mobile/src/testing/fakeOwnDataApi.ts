import type { CafeWithHours, Changes, OwnVisit, SavedCafe, SaveState } from '@/api/types';
import { MAX_PHOTO_COUNT } from '@/visits/visitForm';

import { buildCafe, buildPhoto, buildSavedCafe, buildVisit } from './builders';
import {
  buildError,
  buildPage,
  NO_CONTENT,
  type FakeHandler,
  type FakeResponses,
} from './fakeHttp';

const DELETED = buildError(410, 'deleted', 'This was deleted.');
const DUPLICATE = buildError(409, 'duplicate_visit', 'You already logged this café today');
const NOT_FOUND = buildError(404, 'not_found', 'Not found.');
const PHOTO_LIMIT = buildError(409, 'photo_limit', 'A visit can have up to 4 photos.');

export interface OwnDataRows {
  visits?: OwnVisit[];
  savedCafes?: SavedCafe[];
  cafes?: CafeWithHours[];
  /** Makes a write to a café that is not in `cafes` a 404. Otherwise it is `buildCafe({ id })`. */
  rejectsUnknownCafes?: boolean;
}

export interface FakeOwnDataApi {
  responses: FakeResponses;
  getChanges: (sinceRevision?: number, pageSize?: number) => Changes;
}

/** The server's rules for one member's visits, photos and saved cafés. A null row is a tombstone. */
export function createFakeOwnDataApi(rows: OwnDataRows = {}): FakeOwnDataApi {
  const cafes = new Map(rows.cafes?.map((cafe) => [cafe.id, cafe]));
  const visits = new Map<string, OwnVisit | null>();
  const savedCafes = new Map<string, SavedCafe | null>();
  const deletedPhotoIds = new Set<string>();
  /** By visit id or café id. A row is reported only at the revision of its last change. */
  const rowRevisions = new Map<string, number>();
  let lastRevision = 0;

  const getCafe = (id: string) => cafes.get(id) ?? buildCafe({ id });
  const isCafeUnknown = (id: string) => rows.rejectsUnknownCafes === true && !cafes.has(id);

  function writeRow<Row>(table: Map<string, Row>, id: string, row: Row): Row | undefined {
    if (JSON.stringify(row) !== JSON.stringify(table.get(id))) rowRevisions.set(id, ++lastRevision);
    table.set(id, row);
    return row ?? undefined;
  }

  function setSaveState(cafeId: string, state: SaveState) {
    return writeRow(
      savedCafes,
      cafeId,
      buildSavedCafe({ ...savedCafes.get(cafeId), cafeId, state }),
    );
  }

  function saveVisit(visit: OwnVisit, previous?: OwnVisit) {
    const otherDates = [...visits.values()].flatMap((other) =>
      other?.cafeId === visit.cafeId && other.id !== visit.id ? [other.visitedOn] : [],
    );
    if (otherDates.includes(visit.visitedOn)) return DUPLICATE;
    const isLatest = otherDates.every((date) => date < visit.visitedOn);
    if (!previous || (isLatest && visit.wouldGoBack !== previous.wouldGoBack)) {
      setSaveState(visit.cafeId, visit.wouldGoBack ? 'go_back' : 'visited');
    }
    return writeRow(visits, visit.id, visit);
  }

  function addPhoto(visit: OwnVisit, id: string) {
    const photo = buildPhoto({ id, storageKey: `key-${id}` });
    if (deletedPhotoIds.has(id)) return DELETED;
    if (visit.photos.some((other) => other.id === id)) return photo;
    if (visit.photos.length >= MAX_PHOTO_COUNT) return PHOTO_LIMIT;
    writeRow(visits, visit.id, { ...visit, photos: [...visit.photos, photo] });
    return photo;
  }

  function createVisitHandler(
    handleRequest: (visit: OwnVisit, body: unknown) => unknown,
  ): FakeHandler {
    return ({ path: { id = '' }, body }) => {
      const visit = visits.get(id);
      if (visit === undefined) return NOT_FOUND;
      return visit ? handleRequest(visit, body) : DELETED;
    };
  }

  function getChanges(sinceRevision = 0, pageSize = Infinity): Changes {
    const revision = Math.min(lastRevision, sinceRevision + pageSize);
    const ids = [...rowRevisions].flatMap(([id, rowRevision]) =>
      rowRevision > sinceRevision && rowRevision <= revision ? [id] : [],
    );
    const changedVisits = ids.flatMap((id) => visits.get(id) ?? []);
    const changedSavedCafes = ids.flatMap((id) => savedCafes.get(id) ?? []);
    const cafeIds = new Set([...changedVisits, ...changedSavedCafes].map((row) => row.cafeId));
    return {
      revision,
      hasMore: revision < lastRevision,
      visits: changedVisits,
      savedCafes: changedSavedCafes,
      cafes: [...cafeIds].map(getCafe),
      deletedVisitIds: ids.filter((id) => visits.get(id) === null),
      deletedSavedCafeIds: ids.filter((id) => savedCafes.get(id) === null),
    };
  }

  const responses: Record<string, FakeHandler> = {
    'GET /me/changes': ({ query }) => getChanges(Number(query.sinceRevision)),
    'GET /cafes': ({ query }) => buildPage(String(query.ids).split(',').map(getCafe)),
    'POST /cafes': ({ body }) => {
      const cafe = buildCafe(body as Partial<CafeWithHours>);
      cafes.set(cafe.id, cafe);
      return cafe;
    },
    'PUT /saved-cafes/{id}': ({ path: { id = '' }, body }) =>
      isCafeUnknown(id) ? NOT_FOUND : setSaveState(id, (body as SavedCafe).state),
    'PATCH /saved-cafes/{id}': ({ path: { id = '' }, body }) => {
      const savedCafe = savedCafes.get(id);
      if (savedCafe === undefined) return NOT_FOUND;
      return savedCafe ? writeRow(savedCafes, id, { ...savedCafe, ...(body as object) }) : DELETED;
    },
    'DELETE /saved-cafes/{id}': ({ path: { id = '' } }) => {
      if (savedCafes.get(id)) writeRow(savedCafes, id, null);
    },
    'POST /visits': ({ body }) => {
      const visit = buildVisit(body as Partial<OwnVisit>);
      if (isCafeUnknown(visit.cafeId)) return NOT_FOUND;
      return visits.has(visit.id) ? (visits.get(visit.id) ?? DELETED) : saveVisit(visit);
    },
    'PATCH /visits/{id}': createVisitHandler((visit, body) =>
      saveVisit({ ...visit, ...(body as object) }, visit),
    ),
    'DELETE /visits/{id}': ({ path: { id = '' } }) => writeRow(visits, id, null),
    'POST /visits/{id}/photos': createVisitHandler((visit, body) =>
      addPhoto(visit, (body as { id: string }).id),
    ),
    'DELETE /visits/{id}/photos/{photoId}': ({ path: { id = '', photoId = '' } }) => {
      const visit = visits.get(id);
      if (!visit) return visit === null ? NO_CONTENT : NOT_FOUND;
      deletedPhotoIds.add(photoId);
      const photos = visit.photos.filter((photo) => photo.id !== photoId);
      writeRow(visits, id, { ...visit, photos });
      return NO_CONTENT;
    },
  };

  for (const visit of rows.visits ?? []) writeRow(visits, visit.id, visit);
  for (const savedCafe of rows.savedCafes ?? []) writeRow(savedCafes, savedCafe.cafeId, savedCafe);

  return { responses, getChanges };
}
