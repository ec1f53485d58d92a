// A queue, a copy and a duty each belong to one user in one business.
import { type Api, NoAnswer } from '@/src/api/client';
import type { SessionStore } from '@/src/auth/session';

export interface Owner {
  userId: string;
  businessId: string;
}

/**
 * On a shared phone, nothing goes out under the next person's token, and no late reply is cached after sign-out.
 * A removal or a new role ends it too: its calls count as unanswered, so a write that was on its way stays queued.
 */
export function apiOf(owner: Owner, api: Api, session: SessionStore): Api {
  const madeAt = session.getState().accessVersion;
  function requireOwner(): void {
    const { token, user, accessVersion } = session.getState();
    if (!token || user?.id !== owner.userId || accessVersion !== madeAt) throw new NoAnswer(false);
  }
  return {
    ...api,
    async call(endpoint, input, options) {
      requireOwner();
      return api.call(endpoint, input, { ...options, businessId: owner.businessId }).finally(requireOwner);
    },
  };
}
