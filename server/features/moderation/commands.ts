import { writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { OPEN_JOBS } from '@/domain/open-jobs';
import { ID_PATTERN } from '@/domain/schemas/fields';
import type { Context } from '@/server/context';
import { reportOutcome } from '@/server/db/schema/safety';
import { repeatErasures } from '@/server/features/privacy/repeat-erasures';
import { transact } from '@/server/transaction';
import {
  allowOpenJobs,
  eraseOnRequest,
  exportOnRequest,
  type OperatorTransaction,
  type ReportOutcome,
  resolveReport,
  restoreAccount,
  suspendAccount,
  takeDownJob,
} from './measures';
import { showActions, showReport, showReports } from './views';

/** Gives a command its context, and prints what the command returns. */
export type RunCommand = (command: (ctx: Context) => Promise<string>) => Promise<void>;

const tidyName = (typed: string): string => typed.normalize().trim().toLowerCase();

function parseId(typed: string): string {
  if (!ID_PATTERN.test(tidyName(typed))) throw new InvalidArgumentError('This is no id.');
  return tidyName(typed);
}

function parseReason(typed: string): string {
  if (!typed.trim()) throw new InvalidArgumentError('Give a reason.');
  return typed.trim();
}

function parseCount(typed: string): number {
  if (!/^[1-9]\d{0,8}$/.test(typed)) throw new InvalidArgumentError('Give a whole number above 0.');
  return Number(typed);
}

const report = new Argument('<report>', "the report's id").argParser(parseId);
const job = new Argument('<job>', "the job's id").argParser(parseId);
const account = new Argument('<account>', "the user's id or e-mail address").argParser(tidyName);
const reason = new Option('--reason <text>', 'mailed to the user word for word, so name no reporter')
  .argParser(parseReason)
  .makeOptionMandatory();

const MEASURES = [
  {
    name: 'take-down',
    does: 'close a job for good',
    target: job,
    apply: takeDownJob,
    done: 'The job is taken down.',
  },
  {
    name: 'suspend',
    does: 'lock a user out and hide their jobs',
    target: account,
    apply: suspendAccount,
    done: 'The account is suspended.',
  },
  {
    name: 'restore',
    does: 'lift a suspension',
    target: account,
    apply: restoreAccount,
    done: 'The account is restored.',
  },
];

export function adminCommands(run: RunCommand): Command {
  const program = new Command('npm run admin --').description('Moderates Kannwas.');
  const change = (done: string, task: (tx: OperatorTransaction) => Promise<void>): Promise<void> =>
    run(async (ctx) => {
      await transact(ctx, (tx) => task({ ...tx, operator: userInfo().username }));
      return done;
    });

  program
    .command('reports')
    .description('list open reports, oldest first')
    .option('--all', 'resolved ones too', false)
    .action(({ all }: { all: boolean }) => run(({ db }) => showReports(db, all)));

  program
    .command('report')
    .description('read a report with its evidence')
    .addArgument(report)
    .action((id: string) => run(({ db }) => showReport(db, id)));

  program
    .command('resolve')
    .description('close a report and mail its reporter the outcome')
    .addArgument(report)
    .addArgument(new Argument('<outcome>').choices(reportOutcome.enumValues))
    .action((id: string, outcome: ReportOutcome) =>
      change(`The report is ${outcome}.`, (tx) => resolveReport(tx, id, outcome)),
    );

  for (const { name, does, target, apply, done } of MEASURES) {
    program
      .command(name)
      .description(`${does}, and mail the reason`)
      .addArgument(target)
      .addOption(reason)
      .action((id: string, options: { reason: string }) =>
        change(done, (tx) => apply(tx, id, options.reason)),
      );
  }

  program
    .command('allow-jobs')
    .description(`set how many open jobs an employer may have, instead of ${OPEN_JOBS.perCompany}`)
    .addArgument(account)
    .argument('<count>', 'the new limit', parseCount)
    .action((id: string, count: number) =>
      change(`The company's limit of open jobs is now ${count}.`, (tx) => allowOpenJobs(tx, id, count)),
    );

  program
    .command('export')
    .description('write the data of a user who asks for it to a file')
    .addArgument(account)
    .argument('<file>', 'a JSON file that does not exist yet')
    .action((id: string, file: string) =>
      change(`Wrote ${file}.`, async (tx) =>
        writeFile(file, await exportOnRequest(tx, id), { flag: 'wx', mode: 0o600 }),
      ),
    );

  program
    .command('erase')
    .description('delete the account of a user who asks for it')
    .addArgument(account)
    .requiredOption('--for-good', 'confirms that this cannot be undone')
    .action((id: string) => change('The account is deleted.', (tx) => eraseOnRequest(tx, id)));

  program
    .command('repeat-erasures')
    .description('delete the accounts and remove the members that a restored backup has brought back')
    .argument('<log...>', "files with the server's log since that backup")
    .action((logFiles: string[]) => run((ctx) => repeatErasures(ctx, logFiles)));

  program
    .command('log')
    .description('show the latest actions')
    .option('--limit <count>', 'how many', parseCount, 100)
    .action(({ limit }: { limit: number }) => run(({ db }) => showActions(db, limit)));

  return program;
}
