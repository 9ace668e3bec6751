import which from 'which';

/** Launch options for the Chromium at `CHROMIUM_PATH`, or else on `PATH`. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};
