import { defineConfig } from '@playwright/test'
import {
  API_ADDRESS,
  API_URL,
  FAKE_PLATFORM_ADDRESS,
  findChromium,
  getDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment'

const BENCHMARK_PROJECT = {
  testDir: 'e2e/benchmarks',
  use: { viewport: { width: 1920, height: 1080 } },
}

export default defineConfig({
  // The tests share one fake platform.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 960, height: 540 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { ...BENCHMARK_PROJECT, name: 'benchmarks', grepInvert: /@soak/, repeatEach: 3 },
    { ...BENCHMARK_PROJECT, name: 'soak', grep: /@soak/, timeout: 900_000 },
  ],
  webServer: [
    {
      command: 'go -C server run ./dev -reset-database',
      url: `${API_URL}/healthz`,
      timeout: 600_000,
      env: {
        HTTP_ADDR: API_ADDRESS,
        FAKE_PLATFORM_ADDR: FAKE_PLATFORM_ADDRESS,
        PREVIEW_ORIGINS: PREVIEW_URL,
        DATABASE_URL: getDatabaseUrl(),
        // Each test sets up the fake platform anew, and must not see another test's replies.
        CATALOG_CACHE_TTL: '1ms',
      },
    },
    { command: `node scripts/serve-preview.mjs ${PREVIEW_PORT}`, url: PREVIEW_URL },
  ],
})
