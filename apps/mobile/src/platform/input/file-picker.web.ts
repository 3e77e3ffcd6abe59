import { chooseFiles } from './file-dialog.web';
import type { ChosenFile } from './file-picker';

export async function pickFile(extensions: string): Promise<ChosenFile | null> {
  const file = (await chooseFiles({ accept: extensions }))?.item(0);
  if (!file) return null;
  return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
