// The card gateway, by three vendor-neutral HTTP calls. docs/gateway-and-sms.md describes them.
import { type LinkReport, linkReport } from '@pedhi/core/api/billing/card-links';
import { z } from 'zod';

export interface LinkRequest {
  /** Asking twice with one reference gives the same link. */
  reference: string;
  amount: number;
  merchant: { id: string; name: string };
  description: string;
  expiresInSeconds: number;
  notifyUrl: string;
  /** What the gateway signs its notices about this link with. */
  noticeSecret: string;
  returnUrl: string | null;
}

export interface GatewayLink extends LinkReport {
  url: string;
}

export interface CardGateway {
  createLink(key: string, request: LinkRequest): Promise<GatewayLink>;
  readLink(key: string, id: string): Promise<GatewayLink>;
  /** A link that is no longer open comes back as it is, which may be paid. */
  cancelLink(key: string, id: string): Promise<GatewayLink>;
}

/** The gateway answered, and asking again would get the same answer. */
export class GatewayRefusal extends Error {}

const gatewayLink = linkReport.extend({ url: z.url({ protocol: /^https?$/ }).max(2000) });

const MOST_ANSWER_BYTES = 64 * 1024;

async function smallJson({ body }: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MOST_ANSWER_BYTES) throw new Error("The card gateway's answer is too long.");
    chunks.push(chunk);
  }
  return new Response(Buffer.concat(chunks)).json();
}

export function httpCardGateway(url: string): CardGateway {
  async function call(key: string, method: string, path: string, body?: object): Promise<GatewayLink> {
    const response = await fetch(url + path, {
      method,
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(8000),
    });
    if (response.ok) return gatewayLink.parse(await smallJson(response));
    await response.body?.cancel();
    const isFinal = response.status < 500 && response.status !== 408 && response.status !== 429;
    throw new (isFinal ? GatewayRefusal : Error)(`The card gateway answered ${response.status}.`);
  }

  return {
    createLink: (key, request) => call(key, 'POST', '/links', { ...request, currency: 'INR' }),
    readLink: (key, id) => call(key, 'GET', `/links/${encodeURIComponent(id)}`),
    cancelLink: (key, id) => call(key, 'POST', `/links/${encodeURIComponent(id)}/cancel`, {}),
  };
}
