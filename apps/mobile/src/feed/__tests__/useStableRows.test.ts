import { act, renderHook } from '@testing-library/react-native';

import { useStableRows } from '../useStableRows';

/** Each letter of `ids` is one row. */
function renderRows(ids: string) {
  const { result, rerender } = renderHook(
    (fetchedIds: string) => useStableRows(fetchedIds.split('').map((id) => ({ id }))),
    { initialProps: ids },
  );
  const getShownIds = () => result.current.rows.map((row) => row.id).join('');
  return { result, refetchRows: rerender, getShownIds };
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

it('shows the withheld rows on request', () => {
  const { result, refetchRows, getShownIds } = renderRows('CD');
  refetchRows('ABCD');

  act(() => result.current.showNewRows());

  expect(getShownIds()).toBe('ABCD');
});
