import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

const API_PORT = 8100;
const SMTP_PORT = 1125;
const INBOX_PORT = 8125;
const PREVIEW_PORT = 8182;
const START_TIMEOUT_MS = 300_000;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/api');

const ENV_FILE = path.join(API_DIRECTORY, '.env');
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

/** The servers under test. Their ports and database differ from those of `npm run dev`. */
export const STACK = {
  apiUrl: `http://127.0.0.1:${API_PORT}`,
  inboxUrl: `http://127.0.0.1:${INBOX_PORT}`,
  previewUrl: `http://127.0.0.1:${PREVIEW_PORT}`,
  serverEnvironment: {
    DJANGO_SETTINGS_MODULE: 'dev.e2e_settings',
    EMAIL_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    LOG_LEVEL: 'ERROR',
    MEDIA_ROOT: path.join(ROOT_DIRECTORY, 'e2e/test-results/media'),
    PREVIEW_PORT: String(PREVIEW_PORT),
    REDIS_KEY_PREFIX: `cupstamp-e2e-${randomUUID()}`,
  },
};

export type Stack = typeof STACK;

/** Without `REDIS_URL`, the API process runs tasks and delivers events itself. */
export function defineServers({ hasDemoData }: { hasDemoData: boolean }) {
  const djangoProcess = {
    cwd: API_DIRECTORY,
    env: STACK.serverEnvironment,
    timeout: START_TIMEOUT_MS,
  };
  const inbox = {
    command: `apps/api/.venv/bin/python dev/inbox/inbox.py --smtp-port ${SMTP_PORT} --http-port ${INBOX_PORT} --preview-port ${PREVIEW_PORT}`,
    cwd: ROOT_DIRECTORY,
    url: `${STACK.inboxUrl}/codes`,
  };
  const api = {
    ...djangoProcess,
    command: [
      `.venv/bin/python manage.py prepare_database --recreate ${hasDemoData ? '' : '--no-demo-data'}`,
      `.venv/bin/python manage.py runserver --noreload ${API_PORT}`,
    ].join(' && '),
    url: `${STACK.apiUrl}/health`,
  };
  const worker = {
    ...djangoProcess,
    command: '.venv/bin/celery --app config --quiet worker --pool solo',
  };
  const preview = {
    command: `expo export --platform web --no-minify && sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
    env: { EXPO_OFFLINE: '1' },
    url: STACK.previewUrl,
    timeout: START_TIMEOUT_MS,
  };
  return process.env.REDIS_URL ? [inbox, api, worker, preview] : [inbox, api, preview];
}
