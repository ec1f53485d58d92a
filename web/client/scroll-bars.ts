// A browser's scroll bars are white unless it is told that the page is dark.
import type { SessionStore } from '@/src/auth/session';

export function matchScrollBarsToTheme(session: SessionStore): void {
  function match(): void {
    document.documentElement.style.colorScheme = session.getState().theme === 'dark' ? 'dark' : 'light';
  }
  match();
  session.subscribe(match);
}
