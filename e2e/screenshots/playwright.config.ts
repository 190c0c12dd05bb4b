import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import { defineServers } from '../support/stack';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: './sampleData.ts',
  webServer: defineServers({ hasDemoData: true }),
});
