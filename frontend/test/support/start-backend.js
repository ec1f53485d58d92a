// Starts the in-memory fake once for all the app's tests. It stops when Jest does.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const { dirname } = require('node:path');

module.exports = async () => {
  const child = fork(require.resolve('../../../test/support/fake-backend.ts'), {
    cwd: dirname(require.resolve('../../../tsconfig.json')),
    execArgv: ['--import', 'tsx'],
  });
  const [{ url }] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!url) throw new Error('The fake backend did not start.');
  process.env.FAKE_BACKEND_URL = url;
  child.unref();
  child.channel.unref();
};
