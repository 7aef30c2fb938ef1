import { parseArgs } from 'node:util';
import { driverError } from '@/server/db/failures';
import { dropDatabase, ensureDatabase } from './databases';
import { seedDemoData } from './demo/seed';
import { startExpo } from './expo';
import { readPorts } from './ports';
import { startDevServer } from './server';
import { printWelcome } from './terminal';

const DATABASE = 'kannwas_dev';
const STARTED_BY = process.ppid;

function stopRequested(): Promise<void> {
  return new Promise((resolve, reject) => {
    // The listeners stay, because npm passes on a Ctrl-C that the terminal has delivered already.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
    // A SIGTERM to npm ends the shell in between, and never arrives here.
    setInterval(() => process.ppid !== STARTED_BY && resolve(), 250);
    process.on('uncaughtException', (error) => reject(new Error(error.stack)));
  });
}

async function main(): Promise<void> {
  const { reset } = parseArgs({ options: { reset: { type: 'boolean' } } }).values;
  const ports = await readPorts();
  if (reset) await dropDatabase(DATABASE);
  const server = await startDevServer(await ensureDatabase(DATABASE), ports);

  console.log(
    'Starting Kannwas. The first start adds demo data and builds the app, which takes a minute or two.',
  );
  await seedDemoData(server.ctx);
  const expo = startExpo(ports);
  const ended = Promise.race([
    stopRequested(),
    expo.exited.then(() => Promise.reject(new Error('Expo has stopped.'))),
  ]);
  const serve = async (): Promise<void> => {
    await expo.ready;
    printWelcome(ports);
    await ended;
  };
  await Promise.race([ended, serve()]).finally(() => Promise.all([expo.stop(), server.stop()]));
}

main().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error((driverError(error) as Error).message);
    process.exit(1);
  },
);
