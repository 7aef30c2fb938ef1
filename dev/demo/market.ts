import { randomLcg } from 'd3-random';
import { jobSchema } from '@/domain/schemas/job';
import type { Actor } from '@/server/access/sessions';
import { createJob } from '@/server/features/jobs/edit-job';
import { validate } from '@/server/validate';
import type { Transaction } from '@/server/transaction';
import { addEmployer, type DemoCompany } from './accounts';
import hospitality from './ads/hospitality.json';
import logistics from './ads/logistics.json';
import manufacturing from './ads/manufacturing.json';
import office from './ads/office.json';
import retail from './ads/retail.json';
import service from './ads/service.json';
import trades from './ads/trades.json';
import { pickSites } from './cities';
import { atSignUp, DAY, earlier } from './past';
import { type Pay, payText } from './pay';
import { STORIES } from './stories';

const COMPANIES_BY_AREA: Record<string, (DemoCompany & { ads: { pay: Pay }[] })[]> = {
  logistics,
  manufacturing,
  trades,
  hospitality,
  retail,
  office,
  service,
};

export interface PostedJob {
  id: string;
  title: string;
  employer: Actor;
}

const AGE_SPREAD = 21 * DAY;

function hoursSinceFirstApplication(title: string): number {
  return Math.max(0, ...STORIES.filter(({ job }) => job === title).map(({ applied }) => applied));
}

/** Posts every ad around the cities, the same way each time. Gives the jobs in Berlin, where the stories play. */
export async function addMarket(tx: Transaction): Promise<PostedJob[]> {
  const random = randomLcg(0.5);
  const inBerlin: PostedJob[] = [];
  for (const [area, companies] of Object.entries(COMPANIES_BY_AREA)) {
    for (const { ads, ...company } of companies) {
      const employer = await addEmployer(atSignUp(tx), company);
      for (const { pay, ...fields } of ads) {
        const ad = validate(jobSchema, { ...fields, area });
        for (const { label: address, lat, lng, country, seenFrom } of pickSites(random)) {
          const isInBerlin = seenFrom.includes('Berlin');
          const age = random() ** 2 * AGE_SPREAD + (isInBerlin ? hoursSinceFirstApplication(ad.title) : 0);
          const job = { ...ad, address, lat, lng, payText: payText(pay, country) };
          const { id, title } = await createJob(earlier(tx, age), employer.id, job);
          if (isInBerlin) inBerlin.push({ id, title, employer });
        }
      }
    }
  }
  return inBerlin;
}
