// The real adapters against servers on this machine that refuse, hang, talk rubbish or insist on encryption.
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, test } from 'vitest';
import { GatewayRefusal, httpCardGateway } from '../../src/adapters/card-gateway.ts';
import { smtpMailer } from '../../src/adapters/mail.ts';
import { httpSmsSender } from '../../src/adapters/sms.ts';

const closers = [];
afterAll(() => closers.forEach((close) => close()));

async function addressOf(listener) {
  listener.on('connection', (socket) => closers.push(() => socket.destroy()) && socket.on('error', () => {}));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  closers.push(() => listener.close());
  return `127.0.0.1:${listener.address().port}`;
}

const BROKEN_SERVERS = [
  ['cuts the connection', (socket) => socket.resetAndDestroy()],
  ['never answers', () => {}],
  ['talks rubbish', (socket) => socket.end('\x00\xff what?\r\n\r\n')],
];

describe.concurrent('mail', () => {
  const MAIL = { to: 'asha@example.test', subject: 'Your code', text: '123456' };
  const LOGIN = 'pedhi:p%40ss%2Fword';
  const send = (url, leavesMachine) => smtpMailer(url, 'no-reply@pedhi.test', leavesMachine).send(MAIL);

  /** Unless told otherwise it insists on STARTTLS and a password. Its certificate is self-signed. */
  async function smtp(options) {
    const seen = { logins: 0, mails: [] };
    const server = new SMTPServer({
      logger: false,
      disableReverseLookup: true,
      onAuth({ username, password }, _session, done) {
        seen.logins++;
        done(password === 'p@ss/word' ? null : new Error('Wrong password'), { user: username });
      },
      onData: (stream, { secure, user }, done) =>
        text(stream).then((raw) => done(void seen.mails.push({ secure, user, raw }))),
      ...options,
    });
    server.on('error', () => {});
    return { host: await addressOf(server.server), seen };
  }

  test.each([
    ['on this machine', '', false],
    ['elsewhere, once its certificate is accepted', '?tls.rejectUnauthorized=false', true],
  ])('reaches a server that insists on STARTTLS and a password, %s', async (_where, query, leavesMachine) => {
    const { host, seen } = await smtp();
    await send(`smtp://${LOGIN}@${host}${query}`, leavesMachine);
    expect(seen.mails).toEqual([{ secure: true, user: 'pedhi', raw: expect.stringContaining('123456') }]);
  });

  test.each([
    ['offers no STARTTLS', 'smtp', { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }, /STARTTLS/],
    ['has a bad certificate', 'smtp', {}, /certificate/],
    ['has a bad certificate on smtps', 'smtps', { secure: true }, /certificate/],
  ])(
    'gives neither password nor mail to a server elsewhere that %s',
    async (_fault, scheme, options, cause) => {
      const { host, seen } = await smtp(options);
      await expect(send(`${scheme}://${LOGIN}@${host}`, true)).rejects.toThrow(cause);
      expect(seen).toEqual({ logins: 0, mails: [] });
    },
  );

  const refusing = (...given) => given.at(-1)(new Error('Not today'));
  test.each([
    ['a wrong password', 'pedhi:wrong@', {}, /Wrong password/],
    ['no password', '', {}, /authentication required/i],
    ['a refused connection', `${LOGIN}@`, { onConnect: refusing }, /Not today/],
    ['a refused recipient', `${LOGIN}@`, { onRcptTo: refusing }, /Not today/],
    ['silence after the message', `${LOGIN}@`, { onData: (stream) => stream.resume() }, /Timeout/],
  ])('fails on %s', async (_fault, login, options, cause) => {
    const { host } = await smtp(options);
    await expect(send(`smtp://${login}${host}`)).rejects.toThrow(cause);
  });

  test.each(BROKEN_SERVERS)('fails when the server %s', async (_fault, behave) => {
    await expect(send(`smtp://${await addressOf(createServer(behave))}`)).rejects.toThrow();
  });
});

const http = async (answer) => `http://${await addressOf(createHttpServer(answer))}`;
const answering = (status, body) => http((_request, response) => response.writeHead(status).end(body));
const LINK = { id: 'link_1', url: 'https://pay.example/1', status: 'paid', amount: 500 };
const redirecting = () =>
  http(({ url }, response) =>
    url === '/welcome'
      ? response.end(JSON.stringify(LINK))
      : response.writeHead(302, { location: '/welcome' }).end(),
  );

describe.concurrent('SMS', () => {
  const send = (url) => httpSmsSender(url, 'key').send({ to: '9876543210', text: 'Hello' });

  test.each([401, 429, 500])('fails on %i', async (status) => {
    await expect(send(await answering(status))).rejects.toThrow(`answered ${status}`);
  });

  test('does not take the page that it is redirected to for a sent message', async () => {
    await expect(send(await redirecting())).rejects.toThrow();
  });

  test.each(BROKEN_SERVERS)('fails when the server %s', async (_fault, behave) => {
    await expect(send(`http://${await addressOf(createServer(behave))}`)).rejects.toThrow();
  });
});

describe.concurrent('the card gateway', () => {
  const read = (url) => httpCardGateway(url).readLink('key', LINK.id);
  const outcomeAt = (url) =>
    read(url).then(
      () => 'believed',
      (fault) => (fault instanceof GatewayRefusal ? 'refused' : 'tried again'),
    );
  const link = (fields) => JSON.stringify({ ...LINK, ...fields });

  test.each([
    ['a link', 'believed', 200, link()],
    ['a wrong key', 'refused', 401],
    ['a timeout', 'tried again', 408],
    ['a rate limit', 'tried again', 429],
    ['a fault', 'tried again', 503],
    ['a web page', 'tried again', 200, '<h1>Welcome</h1>'],
    ['nothing', 'tried again', 204],
    ['an unknown status', 'tried again', 200, link({ status: 'maybe' })],
    ['a script for an address', 'tried again', 200, link({ url: 'javascript:alert(1)' })],
    ['a megabyte', 'tried again', 200, link({ padding: 'x'.repeat(1_000_000) })],
  ])('answering %s is %s', async (_answer, outcome, status, body) => {
    expect(await outcomeAt(await answering(status, body))).toBe(outcome);
  });

  test('is tried again when it redirects, or stops half way through its answer', async () => {
    expect(await outcomeAt(await redirecting())).toBe('tried again');
    expect(await outcomeAt(await http((_request, response) => response.write('{"id":')))).toBe('tried again');
  });

  test.each(BROKEN_SERVERS)('is tried again when it %s', async (_fault, behave) => {
    expect(await outcomeAt(`http://${await addressOf(createServer(behave))}`)).toBe('tried again');
  });
});
