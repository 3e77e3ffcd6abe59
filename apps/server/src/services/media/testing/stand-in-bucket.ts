import { onTestFinished } from 'vitest';
import { listen } from '../../../http/listen.ts';

export const VERSIONED =
  '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>';

/** A stand-in for replies that SeaweedFS never gives. */
export async function bucketAnswering(reply: (url: string) => [status: number, body: string]) {
  const listener = await listen('127.0.0.1', 0);
  onTestFinished(() => listener.close());
  listener.serve(({ url = '' }, response) => {
    const [status, body] = reply(url);
    response.writeHead(status, { 'Content-Type': 'application/xml' }).end(body);
  });
  const endpoint = `${listener.url.replace('localhost', '127.0.0.1')}/photos`;
  return { endpoint, region: 'us-east-1', accessKeyId: 'key', secretAccessKey: 'secret' };
}
