// A stand-in for a mail server and an SMS vendor, with a web page that shows what they were sent.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { formatTime } from '@pedhi/core/rules/calendar';
import express, { Router } from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { devPage } from './page.tsx';

export interface Message {
  kind: 'mail' | 'sms';
  to: string;
  subject: string;
  text: string;
  at: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Serves the page, lists messages as JSON and takes text messages. */
  router: Router;
  close(): Promise<void>;
}

const MOST_KEPT = 500;

export async function openInbox(): Promise<Inbox> {
  let newestFirst: Message[] = [];
  function keep(message: Omit<Message, 'at'>): void {
    newestFirst = [{ ...message, at: new Date().toISOString() }, ...newestFirst].slice(0, MOST_KEPT);
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) keep({ kind: 'mail', to: address, subject, text });
          done();
        }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const router = Router();
  router.post('/messages', express.json(), (request, response) => {
    const { to, text } = request.body as Message;
    keep({ kind: 'sms', to, subject: 'Text message', text });
    response.status(202).end();
  });
  router.get('/messages', (request, response) => {
    response.json(newestFirst.filter(({ to }) => !request.query.to || to === request.query.to));
  });
  router.get('/', (_request, response) => {
    const messages = newestFirst.slice(0, 50).map(({ to, subject, text, at }) => (
      <article>
        <small>
          To {to} at {formatTime(at)}
        </small>
        <h2>{subject}</h2>
        <p>
          {text
            .split(/(https?:\/\/\S+)/)
            .map((part, index) => (index % 2 ? <a href={part}>{part}</a> : part))}
        </p>
      </article>
    ));
    response
      .set('Refresh', '5')
      .send(
        devPage(
          'Pedhi dev inbox',
          messages.length > 0 ? messages : <p>Sign-in codes and other messages appear here.</p>,
        ),
      );
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    router,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
