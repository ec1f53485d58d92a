// Sends requests as a phone does, again and again until one is answered, and remembers what was acknowledged.
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { apiClient } from '../../dev/server/client.ts';

const MOST_TRIES = 200;
/** The API's client fails with one of these codes, and a shopper's `fetch` with a `cause`. */
const NO_ANSWER = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE'];

export function openTraffic(fleet) {
  const traffic = {
    /** Counts of answers, by endpoint and then by refusal code or "done". */
    tally: {},
    /** The replay keys of acknowledged writes, and the marks that they carried in a note, reason or name. */
    keys: [],
    marks: [],
    takenAtDoors: 0,
    paidLinks: [],
    invited: [],
    surprises: [],

    count(name, outcome) {
      const answers = (traffic.tally[name] ??= {});
      answers[outcome] = (answers[outcome] ?? 0) + 1;
    },

    /** Tries the servers in turn until `request(url)` gets something other than silence, a 5xx or "busy". */
    async insist(first, name, request) {
      for (let tries = 0; tries < MOST_TRIES; tries++) {
        const began = performance.now();
        const reply = await request(fleet.urls[(first + tries) % fleet.urls.length]).catch((fault) => {
          if (!NO_ANSWER.includes(fault.code) && !fault.cause) throw fault;
        });
        if (reply?.body?.code === 'busy') {
          traffic.count('retries', 'after busy');
          await setTimeout(reply.body.details.seconds * 1000);
          continue;
        }
        if (reply?.status < 500) return reply;
        traffic.count('retries', reply ? 'after a 5xx' : 'after no answer');
        if (reply && !fleet.wasCutSince(began)) traffic.surprises.push(`${name} answered ${reply.status}.`);
        await setTimeout(100);
      }
      throw new Error(`${name} was never answered.`);
    },

    /** Gives the output, or undefined for a refusal. Some writes go to both servers at once. */
    async send(chance, person, endpoint, input) {
      const { name, method } = endpoint;
      const key = randomUUID();
      const request = (url) =>
        apiClient(url, person.headers).attempt(endpoint, input, { 'idempotency-key': key });
      const firsts = method !== 'GET' && chance.oneIn(8) ? [0, 1] : [chance.between(0, 1)];
      const replies = await Promise.all(firsts.map((first) => traffic.insist(first, name, request)));
      const [done, twin = done] = replies.filter(({ status }) => status < 400);
      traffic.count(name, done ? 'done' : replies[0].body.code);
      if (!isDeepStrictEqual(done, twin)) traffic.surprises.push(`${name} gave one key two replies.`);
      if (done && method !== 'GET') {
        traffic.keys.push(key);
        traffic.marks.push(...Object.values(input).filter((value) => String(value).startsWith('Mark ')));
      }
      return done?.body;
    },
  };
  return traffic;
}

/** Text that one write alone carries, by which its rows are counted afterwards. */
export const mark = () => `Mark ${randomUUID()}`;
