import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

// The headless shell draws no window around each page, and takes half the time.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) =>
      process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
    ).find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to it.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
