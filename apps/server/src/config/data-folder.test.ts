import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { tempFolder } from '../testing/temp-folder.ts';
import { prepareDataFolder } from './data-folder.ts';

it('refuses a DATA_DIR that is a file', async () => {
  const file = join(tempFolder(), 'file');
  writeFileSync(file, '');
  await expect(prepareDataFolder(file)).rejects.toThrow(
    `DATA_DIR ${file} is not a writable folder`,
  );
});
