// Keeps work that many things ask for from running twice at once.

/** Calls made during a run share one more run after it, so each is answered by a run that began after the call. */
export function inTurn<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;
  return () => {
    if (!next) {
      next = last.then(() => {
        next = undefined;
        return work();
      });
      last = next.catch(() => {});
    }
    return next;
  };
}

/** Runs until it has once succeeded. */
export function once(work: () => Promise<void>): () => Promise<void> {
  let started: Promise<void> | undefined;
  return () =>
    (started ??= work().catch((fault: unknown) => {
      started = undefined;
      throw fault;
    }));
}
