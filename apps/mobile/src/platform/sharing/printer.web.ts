import { fontFiles } from '../text/font-files';
import type { PrintJob } from './printer';

/** Prints from a frame without scripts, which needs no connection and no pop-up. */
export async function print({ html }: PrintJob): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html(String(fontFiles.Newsreader_500Medium));
  frame.inert = true;
  frame.ariaHidden = 'true';
  // Safari prints a blank page from a frame that is not displayed.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    // A phone's browser reads the frame after `print` returns, so it stays until the next one.
    document.getElementById('printed')?.remove();
    frame.id = 'printed';
    document.body.append(frame);
  });
  const fonts = [...(frame.contentDocument?.fonts ?? [])];
  await Promise.allSettled(fonts.map((font) => font.load()));
  frame.contentWindow?.print();
}
