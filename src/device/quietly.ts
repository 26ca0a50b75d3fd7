/** Runs a nicety (a sound, a vibration) whose failure must never reach the player. */
export async function quietly<Result>(action: () => Result | Promise<Result>): Promise<Result | undefined> {
  try {
    return await action();
  } catch {
    return undefined;
  }
}
