// Outgoing text messages, by one HTTP call that any SMS vendor can be put behind.
import { internationalPhone } from '@pedhi/core/rules/phone';

export interface Sms {
  /** Ten national digits. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

export function httpSmsSender(url: string, key: string | undefined): SmsSender {
  return {
    async send({ to, text }) {
      const response = await fetch(`${url}/messages`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
        body: JSON.stringify({ to: internationalPhone(to), text }),
        // A followed redirect would turn the POST into a GET, whose 200 would pass for a sent message.
        redirect: 'error',
        signal: AbortSignal.timeout(8000),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS service answered ${response.status}.`);
    },
  };
}
