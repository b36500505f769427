import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = 5183;

export function createPreviewServer(mode: 'development' | 'production') {
  return {
    command: `vite build dev --mode ${mode} && vite preview dev --port ${PORT} --strictPort`,
    cwd: __dirname,
    env: { NODE_ENV: mode },
    url: `http://127.0.0.1:${PORT}`,
    timeout: 180_000,
  };
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 412, height: 892 },
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots' },
  ],
  // A development build keeps React's warnings and Profiler, and runs beside `npm run dev`.
  webServer: createPreviewServer('development'),
});
