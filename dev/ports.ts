import { once } from 'node:events';
import { createServer } from 'node:net';

async function isFree(port: number): Promise<boolean> {
  // macOS and Windows grant all interfaces even while another program holds the port on one of them.
  for (const host of [undefined, '127.0.0.1']) {
    const probe = createServer().listen(port, host);
    try {
      await once(probe, 'listening');
    } catch {
      return false;
    }
    await once(probe.close(), 'close');
  }
  return true;
}

async function freePort(variable: string, fallback: number): Promise<number> {
  const port = Number(process.env[variable] || fallback);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`Set ${variable} to a number from 1 to 65535.`);
  }
  if (await isFree(port)) return port;
  throw new Error(
    `Port ${port} is taken: stop the program that uses it, or set ${variable} to another port.`,
  );
}

export interface Ports {
  server: number;
  app: number;
}

export async function readPorts(): Promise<Ports> {
  const ports = { server: await freePort('PORT', 3000), app: await freePort('APP_PORT', 8081) };
  if (ports.server === ports.app) throw new Error('Set PORT and APP_PORT to different ports.');
  return ports;
}
