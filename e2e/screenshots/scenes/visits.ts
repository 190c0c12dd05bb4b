import { answerRequiredQuestions, takePhoto } from '../../support/visitSteps';
import { defineRequestScenes, type Scene } from '../scene';
import { fillField, pressControl, scrollToEnd, type Step } from '../steps';

const FORM_PATH = '/cafes/{unvisitedCafe}/log-visit';

export const FILL_VISIT_FORM: Step[] = [
  answerRequiredQuestions,
  pressControl('Flat white', 'checkbox'),
  fillField('Note', 'Apricot and cocoa. Quiet upstairs.'),
  takePhoto,
];

/** Plays the open visit's stamp animation, and stops the clock before that screen closes itself. */
export const showNewStamp: Step = async (page) => {
  await page.clock.install();
  await page.goto(`${page.url()}/stamp`);
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await page.clock.runFor(1500);
};

export const VISIT_SCENES: Scene[] = [
  ...defineRequestScenes('log-visit', { path: FORM_PATH }),
  { name: 'log-visit/filled', path: FORM_PATH, steps: FILL_VISIT_FORM },
  { name: 'log-visit/invalid', path: FORM_PATH, steps: [pressControl('Save visit')] },
  { name: 'log-visit/date-picker', path: FORM_PATH, steps: [pressControl(/^Date/)] },
  { name: 'log-visit/camera-denied', path: FORM_PATH, device: { cameraPermission: 'blocked' } },

  ...defineRequestScenes('visit', { path: '/visits/{visit}' }),
  { name: 'visit/not-found', path: '/visits/{unknown}' },
  { name: 'visit/comments', path: '/visits/{visit}', steps: [scrollToEnd] },
  { name: 'visit/own', path: '/visits/{ownVisit}' },
  {
    name: 'visit/delete-dialog',
    path: '/visits/{ownVisit}',
    steps: [pressControl('Delete visit')],
  },
  ...defineRequestScenes('edit-visit', { path: '/visits/{ownVisit}/edit' }),
  { name: 'stamp/content', path: '/visits/{ownVisit}', steps: [showNewStamp] },

  ...defineRequestScenes('passport', { path: '/passport' }),
  { name: 'passport/empty', path: '/passport', account: 'new' },
  { name: 'passport/trips', path: '/passport', steps: [scrollToEnd] },
  ...defineRequestScenes('growth', { path: '/growth' }),
  { name: 'growth/empty', path: '/growth', account: 'new' },
  { name: 'growth/rankings', path: '/growth', steps: [scrollToEnd] },
  { name: 'share/passport', path: '/passport', steps: [pressControl('Share passport')] },
  { name: 'share/stamp', path: '/visits/{ownVisit}', steps: [pressControl('Share stamp')] },
];
