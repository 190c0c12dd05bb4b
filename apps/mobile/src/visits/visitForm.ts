import type { Visibility } from '@/api/types';
import { countCharacters } from '@/lib/text';
import type { LocalVisit, VisitFields } from '@/offline/types';

const MAX_DRINK_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PHOTO_COUNT = 4;

/** A visit as the form holds it: text is as typed, and an unanswered question is null. */
export interface VisitFormValues {
  visitedOn: string;
  drink: string;
  cupScore: number | null;
  roomScore: number | null;
  wouldGoBack: boolean | null;
  note: string;
  visibility: Visibility;
}

export type VisitFormErrors = Partial<Record<keyof VisitFormValues, string>>;

/** Read from the visits, so that a member's choice of "Private" also holds on a new phone. */
export function getLastVisibility(visits: Iterable<LocalVisit>): Visibility {
  let lastVisit: LocalVisit | undefined;
  for (const visit of visits) {
    if (!lastVisit || visit.createdAt >= lastVisit.createdAt) lastVisit = visit;
  }
  return lastVisit?.visibility ?? 'public';
}

export function createEmptyValues(today: string, visibility: Visibility): VisitFormValues {
  return {
    visitedOn: today,
    drink: '',
    cupScore: null,
    roomScore: null,
    wouldGoBack: null,
    note: '',
    visibility,
  };
}

export function toFormValues(visit: VisitFields): VisitFormValues {
  const { visitedOn, cupScore, roomScore, wouldGoBack, visibility } = visit;
  const texts = { drink: visit.drink ?? '', note: visit.note ?? '' };
  return { visitedOn, cupScore, roomScore, wouldGoBack, visibility, ...texts };
}

/** Returns null while a required question is unanswered. */
export function toVisitFields(values: VisitFormValues): VisitFields | null {
  const { cupScore, roomScore, wouldGoBack } = values;
  if (cupScore === null || roomScore === null || wouldGoBack === null) return null;
  const texts = { drink: values.drink.trim() || null, note: values.note.trim() || null };
  return { ...values, cupScore, roomScore, wouldGoBack, ...texts };
}

/** Returns another visit to the same café on the same date. */
export function findDuplicateVisit(
  visits: Iterable<LocalVisit>,
  { id, cafeId, visitedOn }: Pick<LocalVisit, 'id' | 'cafeId' | 'visitedOn'>,
): LocalVisit | undefined {
  return Array.from(visits).find(
    (visit) => visit.cafeId === cafeId && visit.visitedOn === visitedOn && visit.id !== id,
  );
}

interface DateLimits {
  latestDate: string;
  isDateTaken: boolean;
}

export function validateVisitForm(
  values: VisitFormValues,
  { latestDate, isDateTaken }: DateLimits,
): VisitFormErrors {
  const errors: VisitFormErrors = {};
  if (values.cupScore === null) errors.cupScore = 'Rate the cup';
  if (values.roomScore === null) errors.roomScore = 'Rate the room';
  if (values.wouldGoBack === null) errors.wouldGoBack = 'Choose Yes or No';
  if (values.visitedOn > latestDate) errors.visitedOn = 'A visit can’t be in the future';
  if (isDateTaken) errors.visitedOn = 'You already logged this café today';
  if (countCharacters(values.drink.trim()) > MAX_DRINK_LENGTH) {
    errors.drink = `Keep the drink to ${MAX_DRINK_LENGTH} characters`;
  }
  if (countCharacters(values.note.trim()) > MAX_NOTE_LENGTH) {
    errors.note = `Keep the note to ${MAX_NOTE_LENGTH} characters`;
  }
  return errors;
}
