import { screen } from '@testing-library/react-native';

import { buildError, buildPage } from '@/testing/fakeHttp';
import { buildExport } from '@/testing/importBuilders';
import { renderRoute } from '@/testing/renderRoute';
import { pressButton } from '@/testing/userActions';

describe('export', () => {
  const renderExport = (...exports) =>
    renderRoute('/export', { responses: { 'GET /exports': buildPage(exports) } });

  it('shows progress once started', async () => {
    const building = buildExport({ status: 'building', processedCount: 20, totalCount: 80 });
    const { http } = await renderExport();
    http.respond({ 'POST /exports': building, 'GET /exports': buildPage([building]) });

    await pressButton('Create my export');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  it('downloads the archive with the access token and shares it', async () => {
    const { device } = await renderExport(buildExport());

    await pressButton('Save or share (3.4 MB)');

    expect(device.shareRemoteFile).toHaveBeenCalledWith({
      url: `${device.apiUrl}/exports/export-1/archive`,
      headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
      fileName: 'cupstamp-2025-03-14.zip',
      mimeType: 'application/zip',
    });
  });

  it('reports a failed download', async () => {
    const { device } = await renderExport(buildExport());
    device.shareRemoteFile.mockRejectedValue(new Error('Connection reset'));

    await pressButton(/Save or share/);

    expect(screen.getByText(/The download didn’t finish/)).toBeVisible();
  });

  it('says when the export’s status does not load', async () => {
    await renderRoute('/export', { responses: { 'GET /exports': buildError(500) } });

    expect(await screen.findByRole('alert')).toBeVisible();
  });

  it('reports a failed export', async () => {
    await renderExport(buildExport({ status: 'failed' }));

    expect(screen.getByText('Your last export didn’t finish. Try again.')).toBeVisible();
  });
});
