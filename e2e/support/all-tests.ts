import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { BUILD_FOLDER, startBuild } from './build';

async function run(script, env = {}) {
  const child = spawn(`npm run ${script}`, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${script} failed.`);
}

async function main() {
  const building = process.env.E2E_BUILD ? undefined : startBuild();
  // It takes only the time that the other tests leave idle, so their deadlines hold.
  if (building) setPriority(building.child.pid, constants.priority.PRIORITY_LOW);
  const outcomes = await Promise.allSettled([building, run('test:logic').then(() => run('test:screens'))]);
  for (const { reason } of outcomes) if (reason) throw reason;
  await run('test:browser', { E2E_BUILD: BUILD_FOLDER });
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
