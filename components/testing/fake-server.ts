import { EventEmitter } from 'node:events';
import { ApiError } from '@/lib/api/api-error';

// React Native's networking does not run under Jest. The browser tests cover these screens against the real server.

export const fakeServer = {
  /** By endpoint or socket event: the reply, or a function of the input that gives or throws it. */
  replies: {},
  calls: [],
  sockets: [],
  /** The inputs of the calls to this endpoint or socket event so far. */
  inputsOf: (name) => fakeServer.calls.filter((call) => call.name === name).map(({ input }) => input),
  emit: (event, payload) => fakeServer.sockets.forEach((socket) => socket.emit(event, payload)),
  /** Refuses the socket as the server does once a session has ended. */
  endSession: (code = 'unauthorized') =>
    fakeServer.emit('connect_error', { data: { error: { code, message: '' } } }),
};

export async function answer(name, input) {
  fakeServer.calls.push({ name, input });
  if (!(name in fakeServer.replies)) throw new ApiError('not_found');
  const reply = fakeServer.replies[name];
  return typeof reply === 'function' ? reply(input) : reply;
}

export class FakeSocket extends EventEmitter {
  connected = true;
  emitWithAck = answer;
  timeout = () => this;
  connect = () => this;
  disconnect = () => this;
  off = (event, listener) => (event ? this.removeListener(event, listener) : this.removeAllListeners());

  constructor() {
    super();
    fakeServer.sockets.push(this);
  }
}
