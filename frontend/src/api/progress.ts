// Asks the server how far a heavy call has got.
import { type Progress, systemApi } from '@pedhi/core/api/system';
import type { Api } from './client';

const EVERY_MS = 1000;

/** Reports until what it gives is called, and then reports null. */
export function watchProgress(call: Api['call'], report: (progress: Progress | null) => void): () => void {
  let watching = true;
  let timer = setTimeout(() => void ask(), EVERY_MS);

  async function ask(): Promise<void> {
    const progress = await call(systemApi.getProgress, {}).catch(() => null);
    if (!watching) return;
    // There is none while a file is on its way, or when another server has the work.
    if (progress && progress.state !== 'none') report(progress);
    timer = setTimeout(() => void ask(), EVERY_MS);
  }

  return () => {
    watching = false;
    clearTimeout(timer);
    report(null);
  };
}
