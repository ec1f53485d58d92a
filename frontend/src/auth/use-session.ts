// Hooks onto the session.
import type { User } from '@pedhi/core/api/team/accounts';
import { type Endpoint, mayCall } from '@pedhi/core/api/endpoint';
import type { Permission } from '@pedhi/core/rules/roles';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session, SessionStore, Workplace } from './session';

export const SessionContext = createContext<SessionStore>(null as never);

export function useSession<Part>(select: (session: Session) => Part): Part {
  return useStore(use(SessionContext), select);
}

export interface Member {
  user: User;
  business: Workplace;
}

export const MemberContext = createContext<Member>(null as never);

/** For the screens inside a business. */
export function useMember(): Member {
  return use(MemberContext);
}

/** Whether the server would let this member make a call, so whether to show its button. */
export function useCan(): (what: Permission | Pick<Endpoint, 'access' | 'apps'>) => boolean {
  'use memo';
  const { business } = useMember();
  return (what) => mayCall(business, typeof what === 'string' ? { access: what } : what);
}
