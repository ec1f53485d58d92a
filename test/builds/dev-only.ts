// Text that only the stand-ins, the demo data and the tests hold.
export const DEV_ONLY = [
  'pedhi.test',
  'example.test',
  '/dev/inbox',
  '/dev/gateway',
  'only for development',
  'dev-key',
  'shared.txt',
  'PGlite',
  'smtp-server',
];
