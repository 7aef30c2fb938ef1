import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '@/server/db/schema/cluster';
import { Refusal } from '@/server/errors';
import type { Keys } from '@/server/keys';

type Spend = (key: string) => Promise<void>;

export interface RateLimits {
  requestsOfUser: Spend;
  reportsOfUser: Spend;
  logosOfUser: Spend;
  exportsOfUser: Spend;
  invitationsOfUser: Spend;
  /** Each route counts by itself, so that a classroom's logos do not use up its search for places. */
  requestsOfIp: (ip: string, endpoint?: string) => Promise<void>;
  codesOfIp: Spend;
  reportsOfIp: Spend;
  sitemapsOfIp: Spend;
  signInsOfIp: Spend;
}

const CODES_PER_HOUR = 100;
const SIGN_IN_TRIES_PER_MINUTE = 600;
const REPORTS_PER_HOUR = 30;
const SITEMAPS_PER_MINUTE = 60;
const LOGOS_PER_HOUR = 60;
const EXPORTS_PER_HOUR = 5;
const INVITATIONS_PER_DAY = 20;

/** One IPv6 subscriber holds a whole /64. */
function network(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function createRateLimits(pool: pg.Pool, keys: Keys, requestsPerMinute: number): RateLimits {
  const limit = (keyPrefix: string, points: number, duration: number): Spend => {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration,
    });
    return async (key) => {
      await limiter.consume(key).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000) });
      });
    };
  };
  const byIp =
    (spend: Spend) =>
    (ip: string, endpoint = '') =>
      spend(endpoint + keys.hash('network address', network(ip)));
  return {
    requestsOfUser: limit('requests', requestsPerMinute, 60),
    reportsOfUser: limit('reports', REPORTS_PER_HOUR, 3600),
    logosOfUser: limit('logos', LOGOS_PER_HOUR, 3600),
    exportsOfUser: limit('exports', EXPORTS_PER_HOUR, 3600),
    invitationsOfUser: limit('invitations', INVITATIONS_PER_DAY, 24 * 3600),
    requestsOfIp: byIp(limit('public', requestsPerMinute, 60)),
    reportsOfIp: byIp(limit('visitor-reports', REPORTS_PER_HOUR, 3600)),
    sitemapsOfIp: byIp(limit('sitemaps', Math.min(SITEMAPS_PER_MINUTE, requestsPerMinute), 60)),
    codesOfIp: byIp(limit('codes', CODES_PER_HOUR, 3600)),
    signInsOfIp: byIp(limit('sign-ins', SIGN_IN_TRIES_PER_MINUTE, 60)),
  };
}
