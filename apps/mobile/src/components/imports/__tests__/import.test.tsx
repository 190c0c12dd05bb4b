import { screen } from '@testing-library/react-native';

import { buildCafe, buildSavedCafe } from '@/testing/builders';
import { buildError, buildPage, NO_CONTENT } from '@/testing/fakeHttp';
import { buildImport, buildImportRow } from '@/testing/importBuilders';
import { buildCity } from '@/testing/placeBuilders';
import { advanceTime, renderRoute } from '@/testing/renderRoute';
import { pressButton, pressControl, typeText } from '@/testing/userActions';

const DOCUMENT = { name: 'Coffee.csv', sizeBytes: 100, file: new Blob(['name']) };

const REVIEW = buildImport({
  rows: [
    buildImportRow(),
    buildImportRow({
      number: 3,
      name: 'Norr',
      outcome: 'ambiguous',
      cafe: null,
      candidateIds: ['east', 'west'],
    }),
    buildImportRow({ number: 4, name: 'Bica', outcome: 'new', cafe: null, newCafeKey: 4 }),
    buildImportRow({
      number: 5,
      name: null,
      outcome: 'skipped',
      cafe: null,
      skipReason: 'no_name_or_position',
    }),
  ],
  candidates: [
    buildCafe({ id: 'east', name: 'Norr East' }),
    buildCafe({ id: 'west', name: 'Norr West' }),
  ],
});

async function chooseFile(cafeImport = REVIEW, { document = DOCUMENT, ownData } = {}) {
  const app = await renderRoute('/import', {
    ownData,
    responses: {
      'POST /imports': { id: cafeImport.id },
      'GET /imports/{id}': cafeImport,
      'PUT /imports/{id}/cities': NO_CONTENT,
      'POST /imports/{id}/confirm': NO_CONTENT,
      'GET /geocode': buildPage([buildCity()]),
    },
  });
  app.device.pickDocument.mockResolvedValue(document);
  await pressButton('Choose a file');
  await advanceTime();
  return app;
}

