// A browser's tabs share one session, so each follows when another signs in or out.
import type { SessionStore } from '@/src/auth/session';

export function shareSessionBetweenTabs(session: SessionStore): void {
  const otherTabs = new BroadcastChannel('session');
  session.subscribe(({ user }, before) => {
    if (before.restored && user?.id !== before.user?.id) otherTabs.postMessage(user !== null);
  });
  otherTabs.onmessage = ({ data: signedIn }: MessageEvent<boolean>) => {
    const { user, signOut } = session.getState();
    if (signedIn) window.location.reload();
    else if (user) void signOut();
  };
}
