import { chromium, type Page, type ViewportSize } from '@playwright/test';
import { subHours } from 'date-fns/subHours';
import { chromiumOptions } from '@/dev/chromium';
import { createScratchDatabase } from '@/dev/databases';
import { seedDemoData } from '@/dev/demo/seed';
import { localEnvironment } from '@/dev/environment';
import { createMailFake } from '@/dev/mail-fake';
import { createPushFake } from '@/dev/push-fake';
import { startServerProcess } from '@/dev/server-process';
import { type SmtpInbox, startSmtpInbox } from '@/dev/smtp-inbox';
import type { Locale } from '@/domain/vocabulary';
import { readConfig } from '@/server/config';
import { closeContext, openContext } from '@/server/context';
import { createLogger } from '@/server/log';

const AFTERNOON_UTC = 14;

export interface Stage extends Pick<SmtpInbox, 'codeFor'> {
  url: string;
  /** A device of its own, signed in with the token. */
  newPage: (token: string, locale: Locale, viewport: ViewportSize) => Promise<Page>;
}

/** So that the demo's chats took place by day, whenever the pictures are made. */
function lastAfternoon(): Date {
  const now = new Date();
  return subHours(now, (now.getUTCHours() + 24 - AFTERNOON_UTC) % 24);
}

async function seed(databaseUrl: string, url: string): Promise<void> {
  const ctx = await openContext({
    config: readConfig(localEnvironment(databaseUrl, url)),
    log: createLogger('error'),
    clock: lastAfternoon,
    mailer: createMailFake(),
    createPush: createPushFake().createPush,
  });
  await seedDemoData(ctx).finally(() => closeContext(ctx));
}

/** Runs `play` against the production build in `folder`, on a scratch database with the demo data. */
export async function onStage(folder: string, play: (stage: Stage) => Promise<void>): Promise<void> {
  const cleanUps: (() => Promise<unknown>)[] = [];
  try {
    const database = await createScratchDatabase();
    cleanUps.unshift(database.drop);
    const inbox = await startSmtpInbox();
    cleanUps.unshift(inbox.close);
    const { url, stop } = await startServerProcess({
      folder,
      databaseUrl: database.url,
      env: { SMTP_URL: inbox.url },
    });
    cleanUps.unshift(stop);
    const browser = await chromium.launch(chromiumOptions());
    cleanUps.unshift(() => browser.close());

    await seed(database.url, url);
    await play({
      url,
      codeFor: inbox.codeFor,
      newPage: (token, locale, viewport) =>
        browser.newPage({
          baseURL: url,
          viewport,
          locale,
          deviceScaleFactor: 2,
          timezoneId: 'Europe/Berlin',
          reducedMotion: 'reduce',
          storageState: {
            cookies: [],
            origins: [{ origin: url, localStorage: [{ name: 'token', value: token }] }],
          },
        }),
    });
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
}
