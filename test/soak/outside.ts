// One mail server and one card gateway for all the servers, behind a switch that takes both down.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import express from 'express';
import { cardGatewayRouter } from '../../dev/server/card-gateway.tsx';
import { openInbox } from '../../dev/server/inbox.tsx';

// Long enough for other people's work to fall between a call and its answer.
const GATEWAY_DELAY_MS = 300;

export async function openOutside() {
  const inbox = await openInbox();
  const app = express();
  const web = app.listen(0, '127.0.0.1');
  const mail = createServer((socket) => {
    if (outside.down) socket.destroy();
    else pipeline(socket, connect(new URL(inbox.smtpUrl).port, '127.0.0.1'), socket, () => {});
  }).listen(0, '127.0.0.1');
  await Promise.all([once(web, 'listening'), once(mail, 'listening')]);

  const url = `http://127.0.0.1:${web.address().port}`;
  const outside = {
    url,
    down: false,
    settings: { GATEWAY_URL: `${url}/dev/gateway`, SMTP_URL: `smtp://127.0.0.1:${mail.address().port}` },
    async close() {
      web.close().closeAllConnections();
      mail.close();
      await inbox.close();
    },
  };
  app
    .use('/dev/inbox', inbox.router)
    .use('/dev/gateway/links', (_request, response, next) =>
      outside.down ? response.sendStatus(503) : setTimeout(next, GATEWAY_DELAY_MS),
    )
    .use('/dev/gateway', cardGatewayRouter(outside.settings.GATEWAY_URL));
  return outside;
}
