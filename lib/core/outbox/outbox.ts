import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/lib/api/api-error';
import { inTurns } from '@/lib/core/in-turns';
import type { Receipt } from './deliver';
import { isApplication, isWaiting, type OutboxEntry, type OutboxItem } from './items';
import type { OutboxStorage } from './storage';

/** How an entry left the queue. With neither a receipt nor a refusal, another browser tab dealt with it. */
export interface Outcome extends Receipt {
  entry: OutboxEntry;
  refusal?: ApiError;
}

export interface OutboxState {
  entries: OutboxEntry[];
  /** The first entry, once it has failed several times in a row. */
  stuck: OutboxEntry | null;
}

export interface Outbox {
  state: StoreApi<OutboxState>;
  /** Resolves once the item is stored, and only then shows it. */
  add: (item: OutboxItem) => Promise<void>;
  discard: (clientId: string) => Promise<void>;
  /** Reads the stored entries again. */
  load: () => Promise<void>;
  /** Sends now, without waiting for the next retry. */
  flush: () => void;
  stop: () => void;
}

interface OutboxParts {
  storage: OutboxStorage;
  deliver: (item: OutboxItem) => Promise<Receipt>;
  exclusively: <T>(task: () => Promise<T>) => Promise<T>;
  /** Called before the entry leaves `state`, so that the screen can take over without a gap. */
  onOutcome: (outcome: Outcome) => void;
  firstRetryMs?: number;
}

const FAILURES_UNTIL_STUCK = 4;
const MAX_DOUBLINGS = 5;

function asRefusal(error: unknown): { refusal: ApiError } {
  if (error instanceof ApiError && error.isFinal) return { refusal: error };
  throw error;
}

export function createOutbox({
  storage,
  deliver,
  exclusively,
  onOutcome,
  firstRetryMs = 1000,
}: OutboxParts): Outbox {
  const state = createStore<OutboxState>(() => ({ entries: [], stuck: null }));
  const inTurn = inTurns();
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let sending = false;
  let sendAgain = false;
  let stopped = false;

  const entries = (): OutboxEntry[] => state.getState().entries;
  const waiting = (all: OutboxEntry[]): OutboxEntry[] => all.filter(isWaiting);

  function load(): Promise<void> {
    return inTurn(async () => {
      const stored = await storage.list();
      if (stopped) return;
      const stillWaiting = new Set(waiting(stored).map(({ clientId }) => clientId));
      for (const entry of waiting(entries())) {
        if (stillWaiting.has(entry.clientId)) continue;
        failures = 0;
        onOutcome({ entry });
      }
      if (JSON.stringify(stored) !== JSON.stringify(entries()))
        state.setState({ entries: stored, stuck: null });
    });
  }

  function replace(clientId: string, replacement?: OutboxEntry): Promise<void> {
    return inTurn(async () => {
      // It may have been discarded while it was in flight.
      if (!entries().some((entry) => entry.clientId === clientId)) return;
      await (replacement ? storage.put(replacement) : storage.remove(clientId));
      failures = 0;
      state.setState({
        entries: entries().flatMap((entry) => (entry.clientId === clientId ? (replacement ?? []) : entry)),
        stuck: null,
      });
    });
  }

  /** Says whether there was anything to send. */
  async function sendFirst(): Promise<boolean> {
    await load();
    const [entry] = waiting(entries());
    if (!entry || stopped) return false;
    const outcome: Outcome = { entry, ...(await deliver(entry).catch(asRefusal)) };
    if (stopped) return false;
    const refusedWith = entry.kind === 'message' || isApplication(entry) ? outcome.refusal?.code : undefined;
    try {
      onOutcome(outcome);
    } finally {
      await replace(entry.clientId, refusedWith && { ...entry, refusedWith });
    }
    return true;
  }

  function backOff(error: unknown): void {
    if (stopped) return;
    const waitMs = firstRetryMs * 2 ** Math.min(failures++, MAX_DOUBLINGS) * (0.75 + Math.random() / 2);
    const askedMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    retryTimer = setTimeout(flush, Math.max(waitMs, askedMs));
    if (failures >= FAILURES_UNTIL_STUCK) state.setState({ stuck: waiting(entries())[0] ?? null });
  }

  async function sendAll(): Promise<void> {
    sending = true;
    do {
      sendAgain = false;
      clearTimeout(retryTimer);
      if (await exclusively(sendFirst).catch(backOff)) sendAgain = true;
    } while (sendAgain);
    sending = false;
  }

  function flush(): void {
    if (sending) sendAgain = true;
    else void sendAll();
  }

  return {
    state,
    load,
    flush,
    add: async (item) => {
      await inTurn(async () => {
        const last = (await storage.list()).at(-1);
        const entry = { ...item, queuedAt: Math.max(Date.now(), (last?.queuedAt ?? 0) + 1) };
        await storage.put(entry);
        state.setState({ entries: [...entries(), entry] });
      });
      // Behind an entry that is backing off, a new one waits its turn.
      if (failures === 0 || waiting(entries()).length === 1) flush();
    },
    discard: (clientId) => replace(clientId).then(flush),
    stop: () => {
      stopped = true;
      clearTimeout(retryTimer);
    },
  };
}
