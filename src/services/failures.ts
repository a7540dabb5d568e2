/** Lets a call run on its own, where its failure leaves nothing to do or to tell. */
export function ignoreFailure(call: Promise<unknown>): void {
  call.catch(() => {});
}

/** Runs `action`, and rejects with `message` in place of a native error, which suits no user. */
export async function orFailWith<T>(message: string, action: () => T | Promise<T>): Promise<T> {
  try {
    return await action();
  } catch (cause) {
    throw new Error(message, { cause });
  }
}
