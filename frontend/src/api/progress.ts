// Asks the server how far a heavy call has got.
import { type Progress, systemApi } from '@pedhi/core/api/system';
import type { Api } from './client';

const EVERY_MS = 1000;

/** Polls the progress of heavy work. Call the function that it returns to stop, which reports null. */
export function watchProgress(call: Api['call'], report: (progress: Progress | null) => void): () => void {
  let watching = true;
  let timer = setTimeout(() => void ask(), EVERY_MS);

  async function ask(): Promise<void> {
    const progress = await call(systemApi.getProgress, {}).catch(() => null);
    if (!watching) return;
    // The server knows of no progress while the file is still uploading, or when another server has the work.
    if (progress && progress.state !== 'none') report(progress);
    timer = setTimeout(() => void ask(), EVERY_MS);
  }

  return () => {
    watching = false;
    clearTimeout(timer);
    report(null);
  };
}
