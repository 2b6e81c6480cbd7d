import { request } from 'node:http';
import Sqlite from 'better-sqlite3';
import type { LocationObject } from 'expo-location';

function newDevice() {
  return {
    sqlite: new Sqlite(':memory:'),
    diskFull: false,
    keychain: new Map<string, string>(),
    permission: 'granted',
    locationTask: undefined as
      ((body: { data: { locations: LocationObject[] }; error: null }) => Promise<void>) | undefined,
    tracking: null as object | null,
    spoken: [] as string[],
    network: 'up' as 'up' | 'down' | 'losesReplies' | 'serverFails',
    requests: [] as string[],
  };
}

/** What outlives the app's process: the phone's storage, its settings and its surroundings. */
export const device: ReturnType<typeof newDevice> = ((
  globalThis as { device?: ReturnType<typeof newDevice> }
).device ??= newDevice());

export function wipeDevice() {
  Object.assign(device, newDevice());
}

/** jest-expo has no network, so this stands in for the phone's, on real HTTP. */
export async function phoneFetch(
  url: string,
  {
    method = 'GET',
    headers,
    body,
  }: { method?: string; headers?: Record<string, string>; body?: string } = {},
) {
  if (device.network === 'down') throw new TypeError('Network request failed');
  device.requests.push(`${method} ${new URL(url).pathname}`);
  const { status, text } =
    device.network === 'serverFails'
      ? { status: 500, text: JSON.stringify({ title: 'Failure', status: 500, detail: 'The server failed.' }) }
      : await new Promise<{ status: number; text: string }>((resolve, reject) => {
          request(url, { method, headers, agent: false }, (reply) => {
            let received = '';
            reply
              .setEncoding('utf8')
              .on('data', (chunk) => (received += chunk))
              .on('end', () => resolve({ status: reply.statusCode!, text: received }));
          })
            .on('error', reject)
            .end(body);
        });
  if (device.network === 'losesReplies') throw new TypeError('Network request failed');
  return { status, ok: status < 300, json: async () => JSON.parse(text) };
}
