import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { Builder } from 'selenium-webdriver';
import { findProgram } from '../../scripts/find-program.ts';
import { freePort } from '../../scripts/free-port.ts';

// Playwright drives only its own builds of these browsers, so WebDriver drives the system's.
export const BROWSERS = {
  WebKit: {
    command: ['xvfb-run', '--auto-servernum', 'WebKitWebDriver'],
    capabilities: {
      browserName: 'MiniBrowser',
      'webkitgtk:browserOptions': {
        binary: globSync('/usr/lib{exec,/*}/webkit2gtk-*/MiniBrowser')[0],
        args: ['--automation'],
      },
    },
  },
  Firefox: {
    command: ['geckodriver'],
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        binary: findProgram(['firefox-esr', 'firefox']),
        args: ['-headless'],
        // Keeps it from calling on Mozilla's services. `localhost` needs no look-up.
        prefs: { 'network.dns.disabled': true },
      },
    },
  },
};

/** Starts a browser with a home folder of its own, in a narrow window. */
export async function openBrowser({ command: [program, ...args], capabilities }) {
  const home = await mkdtemp(join(tmpdir(), 'tidy-browser-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // In a process group of its own, so that the display and the browser end with it. Without a
  // locale, WebKit calls its language "C", which the app has to survive too.
  const service = spawn(program, [...args, `--port=${port}`], {
    env: { PATH: process.env.PATH, HOME: home },
    detached: true,
    stdio: 'ignore',
  });
  const ended = once(service, 'exit');
  async function stop() {
    process.kill(-Number(service.pid));
    await ended;
    await rm(home, { recursive: true, force: true, maxRetries: 5 });
  }

  try {
    await expect(() => fetch(`${url}/status`)).toPass({ timeout: 60_000 });
    const driver = await new Builder().usingServer(url).withCapabilities(capabilities).build();
    await driver.manage().window().setRect({ width: 500, height: 900 });
    return { driver, [Symbol.asyncDispose]: () => driver.quit().finally(stop) };
  } catch (error) {
    await stop();
    throw error;
  }
}
