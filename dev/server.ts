import cors from 'cors';
import { readConfig } from '@/server/config';
import { createLogger } from '@/server/log';
import { type RunningServer, startServer } from '@/server/server';
import { localEnvironment } from './environment';
import { createMailFake } from './mail-fake';
import type { Ports } from './ports';
import { createPushFake } from './push-fake';
import { keptSecret } from './secret';
import { printMail } from './terminal';

export function startDevServer(databaseUrl: string, ports: Ports): Promise<RunningServer> {
  const config = readConfig({
    ...localEnvironment(databaseUrl, `http://localhost:${ports.app}`),
    APP_SECRET: keptSecret(),
    PORT: String(ports.server),
  });
  return startServer(
    {
      // No host means all interfaces, so that a phone reaches it.
      config: { ...config, host: undefined },
      log: createLogger('warn'),
      clock: () => new Date(),
      mailer: createMailFake(printMail),
      createPush: createPushFake().createPush,
    },
    { beforeRoutes: cors({ origin: new RegExp(`:${ports.app}$`), exposedHeaders: '*', maxAge: 3600 }) },
  );
}
