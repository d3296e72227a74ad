/** How long a request waits for a connection before it is refused. */
export const CONNECT_TIMEOUT_MS = 10_000;
/** About a second's work. */
export const MAX_BURST = 400;
export const BURST_MS = 1_000;
export const MAX_STANDING = 50;

/**
 * Counts those who wait their turn. A burst may be long, as it soon clears. A line that never
 * empties is overload, and then a quick refusal serves a shopper better than a long wait.
 */
export class WaitingLine {
  #length = 0;
  #startedAt = 0;

  constructor(now = () => performance.now()) {
    this.now = now;
  }

  waitFor(turn) {
    if (this.#length++ === 0) this.#startedAt = this.now();
    return turn.finally(() => this.#length--);
  }

  isFull() {
    const isBurst = this.now() - this.#startedAt < BURST_MS;
    return this.#length >= (isBurst ? MAX_BURST : MAX_STANDING);
  }
}
