import { screen } from '@testing-library/react-native';

import type { ReportGroup } from '@/api/reports';
import { buildCafe, buildMe, buildPhoto, buildProfile, createBuilder } from '@/testing/builders';
import { buildError, buildPage } from '@/testing/fakeHttp';
import { renderRoute } from '@/testing/renderRoute';
import { pressButton, pressControl, typeText } from '@/testing/userActions';

const MODERATOR = buildMe({ isModerator: true });

const buildGroup = createBuilder<ReportGroup>({
  id: 'report-1',
  targetType: 'comment',
  targetId: 'comment-1',
  reason: 'spam',
  createdAt: '2025-03-14T10:00:00Z',
  author: buildProfile(),
  cafe: null,
  photos: [],
  reportedTexts: ['Buy my beans'],
  reasons: [{ reason: 'spam', reportCount: 2 }],
  details: [],
});

it.each(['/reports', '/cafes/cafe-1/correct'])('opens %s for moderators only', async (path) => {
  await renderRoute(path);

  expect(screen).toHavePathname('/');
});

describe('report form', () => {
  const renderForm = () => renderRoute('/report?targetType=cafe&targetId=cafe-1');

  it('sends the reason and the details', async () => {
    const { http } = await renderForm();
    await pressControl('radio', 'Closed for good');
    await typeText('Details (optional)', 'It is a bank now.');

    await pressButton('Send report');

    expect(http.getRequests('POST /reports').map((request) => request.body)).toEqual([
      { targetType: 'cafe', targetId: 'cafe-1', reason: 'closed', details: 'It is a bank now.' },
    ]);
  });

  it('asks for a reason', async () => {
    await renderForm();

    await pressButton('Send report');

    expect(screen.getByText('Choose a reason first.')).toBeVisible();
  });
});

describe('Reports screen', () => {
  function renderReports(groups = [buildGroup()]) {
    return renderRoute('/reports', {
      me: MODERATOR,
      responses: { 'GET /reports': buildPage(groups) },
    });
  }

  it('shows the content and the reasons', async () => {
    await renderReports();

    expect(screen.getByText('Buy my beans')).toBeVisible();
    expect(screen.getByText('Spam × 2')).toBeVisible();
  });

  it('shows every photo of a reported visit', async () => {
    const photos = [buildPhoto(), buildPhoto({ id: 'photo-2' })];

    await renderReports([buildGroup({ targetType: 'visit', photos })]);

    expect(screen.getAllByLabelText('Reported photo')).toHaveLength(2);
  });

  it.each([
    ['Hide', 'hide'],
    ['Dismiss', 'dismiss'],
    ['Suspend Jonas Weber', 'suspend'],
  ])('settles a report with %s', async (name, action) => {
    const { http } = await renderReports();
    http.respond({
      [`POST /reports/report-1/${action}`]: () =>
        void http.respond({ 'GET /reports': buildPage([]) }),
    });

    await pressButton(name);

    expect(screen.getByRole('heading', { name: 'No open reports' })).toBeVisible();
  });

  it('suspends nobody without confirmation', async () => {
    const { device, http } = await renderReports();
    device.confirm.mockResolvedValue(false);

    await pressButton('Suspend Jonas Weber');

    expect(http.getRequests('POST /reports/report-1/suspend')).toEqual([]);
  });

  it('says that moderating needs a connection', async () => {
    const { setOnline } = await renderReports();

    await setOnline(false);

    expect(screen.getByText(/Moderating needs a connection/)).toBeVisible();
  });

  it('leads from a reported café to its correction', async () => {
    await renderReports([buildGroup({ targetType: 'cafe', targetId: 'cafe-1', author: null })]);

    await pressButton('Correct');

    expect(screen).toHavePathname('/cafes/cafe-1/correct');
  });
});

describe('café correction', () => {
  function renderCorrection(patchResponse: object) {
    return renderRoute('/cafes/cafe-1/correct', {
      me: MODERATOR,
      responses: {
        'GET /moderation/cafes/cafe-1': buildCafe(),
        'PATCH /moderation/cafes/cafe-1': patchResponse,
      },
    });
  }

  it('closes the café', async () => {
    const { http } = await renderCorrection(buildCafe({ isClosed: true }));
    await pressControl('switch', 'Closed for good');

    await pressButton('Save correction');

    expect(http.getRequests('PATCH /moderation/cafes/cafe-1')[0].body).toEqual({ isClosed: true });
  });

  it('says that it needs a connection', async () => {
    const { setOnline } = await renderCorrection(buildCafe());

    await setOnline(false);

    expect(screen.getByText(/Correcting a café needs a connection/)).toBeVisible();
  });

  it('shows the server’s message beside an invalid field', async () => {
    await renderCorrection(
      buildError(400, 'invalid', 'Invalid.', { website: ['Enter a valid URL.'] }),
    );
    await typeText('Website', 'regatta');

    await pressButton('Save correction');

    expect(screen.getByText('Enter a valid URL.')).toBeVisible();
  });
});
