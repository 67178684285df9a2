import { onlineManager } from '@tanstack/react-query';
import type { OutboxEntry, OutboxStore } from './outboxStore';
import { createNetworkError, RequestError, toRequestError } from './requestError';

export type NewOutboxEntry<Payload = unknown> = Pick<
  OutboxEntry<Payload>,
  'id' | 'kind' | 'payload' | 'file'
>;

/** Must be idempotent: an entry is sent again when its reply is lost. */
type EntrySender = (entry: OutboxEntry) => Promise<void>;

const maxServerErrors = 4;
const firstRetryDelayMs = 1000;
const maxRetryDelayMs = 30_000;
const sentStateDurationMs = 8000;

/** One user's durable queue. Entries are sent one at a time, in the order in which they were queued. */
export class Outbox {
  private entries: OutboxEntry[] = [];
  private readonly listeners = new Set<() => void>();
  private lastWrite: Promise<unknown>;
  private activeFlush: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = firstRetryDelayMs;
  private serverErrorCount = 0;

  constructor(
    private readonly store: OutboxStore,
    private readonly sendEntry: EntrySender,
    private readonly signal: AbortSignal,
  ) {
    this.lastWrite = store.readEntries().then((entries) => this.setEntries(entries));
    signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  readonly getEntries = (): OutboxEntry[] => this.entries;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  findEntry(id: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.id === id);
  }

  /** Resolves once the entry is stored on the device. It replaces any entry with the same id. */
  async enqueueEntry(newEntry: NewOutboxEntry): Promise<void> {
    await this.runWrite(async () => {
      const queuedAt = Math.max(Date.now(), (this.entries.at(-1)?.queuedAt ?? 0) + 1);
      const entry: OutboxEntry = { ...newEntry, queuedAt, state: 'pending', errorMessage: null };
      await this.store.writeEntry(entry);
      this.setEntries([...this.entries.filter(({ id }) => id !== entry.id), entry]);
    });
    void this.flushEntries();
  }

  discardEntry(id: string): Promise<void> {
    return this.runWrite(async () => {
      const entry = this.findEntry(id);
      if (!entry) return;
      await this.store.deleteEntry(entry);
      this.removeEntry(entry);
    });
  }

  discardAllEntries(): Promise<void> {
    return this.runWrite(async () => {
      for (const entry of await this.store.readEntries()) await this.store.deleteEntry(entry);
      this.setEntries([]);
    });
  }

  /** Sends the queue now, and rejects with the cause unless the entry `id` has arrived. */
  async waitUntilSent(id: string): Promise<void> {
    await this.flushEntries();
    const entry = this.findEntry(id);
    if (!entry || entry.state === 'sent') return;
    throw entry.errorMessage ? new RequestError('rejected', entry.errorMessage) : createNetworkError();
  }

  /** Sends pending entries until none is left or one has to wait for a retry. */
  flushEntries(): Promise<void> {
    this.activeFlush ??= this.sendPendingEntries();
    return this.activeFlush;
  }

  private async sendPendingEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      await this.lastWrite;
      while (!this.signal.aborted && onlineManager.isOnline()) {
        const entry = this.entries.find(({ state }) => state === 'pending');
        if (!entry) return;
        const error = await this.attemptEntry(entry);
        if (error && this.shouldRetry(error)) return this.scheduleRetry();
        await this.settleEntry(entry, error);
      }
    } finally {
      this.activeFlush = null;
    }
  }

  private async attemptEntry({ id }: OutboxEntry): Promise<RequestError | null> {
    try {
      // Another browser tab may have sent or replaced the entry.
      const storedEntry = await this.store.readEntry(id);
      if (storedEntry) await this.sendEntry(storedEntry);
      return null;
    } catch (error) {
      return toRequestError(error);
    }
  }

  private shouldRetry({ kind }: RequestError): boolean {
    if (kind === 'server') this.serverErrorCount += 1;
    return kind !== 'rejected' && this.serverErrorCount < maxServerErrors;
  }

  private scheduleRetry(): void {
    if (this.signal.aborted) return;
    this.retryTimer = setTimeout(() => void this.flushEntries(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, maxRetryDelayMs);
  }

  private settleEntry(entry: OutboxEntry, error: RequestError | null): Promise<void> {
    this.serverErrorCount = 0;
    this.retryDelayMs = firstRetryDelayMs;
    const settledEntry: OutboxEntry = error
      ? { ...entry, state: 'failed', errorMessage: error.message }
      : { ...entry, state: 'sent', sentAt: Date.now() };
    return this.runWrite(async () => {
      const wasReplacedMeanwhile = !this.entries.includes(entry);
      if (wasReplacedMeanwhile) return;
      if (error) {
        await this.store.writeEntry(settledEntry);
      } else {
        await this.store.deleteEntry(entry);
        setTimeout(() => this.removeEntry(settledEntry), sentStateDurationMs);
      }
      this.setEntries(this.entries.map((other) => (other === entry ? settledEntry : other)));
    });
  }

  /** Serializes writes, so an entry with a large file is not overtaken by a later one. */
  private runWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = Promise.allSettled([result]);
    return result;
  }

  private removeEntry(entry: OutboxEntry): void {
    this.setEntries(this.entries.filter((other) => other !== entry));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries;
    for (const listener of this.listeners) listener();
  }
}
