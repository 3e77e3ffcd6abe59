import { existsSync } from 'node:fs';
import { findProgram } from '../find-program.ts';
import { announce } from '../progress.ts';
import { run } from '../run-program.ts';
import { canInstallFromDebian, installFromDebian } from './debian.ts';

const DEBIAN_PACKAGES = ['chromium', 'chromium-headless-shell'];

/** Finds or installs Chromium, and sets CHROMIUM_PATH for the programs run afterwards. */
export async function provideChromium(): Promise<void> {
  const path = process.env.CHROMIUM_PATH || (await findOrInstall());
  if (!existsSync(path)) throw new Error(`There is no browser at ${path}. Check CHROMIUM_PATH.`);
  process.env.CHROMIUM_PATH = path;
}

async function findOrInstall(): Promise<string> {
  if (canInstallFromDebian() && DEBIAN_PACKAGES.some((name) => !findProgram([name]))) {
    await installFromDebian(DEBIAN_PACKAGES, 'This needs Chromium.');
  }
  return findProgram(['chromium', 'chromium-browser', 'google-chrome']) ?? (await download());
}

async function download(): Promise<string> {
  const { chromium } = await import('@playwright/test');
  if (!existsSync(chromium.executablePath())) {
    announce('Downloading Chromium');
    await run(['playwright', 'install', '--no-shell', 'chromium']);
  }
  return chromium.executablePath();
}
