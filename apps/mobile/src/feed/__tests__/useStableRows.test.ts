import { act, renderHook } from '@testing-library/react-native';

import { useStableRows } from '../useStableRows';

/** Each letter of `ids` is one row. */
function buildProps(ids: string, { hasNextPage = false, hiddenIds = '' } = {}) {
  const rows = ids.split('').map((id) => ({ id }));
  return { rows, hasNextPage, isVisible: ({ id }) => !hiddenIds.includes(id) };
}

function renderRows(ids: string) {
  const { result, rerender } = renderHook(({ rows, ...options }) => useStableRows(rows, options), {
    initialProps: buildProps(ids),
  });
  const refetchRows = (fetchedIds: string, options?) => rerender(buildProps(fetchedIds, options));
  const getShownIds = () => result.current.rows.map((row) => row.id).join('');
  return { result, refetchRows, getShownIds };
}

it.each([
  ['withholds rows added at the top', 'ABCD', 'CD'],
  ['shows rows added at the end', 'CDEF', 'CDEF'],
  ['withholds new rows after the first shown row is deleted', 'ABD', 'D'],
  ['shows the new rows when none of the shown rows remains', 'AB', 'AB'],
])('%s', (_, fetchedIds, expectedIds) => {
  const { refetchRows, getShownIds } = renderRows('CD');

  refetchRows(fetchedIds);

  expect(getShownIds()).toBe(expectedIds);
});

it.each(['BC', 'AB'])('retains the rows that the page %s pushes to the next one', (fetchedIds) => {
  const { refetchRows, getShownIds } = renderRows('CD');

  refetchRows(fetchedIds, { hasNextPage: true });

  expect(getShownIds()).toBe('CD');
});

it('never shows a retained row again after it was hidden', () => {
  const { refetchRows, getShownIds } = renderRows('CD');
  refetchRows('AB', { hasNextPage: true, hiddenIds: 'C' });

  refetchRows('AB', { hasNextPage: true });

  expect(getShownIds()).toBe('D');
});

it.each(['ABCD', 'AB'])('shows the fetched rows %s on request', (fetchedIds) => {
  const { result, refetchRows, getShownIds } = renderRows('CD');
  refetchRows(fetchedIds, { hasNextPage: true });

  act(() => result.current.showNewRows());

  expect(getShownIds()).toBe(fetchedIds);
});
