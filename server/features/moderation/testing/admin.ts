import { adminCommands } from '@/server/features/moderation/commands';

/** Runs one of the operator's commands inside the test server, and gives what it would print. */
export async function admin(server, ...args) {
  let output;
  await adminCommands(async (command) => {
    output = await command(server.ctx);
  }).parseAsync(args, { from: 'user' });
  return output;
}
