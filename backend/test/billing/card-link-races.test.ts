import { cardLinkApi } from '@pedhi/core/api/billing/card-links';
import { addMinutes } from '@pedhi/core/rules/calendar';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { EFFORT } from '../../../test/support/effort.ts';
import { openBooks } from '../../../test/support/books.ts';
import { GatewayRefusal } from '../../src/adapters/card-gateway.ts';
import { asBusiness } from '../../src/features/team/businesses/businesses.ts';
import { requestCardLink } from '../../src/features/billing/card-links/card-links.ts';
import { pollCardLinks } from '../../src/features/billing/card-links/jobs.ts';
import { syncCardLink } from '../../src/features/billing/card-links/sync.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
beforeAll(() => server.services.jobs.stop());

const AMOUNT = 500_00;
const LIFE_MINUTES = 30;

const waitMinutes = (minutes) => server.clock.set(addMinutes(server.services.clock(), minutes));

function poll() {
  waitMinutes(60);
  return pollCardLinks.run(server.services, {});
}

/** A link that the gateway has not heard of yet, and what can happen to it. Every notice is lost. */
async function newLink({ id, owner, customerId, payment }) {
  const { services } = server;
  const through = (gateway) => ({ ...services, gateway, log: { warn() {} } });
  const down = { createLink: () => Promise.reject(new Error('down')) };
  const asked = await asBusiness(through(down), id, (scope) =>
    requestCardLink(scope, { customerId, amount: AMOUNT, minutes: LIFE_MINUTES }),
  );

  // The gateway acts on a call at once, and its answer is then held on the way back.
  const held = [];
  const check = () =>
    new Promise((paused) => {
      const slowly = ([name, call]) => [
        name,
        async (...sent) => {
          const link = await call(...sent);
          return new Promise((resolve, reject) => {
            held.push((fault) => (fault ? reject(fault) : resolve(link), checked));
            paused();
          });
        },
      ];
      const gateway = Object.fromEntries(Object.entries(services.gateway).map(slowly));
      const checked = syncCardLink(through(gateway), id, asked.id).then(paused);
    });

  async function payPage(options) {
    const { url } = (await payment(asked)).link;
    return url ? (await fetch(url, options)).text() : '';
  }

  const steps = {
    check,
    answerFirst: () => held.shift()?.(),
    answerLast: () => held.pop()?.(),
    loseAnswer: () => held.pop()?.(new Error('timed out')),
    refuse: () => held.pop()?.(new GatewayRefusal()),
    cancel: () => owner.attempt(cardLinkApi.cancelCardLink, { id: asked.id }),
    expire: () => waitMinutes(LIFE_MINUTES),
    pay: () => payPage({ method: 'POST', body: new URLSearchParams({ outcome: 'paid', loseNotice: 'on' }) }),
  };
  return { asked, held, payPage, steps };
}

const OTHER_STEPS = ['answerFirst', 'answerLast', 'loseAnswer', 'refuse', 'cancel', 'expire', 'pay'];
const story = fc.array(fc.constantFrom('check', 'check', 'check', ...OTHER_STEPS), { minLength: 3 });

test('however calls to the gateway overlap, only a pending link can be paid, and a charge is credited once', async () => {
  const books = await openBooks(server, {}, { openingDues: 100 * AMOUNT });
  await fc.assert(
    fc.asyncProperty(story, async (names) => {
      server.clock.set(null);
      const owed = await books.balance();
      const { asked, held, payPage, steps } = await newLink(books);
      for (const name of names) await steps[name]();
      while (held.length > 0) await steps.answerFirst();

      await poll();
      const { status } = await books.payment(asked);
      expect((await payPage()).includes('<form')).toBe(status === 'pending');

      const charged = (await steps.pay()).includes('Payment received') ? AMOUNT : 0;
      await poll();
      expect(await books.balance()).toBe(owed - charged);
    }),
    {
      numRuns: 20 * EFFORT,
      examples: [
        [['check', 'cancel', 'check', 'answerFirst', 'pay']],
        [['check', 'expire', 'check', 'answerFirst', 'pay']],
        [['check', 'check', 'refuse', 'answerFirst', 'pay']],
        [['check', 'check', 'answerFirst', 'refuse', 'pay']],
      ],
    },
  );
});

test('a link that has been made stays open when a second call to make it is refused', async () => {
  const books = await openBooks(server, {}, { openingDues: 100 * AMOUNT });
  const { asked, steps } = await newLink(books);
  for (const name of ['check', 'check', 'answerFirst', 'refuse']) await steps[name]();
  expect(await books.payment(asked)).toMatchObject({ status: 'pending' });
});
