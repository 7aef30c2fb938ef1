import { configDefaults, defineConfig } from 'vitest/config';

// Loading the server takes longer than most files' tests, so files share their modules unless they mock some.
const MOCKING = ['server/features/passkeys/passkeys.test.ts', 'server/mail/smtp-mailer.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    globalSetup: 'server/testing/template-database.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    // Each suite holds about ten of PostgreSQL's default hundred connections.
    maxWorkers: 4,
    projects: [
      { extends: true, test: { name: 'isolated', include: MOCKING } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['**/*.test.ts'],
          exclude: [...configDefaults.exclude, '.cache/**', ...MOCKING],
          isolate: false,
        },
      },
    ],
  },
});
