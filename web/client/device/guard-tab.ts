// The browser's own question before a tab is reloaded or closed.
import type { Device } from '@/src/device/device';

export const guardTab: Device['guardTab'] = (wouldLose) => {
  const ask = (event: BeforeUnloadEvent): void => void (wouldLose() && event.preventDefault());
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
