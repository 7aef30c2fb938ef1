import { closeContext, openContext } from './context';
import { BATCH_TIMEOUTS } from './db/client';
import { driverError } from './db/failures';
import { adminCommands, type RunCommand } from './features/moderation/commands';
import { printable } from './features/moderation/views';
import { realParts } from './real-parts';

const run: RunCommand = async (command) => {
  const ctx = await openContext(realParts(), BATCH_TIMEOUTS);
  try {
    console.log(printable(await command(ctx)));
  } finally {
    await closeContext(ctx);
  }
};

adminCommands(run)
  .parseAsync()
  .catch((error: unknown) => {
    const { message, code } = driverError(error) as NodeJS.ErrnoException;
    console.error(printable(message || `${code}: check DATABASE_URL`));
    process.exit(1);
  });
