import { delimiter, join } from 'node:path';
import { findProgram } from '../find-program.ts';
import { cacheDir } from '../project-paths.ts';
import { fetchFromCondaForge } from './conda-forge.ts';
import { installFromDebian } from './debian.ts';

const geckodriverDir = join(cacheDir, 'geckodriver');

/** Finds or installs WebKit and Firefox, and puts their drivers on PATH. */
export async function provideOtherBrowsers(): Promise<void> {
  const programs = [['WebKitWebDriver'], ['xvfb-run'], ['firefox-esr', 'firefox']];
  if (programs.some((names) => !findProgram(names))) {
    await installFromDebian(
      ['webkit2gtk-driver', 'xvfb', 'xauth', 'firefox-esr'],
      'This needs WebKitWebDriver, xvfb-run and Firefox on PATH, which Linux distributions offer.',
    );
  }
  process.env.PATH = [process.env.PATH, join(geckodriverDir, 'bin')].join(delimiter);
  if (findProgram(['geckodriver'])) return;
  await fetchFromCondaForge('geckodriver', geckodriverDir, 'This needs `geckodriver` on PATH.');
}
