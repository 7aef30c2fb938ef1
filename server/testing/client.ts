import { io } from 'socket.io-client';

/** Calls the API over real HTTP and WebSockets, as nobody or with a token. */
export function createClient(url, token?) {
  const sockets = [];

  async function call(endpoint, body?, headers = {}) {
    const [method, path] = endpoint.split(' ');
    const raw = typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: raw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const parsed = isJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, headers: response.headers, body: parsed, code: parsed.error?.code };
  }

  /** The body of a call that must succeed. */
  async function ok(endpoint, body?, headers?) {
    const answer = await call(endpoint, body, headers);
    if (answer.status >= 300)
      throw new Error(`${endpoint} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** A connected socket whose `received(event)` lists the payloads so far. Rejects with the refusal. */
  async function connect() {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    const events = [];
    sockets.push(socket.onAny((name, payload) => events.push({ name, payload })));
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    const received = (event) => events.filter(({ name }) => name === event).map(({ payload }) => payload);
    return Object.assign(socket, { received });
  }

  /** Emits on this client's own socket and gives the ack. */
  let ownSocket;
  async function emit(event, payload) {
    ownSocket ??= connect();
    return (await ownSocket).timeout(10_000).emitWithAck(event, payload);
  }

  const items = async (path) => (await ok(`GET ${path}`)).items;
  const disconnect = () => sockets.forEach((socket) => socket.disconnect());
  return { url, token, call, ok, items, connect, emit, disconnect };
}
