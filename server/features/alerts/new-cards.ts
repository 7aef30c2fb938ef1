import { eq, sql } from 'drizzle-orm';
import { DECK_SIZE } from '@/domain/limits';
import { prepared } from '@/server/db/client';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { given } from '@/server/db/sql';
import { candidatesInAreas, sharesRequiredSkill } from '@/server/features/discover/candidates';
import { bestOf } from '@/server/features/discover/ranking';

const CARDS_NAMED = sql.raw('5');

export interface NewCard {
  id: string;
  title: string;
  companyName: string;
  placeLabel: string;
  payText: string | null;
  /** How many there are in all, up to a full deck. */
  total: number;
}

const isNew = sql`${jobs.createdAt} > (select ${given('since')}::timestamptz)
  and ${jobs.createdAt} <= (select ${given('now')}::timestamptz)`;
const newDeck = bestOf(
  candidatesInAreas(sql`${seekerProfiles.areas}`, sql`${isNew} and ${sharesRequiredSkill}`),
  DECK_SIZE,
);
const bestFirst = sql`best.score desc, best.created_at desc, best.id desc`;

/** The best of the cards that Discover has for `seekerId` and that were posted between `since` and `now`. */
export const newCards = prepared((db) =>
  db
    .select({
      id: jobs.id,
      title: jobs.title,
      companyName: companies.name,
      placeLabel: jobs.placeLabel,
      payText: jobs.payText,
      total: sql<number>`best.total`,
    })
    .from(
      sql`(select *, (count(*) over ())::int as total from (${newDeck}) best
        order by ${bestFirst} limit ${CARDS_NAMED}) best`,
    )
    .innerJoin(jobs, sql`${jobs.id} = best.id`)
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .orderBy(bestFirst)
    .prepare('new_cards'),
);
