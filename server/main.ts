import { once } from 'node:events';
import { fileURLToPath, URL } from 'node:url';
import { driverError } from './db/failures';
import { serveWebApp } from './http/web-app';
import { realParts } from './real-parts';
import { startServer } from './server';

const DRAIN_LIMIT_MS = 25_000;

async function main(): Promise<void> {
  const webDirectory = fileURLToPath(new URL('../web', import.meta.url));
  const { ctx, port, stop } = await startServer(realParts(), { afterRoutes: serveWebApp(webDirectory) });
  ctx.log.info({ port }, `Kannwas serves ${ctx.config.publicUrl}`);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  ctx.log.info('draining');
  setTimeout(() => process.exit(1), DRAIN_LIMIT_MS).unref();
  await stop();
  // After an outage, a library's reconnect timer can outlive its closing.
  process.exit(0);
}

main().catch((error: unknown) => {
  const { message, code } = driverError(error) as NodeJS.ErrnoException;
  console.error(`Kannwas cannot run:\n${message || `${code}: check DATABASE_URL`}`);
  process.exit(1);
});
