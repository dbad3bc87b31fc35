import which from 'which';

/** The system's Chromium, kept off the network. */
export const launchOptions = {
  executablePath: which.sync(process.env.HEMLINE_CHROMIUM ?? 'chromium'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--use-fake-device-for-media-stream',
  ],
};
