// Outgoing email, by SMTP.
import nodemailer from 'nodemailer';
import { isLoopback } from '../settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 8000;

/** Mail that leaves this machine is encrypted, to a server with a valid certificate. A relay on it needs neither. */
export function smtpMailer(url: string, from: string, leavesMachine = !isLoopback(url)): Mailer {
  const transport = nodemailer.createTransport({
    url,
    requireTLS: leavesMachine,
    ...(!leavesMachine && { tls: { rejectUnauthorized: false } }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
