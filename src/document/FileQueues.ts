import { Mutex } from 'async-mutex';

/** One queue for the reads and writes of each file. The queues outlive the sessions that use them. */
export class FileQueues {
  private readonly queues = new Map<string, Mutex>();

  getQueue(documentKey: string): Mutex {
    const queue = this.queues.get(documentKey) ?? new Mutex();
    this.queues.set(documentKey, queue);
    return queue;
  }

  /** Tasks that are queued later are not awaited, so two queues that wait for each other cannot deadlock. */
  waitForQueuedTasks(documentKey: string): Promise<void> {
    return this.getQueue(documentKey).runExclusive(() => undefined);
  }

  /** Lets a session keep its queue when its file gets another documentKey. */
  assignQueue(documentKey: string, queue: Mutex): void {
    this.queues.set(documentKey, queue);
  }
}