describe('import', () => {
  it('says that it needs a connection', async () => {
    await renderRoute('/import', { isOnline: false });

    expect(screen.getByText('You’re offline. Importing needs a connection.')).toBeVisible();
  });

  it('rejects a file over 10 MB without uploading it', async () => {
    const { http } = await chooseFile(REVIEW, { document: { ...DOCUMENT, sizeBytes: 10_000_001 } });

    expect(screen.getByText(/larger than 10 MB/)).toBeVisible();
    expect(http.getRequests('POST /imports')).toEqual([]);
  });

  it('polls the progress of matching', async () => {
    const matching = buildImport({ status: 'matching', processedCount: 100, totalCount: 5000 });
    const { http } = await chooseFile(matching);

    http.respond({ 'GET /imports/{id}': { ...matching, processedCount: 2500 } });

    expect(await screen.findByText('2,500 of 5,000')).toBeVisible();
  });

  it('asks for a city when no row has a position', async () => {
    const row = buildImportRow({ outcome: 'skipped', cafe: null, skipReason: 'needs_city' });
    const { http } = await chooseFile(buildImport({ rows: [row] }));
    await typeText('Search a city', 'ber');
    await screen.findByText('Berlin');

    await pressButton(/Berlin/);

    expect(http.getRequests('PUT /imports/{id}/cities')).toMatchObject([
      { body: { cityIds: [2950159] } },
    ]);
  });

  it('says why a row was skipped', async () => {
    await chooseFile();

    expect(screen.getByText('Row 5 · It has no name or position')).toBeVisible();
  });

  it('shows where a new café would be added', async () => {
    await chooseFile();

    expect(screen.getByRole('checkbox', { name: /Bica/ })).toHaveTextContent(/60.17000, 24.94000/);
  });

  it('says that a saved café only gets its note', async () => {
    const ownData = { savedCafes: [buildSavedCafe()], cafes: [buildCafe()] };

    await chooseFile(buildImport({ rows: [buildImportRow({ note: 'Oat' })] }), { ownData });

    expect(screen.getByText('Already on your map. Only the note is added.')).toBeVisible();
  });

  it('says that a chosen branch is already saved', async () => {
    const savedCafes = [buildSavedCafe({ cafeId: 'west' })];
    await chooseFile(REVIEW, { ownData: { savedCafes, cafes: REVIEW.candidates } });
    await pressButton(/Choose from 2 cafés/);
    await pressControl('radio', /Norr West/);

    await pressButton('Done');

    expect(screen.getByText('Already on your map, and left as it is')).toBeVisible();
  });

  it('counts two rows of one café once', async () => {
    const rows = [buildImportRow({ note: 'Oat' }), buildImportRow({ number: 3, note: 'Buns' })];

    await chooseFile(buildImport({ rows }));

    expect(screen.getByRole('button', { name: 'Save 1 café' })).toBeVisible();
    expect(screen.getByText('2 rows selected. No café is saved twice.')).toBeVisible();
  });

  it('says why the confirmation is rejected', async () => {
    const { http } = await chooseFile();
    http.respond({ 'POST /imports/{id}/confirm': buildError(400, 'invalid', 'Leave one out.') });

    await pressButton('Save 1 café');

    expect(await screen.findByText('Leave one out.')).toBeVisible();
  });

  it('keeps the selections when the confirmation is rejected', async () => {
    const { http } = await chooseFile();
    http.respond({ 'POST /imports/{id}/confirm': buildError(400, 'invalid', 'Leave one out.') });
    await pressControl('checkbox', /Bica/);

    await pressButton('Save 2 cafés');
    await screen.findByText('Leave one out.');

    expect(screen.getByRole('checkbox', { name: /Bica/ })).toBeChecked();
  });

  it('hides the rejection once the selections change', async () => {
    const { http } = await chooseFile();
    http.respond({ 'POST /imports/{id}/confirm': buildError(400, 'invalid', 'Leave one out.') });
    await pressButton('Save 1 café');
    await screen.findByText('Leave one out.');

    await pressControl('checkbox', /Bica/);

    expect(screen.queryByText('Leave one out.')).toBeNull();
  });

  it('offers to add a place that was not found', async () => {
    const row = buildImportRow({ outcome: 'skipped', cafe: null, skipReason: 'not_in_city' });
    await chooseFile(buildImport({ rows: [row], cities: [buildCity()] }));

    await pressButton('Add Aurora by hand');

    expect(await screen.findByDisplayValue('Aurora')).toBeVisible();
  });

  it('shows only the rows of a pressed count', async () => {
    await chooseFile();

    await pressButton('Can be added: 1');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Bica/);
  });

  it('confirms exactly the selected rows', async () => {
    const { http } = await chooseFile();
    await pressControl('checkbox', /Café Aurora/);
    await pressControl('checkbox', /Bica/);
    await pressButton(/Choose from 2 cafés/);
    await pressControl('radio', /Norr West/);
    await pressButton('Done');

    await pressButton('Save 2 cafés');

    const choices = [
      { rowNumber: 3, cafeId: 'west' },
      { rowNumber: 4, cafeId: null },
    ];
    expect(http.getRequests('POST /imports/{id}/confirm')).toMatchObject([{ body: { choices } }]);
  });

  it('asks before it leaves out an undecided row', async () => {
    const { device, http } = await chooseFile();
    device.confirm.mockResolvedValue(false);

    await pressButton('Save 1 café');

    expect(device.confirm.mock.calls).toMatchObject([[{ title: 'Leave out 1 place?' }]]);
    expect(http.getRequests('POST /imports/{id}/confirm')).toEqual([]);
  });

  it('keeps the selections across a restart', async () => {
    const { restartApp } = await chooseFile();
    await pressControl('checkbox', /Bica/);

    await restartApp('/import');

    expect(screen.getByRole('checkbox', { name: /Bica/ })).toBeChecked();
  });

  it('leads from the result to the map', async () => {
    await chooseFile(buildImport({ status: 'saved', savedCount: 2 }));

    await pressButton('Show my map');

    expect(screen).toHavePathname('/');
  });

  it('starts again after a failure', async () => {
    await chooseFile(buildImport({ status: 'failed' }));

    await pressButton('Start again');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  });

  it('can discard an import that does not load', async () => {
    const { http, restartApp } = await chooseFile();
    http.respond({ 'GET /imports/{id}': buildError(500) });
    await restartApp('/import');
    await screen.findByText('Your import didn’t load');

    await pressButton('Discard import');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  });

  it('asks for the file again after the import expires', async () => {
    const { http, emitLiveEvent } = await chooseFile();
    http.respond({ 'GET /imports/{id}': buildError(404) });

    await emitLiveEvent('imports');

    expect(await screen.findByText(/Your last import expired/)).toBeVisible();
  });
});
