import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import sirv from 'sirv';

export interface Site {
  readonly url: string;
  close(): void;
}

/** Makes the production web build of the Expo project in a folder, and returns the build's folder. */
export function buildSite(project: string): string {
  // Left to itself, Metro uses one of two cores.
  execSync(`npx expo export --platform web --max-workers ${availableParallelism()} ${project}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  return `${project}/dist`;
}

export async function serve(folder: string): Promise<Site> {
  const server = createServer(sirv(folder, { maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() };
}
