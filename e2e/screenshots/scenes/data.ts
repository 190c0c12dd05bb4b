import { chooseImportFile } from '../../support/importSteps';
import { STACK } from '../../support/stack';
import { saveNewVisit } from '../../support/visitSteps';
import { LONG_CAFE_NAME, LONG_NOTE } from '../longText';
import type { Scene } from '../scene';
import {
  failRequests,
  fillField,
  goOffline,
  overrideResponse,
  pressControl,
  waitForText,
  type Step,
} from '../steps';
import { FILL_VISIT_FORM } from './visits';

const IMPORT = { path: '/import', account: 'new' } as const;
const EXPORT = { path: '/export', account: 'new' } as const;
const VISIT_FORM = { path: '/cafes/{cafe}/log-visit', account: 'new' } as const;

const SPREADSHEET = `Name,Latitude,Longitude,Note,State
Cafe Ekberg,60.1647,24.9378,Try the Napoleon cake,go back
Cafe Engel,60.1689,24.9517,,
Picnic,60.16906,24.938,,
"${LONG_CAFE_NAME}",60.18,24.96,${LONG_NOTE},visited
Regatta,,,,
Nowhere,999,0,,`;

const REPEATED_ROWS = `Name,Latitude,Longitude,Note
Cafe Ekberg,60.1647,24.9378,${'Try the Napoleon cake. '.repeat(12)}
Cafe Ekberg,60.1647,24.9378,${'Book ahead for brunch. '.repeat(12)}`;

function chooseFile(content: string): Step {
  return (page) => chooseImportFile(page, 'Helsinki.csv', content);
}

const REVIEW_IMPORT = [chooseFile(SPREADSHEET), waitForText('Check the list')];

const QUEUE_VISIT = [goOffline, ...FILL_VISIT_FORM, saveNewVisit, pressControl(/will sync later/)];

const rejectQueuedVisit: Step = async (page) => {
  const json = { code: 'invalid', message: 'The date can’t be in the future.', fields: {} };
  await page.route(`${STACK.apiUrl}/visits`, (route) => route.fulfill({ status: 400, json }));
  await page.context().setOffline(false);
};

const createExport = pressControl('Create my export');
const PROGRESS = { processedCount: 84, totalCount: 200 };

export const DATA_SCENES: Scene[] = [
  { name: 'pending-changes/empty', path: '/pending-changes' },
  { name: 'pending-changes/offline', ...VISIT_FORM, steps: QUEUE_VISIT },
  {
    name: 'pending-changes/rejected',
    ...VISIT_FORM,
    steps: [...QUEUE_VISIT, rejectQueuedVisit, waitForText('The date can’t')],
  },

  { name: 'import/empty', ...IMPORT },
  { name: 'import/offline', ...IMPORT, steps: [goOffline] },
  { name: 'import/invalid', ...IMPORT, steps: [chooseFile('a,b\n1,2')] },
  {
    name: 'import/loading',
    ...IMPORT,
    beforeLoad: overrideResponse('/imports/*', { status: 'matching', ...PROGRESS }),
    steps: [chooseFile(SPREADSHEET), waitForText('Finding your cafés')],
  },
  {
    name: 'import/error',
    ...IMPORT,
    beforeLoad: overrideResponse('/imports/*', { status: 'failed' }),
    steps: [chooseFile(SPREADSHEET), waitForText('Start again')],
  },
  {
    name: 'import/no-positions',
    ...IMPORT,
    steps: [chooseFile('Name\nCafe Ekberg\nKappeli\nRegatta'), waitForText('Which city?')],
  },
  { name: 'import/review', ...IMPORT, steps: REVIEW_IMPORT },
  {
    name: 'import/add-city',
    ...IMPORT,
    steps: [
      ...REVIEW_IMPORT,
      pressControl(/^Choose a city/),
      fillField('Search a city', 'Hels'),
      waitForText('Finland'),
    ],
  },
  { name: 'import/choose-cafe', ...IMPORT, steps: [...REVIEW_IMPORT, pressControl(/^Picnic/)] },
  {
    name: 'import/repeated-rows',
    ...IMPORT,
    steps: [chooseFile(REPEATED_ROWS), waitForText('No café is saved twice')],
  },
  {
    name: 'import/notes-too-long',
    ...IMPORT,
    steps: [chooseFile(REPEATED_ROWS), pressControl('Save 1 café'), waitForText('Leave one out')],
  },
  {
    name: 'import/saved',
    ...IMPORT,
    steps: [
      ...REVIEW_IMPORT,
      pressControl(/^Save \d/),
      pressControl('Save the rest'),
      waitForText('Show my map'),
    ],
  },

  { name: 'export/empty', ...EXPORT },
  { name: 'export/offline', ...EXPORT, steps: [goOffline] },
  { name: 'export/error', ...EXPORT, steps: [failRequests, createExport] },
  {
    name: 'export/loading',
    ...EXPORT,
    beforeLoad: overrideResponse('/exports', { results: [{ status: 'building', ...PROGRESS }] }),
  },
  { name: 'export/ready', ...EXPORT, steps: [createExport, waitForText('Your export is ready')] },
];
