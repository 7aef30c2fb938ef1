import { test as base, expect } from '@playwright/test';
import pg from 'pg';
import { createScratchDatabase } from '@/dev/databases';
import { startServerProcess } from '@/dev/server-process';
import { startSmtpInbox } from '@/dev/smtp-inbox';
import { BUILD_FOLDER, SENTRY_DSN } from './build';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const LAPTOP = { width: 1280, height: 800 };

// What Chromium itself logs for a refused or cut request.
const NETWORK_NOISE =
  /^(Failed to load resource|WebSocket connection to|WebSocket is already in CLOSING|Refused to execute .* MIME type)/;

// One statement, so that foreign keys are checked at its end. Truncating would write a new file for each table and index.
const WRITE_DELETION = `
  select 'with ' || string_agg(format('%1$I as (delete from %1$I)', tablename), ', ') || ' select' as statement
  from pg_tables where schemaname = 'public' and tablename not like 'skill%'`;

export const test = base.extend({
  /** The production build, on a database and a mail inbox of this worker's own. */
  production: [
    async ({}, provide) => {
      const [database, inbox] = await Promise.all([createScratchDatabase(), startSmtpInbox()]);
      const env = { SMTP_URL: inbox.url, SENTRY_DSN, DATABASE_POOL_SIZE: '5' };
      const running = await startServerProcess({ folder: BUILD_FOLDER, databaseUrl: database.url, env });
      const pool = new pg.Pool({ connectionString: database.url, max: 1 });
      const rows = async (text, values?) => (await pool.query(text, values)).rows;
      await provide({
        url: running.url,
        databaseUrl: database.url,
        env,
        inbox,
        codeFor: inbox.codeFor,
        rows,
      });
      await Promise.all([pool.end(), running.stop()]);
      await Promise.all([inbox.close(), database.drop()]);
    },
    { scope: 'worker' },
  ],

  /** The server without any users. The helpers of server/testing/people.ts take it. */
  server: async ({ production }, provide) => {
    const [{ statement }] = await production.rows(WRITE_DELETION);
    await expect(() => production.rows(statement)).toPass();
    production.inbox.mails.length = 0;
    await provide(production);
  },

  /** Opens a path on a device of its own, signed in if `as` is given. An error on the page fails the test. */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (path, { as, prepare, mayThrow, baseURL = server.url, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL,
        viewport: PHONE,
        locale: 'en-GB',
        timezoneId: 'Europe/Berlin',
        // It would answer in place of a test's own routes, and download the whole app for each device.
        serviceWorkers: options.permissions?.includes('notifications') ? 'allow' : 'block',
        ...options,
      });
      contexts.push(context);
      if (!mayThrow) {
        context.on('weberror', (thrown) => errors.push(thrown.error().stack));
        context.on(
          'console',
          (line) => line.type() === 'error' && !NETWORK_NOISE.test(line.text()) && errors.push(line.text()),
        );
      }
      await prepare?.(context);
      const page = await context.newPage();
      // For this one load. Playwright's storageState would open a further page for it.
      const signIn = as && (await page.addInitScript((token) => (localStorage.token = token), as.token));
      await page.goto(path);
      await signIn?.dispose();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
