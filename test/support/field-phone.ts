// The app's real session, client, queue and copy with no screens, on a network that can be made to misbehave.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { refuse } from '@pedhi/core/api/refusals';
import express from 'express';
import { onTestFinished } from 'vitest';
import { createApi, NoAnswer } from '@/src/api/client';
import { createSession } from '@/src/auth/session';
import { listenForFixes } from '@/src/sync/pings';
import { createSync } from '@/src/sync/sync';
import { memoryStorage, memoryTokenStore } from './memory-storage.ts';

const SHORT_TIMEOUT_MS = 20;

export const answerWith = (refusal) => (_request, response) =>
  response.status(refusal.reason.status).json(refusal.toBody('en'));

export const FAULTS = {
  lostRequest: (request) => request.socket.destroy(),
  lostReply(request, response, next) {
    response.end = () => request.socket.destroy();
    next();
  },
  // The server gets it after the phone has given up, so it overlaps the retry.
  timeout: (_request, _response, next) => setTimeout(SHORT_TIMEOUT_MS * 1.5).then(() => next()),
  serverFault: answerWith(refuse.server_fault()),
  badGateway: (_request, response) => response.status(502).send('<h1>Bad gateway</h1>'),
  rateLimit: answerWith(refuse.too_many_requests({ seconds: 0 })),
  expiredSignIn(request, _response, next) {
    request.headers.authorization = 'Bearer expired';
    next();
  },
};

function fakeLocation() {
  const location = {
    state: 'granted',
    updating: false,
    access: async () => location.state,
    startUpdates: async () => (location.updating = true),
    stopUpdates: async () => void (location.updating = false),
    onFixes: (listener) => (location.deliver = listener),
  };
  return location;
}

/** Set `offline`, or `faultFor(endpoint, input)` to give one of `FAULTS` for a queued write. */
export async function openPhone(server, person) {
  const planned = new Map();
  const listener = express()
    .use(express.json({ limit: '1mb' }), (request, response, next) => {
      const key = request.get('idempotency-key');
      return planned.get(key) ? planned.get(key)(request, response, next) : next();
    })
    .use(server.front)
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close().closeAllConnections());

  const business = await person.call(businessApi.getBusiness, {});
  const device = { storage: memoryStorage(), tokenStore: memoryTokenStore(), location: fakeLocation() };
  let launches = 0;

  const phone = {
    device,
    offline: false,
    faultFor: () => undefined,
    /** Every call that was answered. */
    calls: [],
    entries: () => phone.sync.queue.mirror.getState().entries,

    async signIn(who = person) {
      await phone.session.getState().signIn(who.token, who.user);
      await phone.session.getState().remember({ business });
    },

    /** Kills the app, so that nothing it had under way reaches disk or network, and opens it again. */
    async restart() {
      const launch = ++launches;
      const whileAlive =
        (act) =>
        (...given) =>
          launch === launches ? act(...given) : Promise.reject(new NoAnswer(false));
      const storage = Object.fromEntries(
        Object.keys(device.storage).map((name) => [
          name,
          whileAlive((...given) => device.storage[name](...given)),
        ]),
      );
      const session = createSession({ ...device, storage });
      const client = createApi(`http://127.0.0.1:${listener.address().port}`, session);
      const call = whileAlive(async (endpoint, input, options) => {
        if (phone.offline) {
          client.connection.setState({ online: false });
          throw new NoAnswer(false);
        }
        const fault = options.replayKey && phone.faultFor(endpoint, input);
        if (options.replayKey) planned.set(options.replayKey, fault);
        const output = await client.call(endpoint, input, {
          ...options,
          ...(fault === FAULTS.timeout && { timeoutMs: SHORT_TIMEOUT_MS }),
        });
        phone.calls.push({ path: endpoint.path, input, output });
        return output;
      });
      const parts = { device: { ...device, storage }, api: { ...client, call }, session };
      await session.getState().restore();
      listenForFixes(parts);
      const owner = { userId: person.user.id, businessId: business.id };
      const sync = createSync({
        ...parts,
        owner,
        newId: randomUUID,
        notice: () => ({}),
        refreshReads: async () => {},
      });
      Object.assign(phone, { session, sync, api: parts.api });
    },

    async addOutlet({ replaces, ...fields }) {
      const input = { id: randomUUID(), name: 'New Corner Shop', stateCode: '29', ...fields };
      await phone.sync.queue.add(customerApi.createCustomer, input, {
        title: 'Outlet',
        creates: input.id,
        replaces,
      });
      return input.id;
    },
    async order(customerId, productId, qty = 1) {
      const input = { id: randomUUID(), customerId, lines: [{ productId, qty }] };
      await phone.sync.queue.add(orderApi.createOrder, input, { title: 'Order', dependsOn: [customerId] });
      return input.id;
    },
    async collect(customerId, amount, more) {
      const money = { customerId, method: 'cash' };
      const input = { id: randomUUID(), ...money, amount, ...more };
      await phone.sync.queue.add(paymentApi.createPayment, input, {
        title: 'Payment',
        amount,
        money,
        dependsOn: [customerId],
      });
      return input.id;
    },
    /** Sells one at ₹100 plus 18%, for cash. */
    async sellFromVan(tripId, customerId, productId) {
      const [id, amount, money] = [randomUUID(), 118_00, { customerId, method: 'cash' }];
      const lines = [{ productId, qty: 1, unitPrice: 100_00 }];
      await phone.sync.queue.add(
        vanApi.sellFromVan,
        { id, tripId, noteNumber: id.slice(0, 8), lines, collected: amount, ...money },
        { title: 'Van sale', amount, money, dependsOn: [customerId] },
      );
      return id;
    },
    async takeBack(customerId, productId) {
      const input = { id: randomUUID(), customerId, lines: [{ productId, qty: 1, condition: 'expired' }] };
      await phone.sync.queue.add(outletReturnApi.recordOutletReturn, input, {
        title: 'Return',
        dependsOn: [customerId],
      });
      return input.id;
    },

    reconnect() {
      phone.offline = false;
      return phone.sync.run();
    },
  };
  await phone.restart();
  await phone.signIn();
  return phone;
}
