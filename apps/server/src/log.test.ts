import { expect, it } from 'vitest';
import { createLog } from './log.ts';

it.each([
  ['postgres://tidy:hun@ter2@db.example/tidy', 'postgres://…@db.example/tidy'],
  ['https://tidy.example/api/media?key=a&signature=hunter2', 'https://tidy.example/api/media?…'],
  ['/sign-in/link#token=hunter2', '/sign-in/link?…'],
])('leaves the secret of %s out of a logged error', (url, shown) => {
  const lines: string[] = [];
  const log = createLog('error', { write: (line) => void lines.push(line) });
  log.error({ err: new Error(`No answer from ${url} in time`) });
  log.error({ err: `No answer from ${url} in time` });

  for (const line of lines) {
    expect(JSON.parse(line).err.message).toBe(`No answer from ${shown} in time`);
    expect(line).not.toContain('ter2');
  }
  expect(lines).toHaveLength(2);
});
