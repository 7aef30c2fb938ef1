import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { closeContext, type Context, openContext, type Parts } from './context';
import { startWorker } from './background/worker';
import { migrate } from './db/migrate';
import { createApp, type WebHosting } from './http/app';
import { serveSockets } from './realtime/serve-sockets';

export interface RunningServer {
  ctx: Context;
  port: number;
  /** Finishes the requests, socket events and jobs under way, then lets go of everything. */
  stop: () => Promise<void>;
}

export async function startServer(parts: Parts, webHosting: WebHosting = {}): Promise<RunningServer> {
  await migrate(parts.config.databaseUrl, parts.log);
  const ctx = await openContext(parts);
  const stopWorker = await startWorker(ctx);
  // Longer than a proxy's usual minute, so that the proxy is the one to close an idle connection.
  const httpServer = createServer({ keepAliveTimeout: 65_000 }, createApp(ctx, webHosting));
  const drainSockets = serveSockets(ctx, httpServer);

  const answering = new Set<ServerResponse>();
  httpServer.on('request', (_request, response) => {
    answering.add(response.once('close', () => answering.delete(response)));
  });

  // A connection that is kept alive can bring another request while the last ones are answered.
  const drainRequests = async (): Promise<void> => {
    for (const response of answering) {
      if (!response.headersSent) response.setHeader('Connection', 'close');
    }
    await Promise.all([...answering].map((response) => once(response, 'close')));
    if (answering.size > 0) await drainRequests();
  };

  const stop = async (): Promise<void> => {
    httpServer.close();
    await Promise.all([drainRequests(), drainSockets(), stopWorker()]);
    httpServer.closeAllConnections();
    await closeContext(ctx);
  };

  await once(httpServer.listen(parts.config.port, parts.config.host), 'listening').catch(
    async (error: Error) => {
      await stop();
      throw new Error(`HOST and PORT name an address that cannot be used: ${error.message}`);
    },
  );
  return { ctx, port: (httpServer.address() as AddressInfo).port, stop };
}
