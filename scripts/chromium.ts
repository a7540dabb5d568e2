import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Playwright's launch options for the system's Chromium: CHROMIUM_PATH, or else the one on PATH. */
export function chromiumLaunchOptions() {
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath };
}
