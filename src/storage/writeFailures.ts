const listeners = new Set<() => void>();

/** Calls `listener` after each failed write of stored state. Returns a function that unsubscribes. */
export function subscribeToWriteFailures(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function reportWriteFailure(): void {
  listeners.forEach((listener) => listener());
}
