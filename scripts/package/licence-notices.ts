import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NOTICE_FILE = /^(licen[cs]e|notice|copying)/i;

/** The licence files of the packages that `files` belong to, which a bundle must carry along. */
export async function licenceNotices(root: string, files: readonly string[]): Promise<string> {
  const folders = new Set(files.flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? []));
  const notices = [...folders].toSorted().map(async (folder) => {
    const entries = await readdir(join(root, folder), { withFileTypes: true });
    const texts = entries
      .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
      .map(({ name }) => readFile(join(root, folder, name), 'utf8'));
    const heading = `==== ${folder.replace(/.*node_modules\//, '')} ====`;
    return [heading, ...(await Promise.all(texts))].join('\n\n');
  });
  return (await Promise.all(notices)).join('\n\n');
}
