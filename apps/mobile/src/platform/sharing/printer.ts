import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { fontFiles } from '../text/font-files';

/** All sizes in points. */
export interface PrintJob {
  readonly width: number;
  readonly height: number;
  readonly margin: number;
  /** The page, given the address of the titles' typeface. */
  readonly html: (fontUrl: string) => string;
}

/** The system's print view cannot reach the app's files, so the font goes into the page. */
async function fontUrl(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(fontFiles.Newsreader_500Medium).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

const wasCancelled = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export async function print({ width, height, margin, html }: PrintJob): Promise<void> {
  // Android takes its margins from the page's style, and iOS from here.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  try {
    await printAsync({ html: html(await fontUrl()), width, height, margins });
  } catch (error) {
    if (!wasCancelled(error)) throw error;
  }
}
