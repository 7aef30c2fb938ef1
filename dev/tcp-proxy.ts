import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback, LOOPBACK } from './loopback';

const POSTGRES_PORT = 5432;

export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  /** Breaks every connection, and each new one until `restore`. */
  cut: () => void;
  restore: () => void;
  close: () => Promise<void>;
}

/** A cable that can be pulled, in front of a database, a mail inbox or a server. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || POSTGRES_PORT), noDelay: true };
  const open = new Set<Socket>();
  let isCut = false;

  const server = createServer({ noDelay: true }, (caller) => {
    if (isCut) return void caller.destroy();
    open.add(caller);
    pipeline(caller, connect(target), caller, () => open.delete(caller));
  });
  url.host = `${LOOPBACK}:${await listenOnLoopback(server)}`;

  const cut = (): void => {
    isCut = true;
    for (const caller of open) caller.destroy();
  };
  return {
    url: url.href.replace(/\/$/, ''),
    cut,
    restore: () => {
      isCut = false;
    },
    close: async () => {
      cut();
      await once(server.close(), 'close');
    },
  };
}
