import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getToday } from '@/lib/calendarDate';
import { formatCount } from '@/lib/plural';
import { useEnqueue, useLocalState, useOwnData } from '@/offline/hooks';
import type { LocalVisit, Mutation, QueuedCafe } from '@/offline/types';
import { useDraftPhotos } from '@/photos/useDraftPhotos';

import { useVisitDraft } from './useVisitDraft';
import { buildPhotoMutations, buildUpdateMutations, createDraft } from './visitDraft';
import {
  createEmptyValues,
  findDuplicateVisit,
  getLastVisibility,
  toFormValues,
  toVisitFields,
  validateVisitForm,
  type VisitFormErrors,
  type VisitFormValues,
} from './visitForm';

export interface VisitFormOptions {
  cafe: QueuedCafe;
  /** The visit to edit. Without it, the form logs a new one. */
  visit?: LocalVisit;
  onSaved: (visitId: string) => void;
}

type SubmitStatus = 'unsubmitted' | 'invalid' | 'failed' | 'saved';

function describeSubmitError(status: SubmitStatus, errorCount: number): string | null {
  if (status === 'failed') return 'Your phone couldn’t store this visit. Free up some space.';
  if (status !== 'invalid' || errorCount === 0) return null;
  return `${formatCount(errorCount, 'thing')} to fix above before saving.`;
}

export function useVisitForm({ cafe, visit, onSaved }: VisitFormOptions) {
  const { visits } = useOwnData();
  const enqueue = useEnqueue();
  const [today] = useState(getToday);
  const [visitId] = useState(() => visit?.id ?? randomUUID());
  const [emptyValues] = useState(() =>
    createEmptyValues(today, getLastVisibility(visits.values())),
  );
  const [status, setStatus] = useState<SubmitStatus>('unsubmitted');
  const acceptedDate = useLocalState(({ snapshot }) => snapshot.visits.get(visitId)?.visitedOn);

  const original = visit ? toFormValues(visit) : emptyValues;
  const { draft, setDraft, isRestored, releaseDraft } = useVisitDraft({
    path: visit ? `/visits/${visitId}/edit` : `/cafes/${cafe.id}/log-visit`,
    original,
    // A restored draft keeps the defaults that it showed, even if they have changed since.
    emptyDraft: createDraft(visit ? {} : emptyValues),
    discardTitle: visit ? 'Discard your changes?' : 'Discard this visit?',
  });
  const draftPhotos = useDraftPhotos(draft, setDraft, visit?.photos ?? []);

  const values = { ...original, ...draft.edits };
  // The date that the server holds stays valid, even in a time zone where it is still tomorrow.
  const isDateAccepted = values.visitedOn === acceptedDate;
  const duplicateVisit = isDateAccepted
    ? undefined
    : findDuplicateVisit(visits.values(), { id: visitId, cafeId: cafe.id, ...values });
  const errors = validateVisitForm(values, {
    latestDate: isDateAccepted ? values.visitedOn : today,
    isDateTaken: duplicateVisit !== undefined,
  });
  const errorCount = Object.keys(errors).length;
  const { visitedOn, drink, note } = errors;
  const visibleErrors: VisitFormErrors =
    status === 'unsubmitted' ? { visitedOn, drink, note } : errors;

  function setValues(edits: Partial<VisitFormValues>) {
    setDraft((current) => ({ ...current, edits: { ...current.edits, ...edits } }));
  }

  function saveVisit() {
    const fields = toVisitFields(values);
    if (!fields || errorCount > 0) {
      setStatus('invalid');
      return;
    }
    const visitMutations: Mutation[] = visit
      ? buildUpdateMutations(visit, fields)
      : [{ type: 'createVisit', visitId, cafe, fields }];
    try {
      enqueue(...visitMutations, ...buildPhotoMutations(draft, visitId));
    } catch {
      setStatus('failed');
      return;
    }
    setStatus('saved');
    releaseDraft();
    onSaved(visitId);
  }

  return {
    today,
    values,
    setValues,
    errors: visibleErrors,
    submitError: describeSubmitError(status, errorCount),
    duplicateVisit,
    draftPhotos,
    isRestored,
    isBusy: status === 'saved' || draft.isAwaitingPhotos,
    saveVisit,
  };
}
