/** Returns `operation` with its calls run in order, each after the previous one has settled. */
export function serializeCalls<Args extends unknown[]>(
  operation: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let previousCall: Promise<void> = Promise.resolve();
  return (...args) => {
    const call = previousCall.then(() => operation(...args));
    previousCall = call.catch(() => undefined);
    return call;
  };
}
