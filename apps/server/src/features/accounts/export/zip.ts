import { addAbortSignal, PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

export interface ZippedFile {
  path: string;
  content: Readable;
}

/**
 * Takes the next file only when the reader has taken the last, so memory stays flat. A failure
 * breaks the stream, so that half an archive never passes for a whole one.
 */
export async function zipOf(files: AsyncIterable<ZippedFile>, mtime: Date): Promise<Readable> {
  const { default: yazl } = await import('yazl');
  const zip = new yazl.ZipFile();
  const output = new PassThrough();
  const closed = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  output.on('close', () => closed.abort());
  zip.on('error', fail).outputStream.pipe(output);

  async function fill(): Promise<void> {
    for await (const { path, content } of files) {
      zip.addReadStream(content, path, { mtime, compress: !path.endsWith('.jpg') });
      await finished(addAbortSignal(closed.signal, content));
    }
    zip.end();
  }
  fill().catch(fail);
  return output;
}
