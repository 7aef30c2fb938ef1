import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { listenOnLoopback, LOOPBACK } from './loopback';

const POSTGRES_PORT = 5432;

export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  /** Breaks every connection, and each new one until `restore`. */
  cut: () => void;
  /** Keeps every connection open but carries nothing, until `cut`. */
  silence: () => void;
  restore: () => void;
  close: () => Promise<void>;
}

/** A cable that can be pulled, in front of a database, a mail inbox or a server. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || POSTGRES_PORT), noDelay: true };
  const open = new Set<Socket>();
  let state: 'whole' | 'cut' | 'silent' = 'whole';

  const wire = (): Transform =>
    new Transform({
      transform: (chunk, _encoding, done) => done(null, state === 'silent' ? undefined : chunk),
    });

  const server = createServer({ noDelay: true }, (caller) => {
    if (state === 'cut') return void caller.destroy();
    open.add(caller);
    pipeline(caller, wire(), connect(target), wire(), caller, () => open.delete(caller));
  });
  url.host = `${LOOPBACK}:${await listenOnLoopback(server)}`;

  const cut = (): void => {
    state = 'cut';
    for (const caller of open) caller.destroy();
  };
  return {
    url: url.href.replace(/\/$/, ''),
    cut,
    silence: () => {
      state = 'silent';
    },
    restore: () => {
      state = 'whole';
    },
    close: async () => {
      cut();
      await once(server.close(), 'close');
    },
  };
}
