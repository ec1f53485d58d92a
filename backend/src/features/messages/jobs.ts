// Mail and text messages that go out after a write commits. Never put a token or a sign-in code in one.
import type { Mail } from '../../adapters/mail.ts';
import type { Sms } from '../../adapters/sms.ts';
import type { Job } from '../../services.ts';

export const sendMail: Job<Mail> = { name: 'send-mail', run: ({ mail }, message) => mail.send(message) };

export const sendSms: Job<Sms> = { name: 'send-sms', run: async ({ sms }, message) => sms?.send(message) };

export const messageJobs: Job[] = [sendMail, sendSms];
