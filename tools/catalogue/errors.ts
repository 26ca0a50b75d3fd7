export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function errorAt(path: string, line: unknown, cause: unknown): Error {
  return new Error(`${path}, line ${line}: ${messageOf(cause)}`);
}
