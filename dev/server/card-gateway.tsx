// A stand-in for a card gateway, with a pay page. It takes any key but "refused", and forgets its links when stopped.
import { createHmac, randomBytes } from 'node:crypto';
import { formatRupees } from '@pedhi/core/rules/money';
import express, { type Request, Router } from 'express';
import type { GatewayLink, LinkRequest } from '../../backend/src/adapters/card-gateway.ts';
import { devPage } from './page.tsx';

interface Link extends LinkRequest, GatewayLink {
  key: string;
  expiresAt: number;
}

const OUTCOMES = {
  paid: 'Payment received. Thank you.',
  declined: 'The card was declined.',
  expired: 'This link has expired.',
  cancelled: 'This link was cancelled.',
};

const keyOf = (request: Request): string => request.get('authorization')?.replace(/^Bearer /, '') ?? '';

const answer = ({ id, url, status, amount }: Link): GatewayLink => ({ id, url, status, amount });

async function notify({ id, status, amount, notifyUrl, noticeSecret }: Link): Promise<void> {
  const signature = createHmac('sha256', noticeSecret).update(`${id}.${status}.${amount}`).digest('hex');
  const body = JSON.stringify({ id, status, amount, signature });
  // A notice that is lost is found by the server's polling.
  await fetch(notifyUrl, { method: 'POST', headers: { 'content-type': 'application/json' }, body }).then(
    (response) => response.text(),
    () => null,
  );
}

function payPage(link: Link | undefined): string {
  if (!link)
    return devPage('Dev card gateway', <p>There is no such link. Links last until the dev server stops.</p>);
  return devPage(
    'Dev card gateway',
    <article>
      <small>{link.merchant.name}</small>
      <h2>{formatRupees(link.amount)}</h2>
      <p>{link.description}</p>
      {link.status === 'open' ? (
        <form method="post">
          <p>No card is asked for and no money moves.</p>
          <label>
            <input type="checkbox" name="loseNotice" /> Lose the notice, so that only polling finds out
          </label>
          <br />
          <button name="outcome" value="paid">
            Pay {formatRupees(link.amount)}
          </button>
          <button name="outcome" value="declined">
            Decline the card
          </button>
        </form>
      ) : (
        <p role="status">{OUTCOMES[link.status]}</p>
      )}
    </article>,
  );
}

export function cardGatewayRouter(ownUrl: string): Router {
  const links = new Map<string, Link>();
  const idsByReference = new Map<string, string>();

  function find(id: string | undefined): Link | undefined {
    const link = links.get(id ?? '');
    if (link?.status === 'open' && Date.now() > link.expiresAt) link.status = 'expired';
    return link;
  }

  function create(asked: LinkRequest, key: string): Link {
    const id = `link_${randomBytes(9).toString('base64url')}`;
    const expiresAt = Date.now() + asked.expiresInSeconds * 1000;
    const link: Link = { ...asked, id, url: `${ownUrl}/pay/${id}`, status: 'open', key, expiresAt };
    links.set(id, link);
    idsByReference.set(asked.reference, id);
    return link;
  }

  const router = Router();
  router.use('/links', (request, response, next) => {
    if (['', 'refused'].includes(keyOf(request))) response.sendStatus(401);
    else next();
  });
  router.post('/links', express.json(), (request, response) => {
    const asked = request.body as LinkRequest;
    response
      .status(201)
      .json(answer(find(idsByReference.get(asked.reference)) ?? create(asked, keyOf(request))));
  });
  router.all('/links/:id{/:action}', (request, response) => {
    const link = find(request.params.id);
    if (link?.key !== keyOf(request)) return void response.sendStatus(404);
    if (request.params.action === 'cancel' && link.status === 'open') link.status = 'cancelled';
    response.json(answer(link));
  });

  router.get('/pay/:id', (request, response) => void response.send(payPage(find(request.params.id))));
  router.post('/pay/:id', express.urlencoded(), async (request, response) => {
    const link = find(request.params.id);
    const { outcome, loseNotice } = (request.body ?? {}) as Record<string, string | undefined>;
    if (link?.status === 'open') {
      link.status = outcome === 'declined' ? 'declined' : 'paid';
      if (!loseNotice) await notify(link);
    }
    response.redirect(303, link?.returnUrl ?? request.originalUrl);
  });
  return router;
}
