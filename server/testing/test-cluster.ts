import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { afterAll, beforeAll } from 'vitest';
import { createScratchDatabase } from '@/dev/databases';
import { buildServer, startServerProcess } from '@/dev/server-process';
import { startSmtpInbox } from '@/dev/smtp-inbox';
import { startTcpProxy } from '@/dev/tcp-proxy';
import { createPool } from '@/server/db/client';
import { createLogger } from '@/server/log';
import { createClient } from './client';

/** The same session, talking to another process. */
export const via = (node, user) => ({ ...user, ...createClient(node.url, user.token) });

/** Two production processes, `a` and `b`, started together on an empty database that they reach through `cable`. */
export function testCluster() {
  const folder = `.cache/cluster-${randomUUID()}`;
  const nodes = [];
  let database;

  const cluster = {
    a: undefined,
    b: undefined,
    inbox: undefined,
    cable: undefined,
    pool: undefined,
    rows: async (text, values?) => (await cluster.pool.query(text, values)).rows,
  };

  async function startNode() {
    const env = { SMTP_URL: cluster.inbox.url, DATABASE_POOL_SIZE: '4', RATE_LIMIT_PER_MINUTE: '100000' };
    const node = await startServerProcess({ folder, databaseUrl: cluster.cable.url, env });
    nodes.push(node);
    return { ...node, codeFor: cluster.inbox.codeFor, nobody: createClient(node.url) };
  }

  beforeAll(async () => {
    [database, cluster.inbox] = await Promise.all([createScratchDatabase(), startSmtpInbox()]);
    cluster.cable = await startTcpProxy(database.url);
    cluster.pool = createPool(database.url, 2, createLogger('silent'));
    await buildServer(folder);
    [cluster.a, cluster.b] = await Promise.all([startNode(), startNode()]);
  });

  afterAll(async () => {
    await Promise.all(nodes.map((node) => node.stop('SIGKILL')));
    await Promise.all([cluster.cable?.close(), cluster.inbox?.close(), cluster.pool?.end()]);
    await Promise.all([database?.drop(), rm(folder, { recursive: true, force: true })]);
  });

  return cluster;
}
