// A queue, a copy and a duty each belong to one user in one business.
import { type Api, NoAnswer } from '@/src/api/client';
import type { SessionStore } from '@/src/auth/session';

export interface Owner {
  userId: string;
  businessId: string;
}

/** On a shared phone, nothing goes out under the next person's token, and no late reply is cached after sign-out. */
export function apiOf(owner: Owner, api: Api, session: SessionStore): Api {
  function requireOwner(): void {
    const { token, user } = session.getState();
    if (!token || user?.id !== owner.userId) throw new NoAnswer(false);
  }
  return {
    ...api,
    async call(endpoint, input, options) {
      requireOwner();
      const output = await api.call(endpoint, input, { ...options, businessId: owner.businessId });
      requireOwner();
      return output;
    },
  };
}
