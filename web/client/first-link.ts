// A link that is opened while signed out is followed once its reader has signed in and has a business.
import type { SessionStore } from '@/src/auth/session';

const WAYS_IN = ['/', '/welcome', '/sign-in', '/privacy', '/businesses', '/business/new', '/my-account'];

export function followLinkAfterSignIn(session: SessionStore): void {
  const { href, pathname } = window.location;
  if (WAYS_IN.includes(pathname)) return;
  const stop = session.subscribe(({ business, remember }, before) => {
    if (!business) return;
    stop();
    // A saved session has opened the link already. A new one must reach the disk before the page loads again.
    if (before.restored) void remember({}).then(() => window.location.replace(href));
  });
}
