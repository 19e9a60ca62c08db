import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { get, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/** Reads a `file:` or `http:` URI. It avoids `fetch`, which jest-expo replaces with a mock. */
export async function readUri(uri: string): Promise<Buffer> {
  if (uri.startsWith('file:')) return readFile(fileURLToPath(uri));
  const [response] = (await once(get(uri, { agent: false }), 'response')) as [IncomingMessage];
  const body = await buffer(response);
  if (response.statusCode !== 200)
    throw new Error(`GET failed with statusCode ${response.statusCode}`);
  return body;
}
