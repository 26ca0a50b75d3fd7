import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  const candidates = chosen ? [chosen] : [...NAMES, MAC_CHROME];
  const [found] = candidates.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  if (found) return found;
  throw new Error(
    chosen
      ? `CHROMIUM_PATH is "${chosen}", which is not a program.`
      : 'Neither Chromium nor Chrome is on PATH. Install one, or set CHROMIUM_PATH to it.',
  );
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  colorScheme: 'dark',
} as const;
