// Who is signed in, where they work and how they like the app. It is saved, so that the app opens offline.
import type { User } from '@pedhi/core/api/team/accounts';
import type { businessApi } from '@pedhi/core/api/team/businesses';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import type { Language } from '@pedhi/core/rules/language';
import type { Paper } from '@pedhi/core/rules/paper';
import type { Role } from '@pedhi/core/rules/roles';
import { createStore, type StoreApi } from 'zustand';
import type { Device } from '@/src/device/device';
import type { ThemeName } from '@/src/theme/tokens';

/** The chosen business, with the user's role in it. */
export type Workplace = OutputOf<typeof businessApi.getBusiness>;

interface Saved {
  user: User | null;
  business: Workplace | null;
  language: Language;
  /** Picked while signed out, so it wins over the account's at the next sign-in. */
  languagePicked: boolean;
  theme: ThemeName;
  /** The paper size of this device's printer. */
  paper: Paper;
}

export interface Session extends Saved {
  restored: boolean;
  token: string | null;
  /** What someone with no business chosen set out to do: go into their only one, create one, or pick from the list. */
  intent: 'enter' | 'create' | 'pick';
  /** Rises at each removal or change of role. What was read under an earlier number is thrown away. */
  accessVersion: number;
  /** The business that the user has just been put out of. */
  removedFrom: Workplace | null;
  setIntent: (intent: Session['intent']) => void;
  restore: () => Promise<void>;
  signIn: (token: string, user: User) => Promise<void>;
  /** Clears the token and every shelf under `cache/`. Unsent writes stay, and wait for their user. */
  signOut: () => Promise<void>;
  /** Takes a new role in the chosen business, or leaves it for null, and clears its copy. Unsent writes stay. */
  changeAccess: (role: Role | null) => Promise<void>;
  remember: (changes: Partial<Saved>) => Promise<void>;
}

export type SessionStore = StoreApi<Session>;

export const CACHE_SHELVES = 'cache/';
const SHELF = 'device';
const KEY = 'session';

export function createSession({ storage, tokenStore }: Pick<Device, 'storage' | 'tokenStore'>): SessionStore {
  return createStore<Session>((set, get) => ({
    restored: false,
    token: null,
    user: null,
    business: null,
    language: 'en',
    languagePicked: false,
    theme: 'dark',
    paper: 'a4',
    accessVersion: 0,
    removedFrom: null,
    intent: 'pick',
    setIntent: (intent) => set({ intent }),

    async restore() {
      const saved = JSON.parse((await storage.get(SHELF, KEY)) ?? '{}') as Partial<Saved>;
      // An iOS keychain outlives an uninstall, so a token counts only beside a saved user.
      const token = saved.user ? await tokenStore.read() : null;
      set({ ...saved, ...(!token && { user: null, business: null }), token, restored: true });
    },

    async signIn(token, user) {
      await tokenStore.write(token);
      set({ token, removedFrom: null });
      const language = get().languagePicked ? get().language : user.language;
      await get().remember({ user, business: null, language, languagePicked: false });
    },

    async signOut() {
      set({ token: null });
      await get().remember({ user: null, business: null });
      await Promise.all([tokenStore.clear(), storage.clear(CACHE_SHELVES)]);
    },

    async changeAccess(role) {
      const { business, accessVersion, remember } = get();
      if (!business) return;
      const cleared = storage.clear(`${CACHE_SHELVES}${business.id}/`);
      const changed = { business: role && { ...business, role } };
      set({ ...changed, accessVersion: accessVersion + 1, removedFrom: role ? null : business });
      await Promise.all([cleared, remember(changed)]);
    },

    async remember(changes) {
      set({ ...changes, ...(changes.business && { removedFrom: null }) });
      const { user, business, language, languagePicked, theme, paper } = get();
      const saved: Saved = { user, business, language, languagePicked, theme, paper };
      await storage.put(SHELF, [{ key: KEY, value: JSON.stringify(saved) }]);
    },
  }));
}
