import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import type { TokenClaims } from '@/domain/types/account';
import { createRateLimits, type RateLimits } from './access/rate-limits';
import { createWriteQueues, type QueueWrite } from './access/write-queues';
import type { Config } from './config';
import { createPool, type Db, dbOf, type Timeouts } from './db/client';
import type { PushGateway } from './features/notifications/push-gateway';
import { loadSkillCodes, type SkillCodes } from './features/skills/skill-codes';
import { loadLanguagePacks } from './i18n';
import { deriveKeys, type Keys } from './keys';
import type { Logger } from './log';
import type { Mailer } from './mail/mailer';
import { createRealtime, type Realtime } from './realtime/realtime';

/** What an entry point hands in: the real parts in production, stand-ins in development and tests. */
export interface Parts {
  config: Config;
  log: Logger;
  clock: () => Date;
  mailer: Mailer;
  createPush: (db: Db, realtime: Realtime) => PushGateway;
}

export interface Context extends Omit<Parts, 'createPush'> {
  pool: pg.Pool;
  db: Db;
  keys: Keys;
  /** Tokens whose signature was found good. Checking one goes through the thread pool. */
  verifiedTokens: LRUCache<string, TokenClaims>;
  skillCodes: SkillCodes;
  rateLimits: RateLimits;
  queueWrite: QueueWrite;
  realtime: Realtime;
  push: PushGateway;
}

const TOKENS_REMEMBERED = 10_000;

/** Needs a migrated database. */
export async function openContext({ createPush, ...parts }: Parts, timeouts?: Timeouts): Promise<Context> {
  const { config, log } = parts;
  const pool = createPool(config.databaseUrl, config.poolSize, log, timeouts);
  const db = dbOf(pool);
  await loadLanguagePacks();
  const keys = await deriveKeys(config.secret);
  const verifiedTokens = new LRUCache<string, TokenClaims>({ max: TOKENS_REMEMBERED });
  const skillCodes = await loadSkillCodes(db);
  const realtime = createRealtime(config.databaseUrl, log);
  const rateLimits = createRateLimits(pool, keys, config.requestsPerMinute);
  const queueWrite = createWriteQueues(config.poolSize);
  const push = createPush(db, realtime);
  return { ...parts, pool, db, keys, verifiedTokens, skillCodes, rateLimits, queueWrite, realtime, push };
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.realtime.close();
  await ctx.pool.end();
}
