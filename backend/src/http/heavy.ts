// Takes a heavy request through its queue: a place, then its body, then its turn, then its reply.
import { finished } from 'node:stream/promises';
import type { Progress } from '@pedhi/core/api/system';
import type { Response } from 'express';
import type { Actor, HeavyTurn } from '../db/scope.ts';
import type { Services } from '../services.ts';

interface HeavyRequest<Input> {
  member: { business: { id: string }; actor: Actor };
  response: Response;
  readInput(): Promise<Input>;
  /** Does the work and starts the reply. */
  serve(input: Input, turn: HeavyTurn): Promise<void>;
}

/** A slow upload or download keeps its place, which bounds their memory, but takes no turn from anyone. */
export function serveHeavy<Input>({ turns }: Services, request: HeavyRequest<Input>): Promise<void> {
  const { member, response } = request;
  return turns.heavy(member.business.id, async (takeTurn) => {
    const input = await request.readInput();
    const work: { userId: string } & Progress = { userId: member.actor.userId, state: 'waiting', done: null };
    turns.heavyWork.add(work);
    await takeTurn(async () => {
      // The caller has gone.
      if (response.closed) return;
      work.state = 'working';
      await request.serve(input, { report: (done) => void (work.done = done) });
    }).finally(() => turns.heavyWork.delete(work));
    // This rejects only when the client has closed the connection.
    await finished(response).catch(() => {});
  });
}

export function progressOf({ turns }: Services, userId: string): Progress {
  const own = [...turns.heavyWork].filter((work) => work.userId === userId);
  return own.find(({ state }) => state === 'working') ?? own[0] ?? { state: 'none', done: null };
}
