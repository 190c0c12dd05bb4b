import { buildVisit, buildVisitFields } from '@/testing/builders';

import {
  findDuplicateVisit,
  getLastVisibility,
  toFormValues,
  toVisitFields,
  validateVisitForm,
} from '../visitForm';

const values = toFormValues(buildVisitFields({ visitedOn: '2025-03-14' }));
const limits = { latestDate: '2025-03-14', isDateTaken: false };

describe('validateVisitForm', () => {
  it('accepts text at its limit, counting an emoji once', () => {
    const texts = { drink: '🍵'.repeat(40), note: `${'x'.repeat(500)}\n` };

    expect(validateVisitForm({ ...values, ...texts }, limits)).toEqual({});
  });

  it.each([
    ['cupScore', null, 'Rate the cup'],
    ['roomScore', null, 'Rate the room'],
    ['wouldGoBack', null, 'Choose Yes or No'],
    ['visitedOn', '2025-03-15', 'A visit can’t be in the future'],
    ['drink', 'x'.repeat(41), 'Keep the drink to 40 characters'],
    ['note', 'x'.repeat(501), 'Keep the note to 500 characters'],
  ])('rejects an invalid %s (case %#)', (field, value, expectedMessage) => {
    const errors = validateVisitForm({ ...values, [field]: value }, limits);

    expect(errors).toEqual({ [field]: expectedMessage });
  });
});

describe('toVisitFields', () => {
  it('trims text and turns blank text into null', () => {
    const fields = toVisitFields({ ...values, drink: ' Cortado ', note: ' \n' });

    expect(fields).toMatchObject({ drink: 'Cortado', note: null });
  });

  it('takes No as an answer', () => {
    expect(toVisitFields({ ...values, wouldGoBack: false })?.wouldGoBack).toBe(false);
  });
});

describe('findDuplicateVisit', () => {
  it.each([
    ['another visit on that date', { id: 'visit-2' }, 'visit-2'],
    ['the visit itself', {}, undefined],
    ['another date', { id: 'visit-2', visitedOn: '2025-03-01' }, undefined],
    ['another café', { id: 'visit-2', cafeId: 'cafe-2' }, undefined],
  ])('judges %s', (_name, fields, expectedId) => {
    expect(findDuplicateVisit([buildVisit(fields)], buildVisit())?.id).toBe(expectedId);
  });
});

describe('getLastVisibility', () => {
  it('is public at first', () => {
    expect(getLastVisibility([])).toBe('public');
  });

  it('follows the visit that was logged last, whatever its date', () => {
    const visits = [
      buildVisit({
        createdAt: '2025-03-15T10:00:00Z',
        visitedOn: '2020-01-01',
        visibility: 'private',
      }),
      buildVisit({ createdAt: '2025-03-14T10:00:00Z', visibility: 'followers' }),
    ];

    expect(getLastVisibility(visits)).toBe('private');
  });
});
