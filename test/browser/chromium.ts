import which from 'which';

const DISABLED_FEATURES = [
  // Each test's window would load these address-bar pages in a process of their own.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own, so the entries that local pages depend on are repeated.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

/** The system's Chromium, kept off the network. */
export const launchOptions = {
  executablePath: which.sync(process.env.HEMLINE_CHROMIUM ?? 'chromium'),
  args: [
    `--disable-features=${DISABLED_FEATURES.join()}`,
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--use-fake-device-for-media-stream',
  ],
};
