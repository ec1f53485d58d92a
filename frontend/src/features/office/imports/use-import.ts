// Takes one file from picking, through its preview, to saved.
import type { OutputOf } from '@pedhi/core/api/endpoint';
import {
  importApi,
  type ImportKind,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '@pedhi/core/api/office/imports';
import { refuse } from '@pedhi/core/api/refusals';
import type { Progress } from '@pedhi/core/api/system';
import { useState } from 'react';
import { useApi, useFailureText } from '@/src/api/use-api';
import { useWrite } from '@/src/api/use-write';
import { useDevice } from '@/src/device/device';
import { useLanguage } from '@/src/i18n/use-format';

export const IMPORTS = { products: importApi.importProducts, customers: importApi.importCustomers };

export type ImportOutcome = OutputOf<(typeof IMPORTS)[ImportKind]>;

interface ImportState {
  file?: { name: string; bytes: Uint8Array };
  /** How much of the file has gone, from 0 to 1, while a call is under way. */
  sent?: number;
  progress?: Progress | null;
  preview?: ImportOutcome;
  saved?: ImportOutcome;
  failure?: string;
}

export interface FileImport extends ImportState {
  choose: () => Promise<void>;
  save: () => Promise<void>;
}

export function useImport(kind: ImportKind): FileImport {
  const { files } = useDevice();
  const api = useApi();
  const write = useWrite();
  const language = useLanguage();
  const failureText = useFailureText();
  const [state, setState] = useState<ImportState>({});

  async function send({ file, preview }: ImportState): Promise<void> {
    if (!file) return;
    const dryRun = !preview;
    const onUploadProgress = (sent: number): void =>
      setState((now) => (now.sent === undefined ? now : { ...now, sent }));
    const onProgress = (progress: Progress | null): void => setState((now) => ({ ...now, progress }));
    setState({ file, preview, sent: 0 });
    try {
      const outcome = await (dryRun ? api.call : write)(
        IMPORTS[kind],
        { file: file.bytes, dryRun },
        { onUploadProgress, onProgress },
      );
      setState(dryRun || outcome.errorCount > 0 ? { file, preview: outcome } : { file, saved: outcome });
    } catch (fault) {
      setState({ file, preview, failure: failureText(fault) });
    }
  }

  async function choose(): Promise<void> {
    const picked = await files.pickSpreadsheet();
    if (!picked) return;
    if (picked.size > MAX_IMPORT_BYTES)
      return setState({ failure: refuse.too_large({ megabytes: MAX_IMPORT_MEGABYTES }).reason[language] });
    await send({ file: { name: picked.name, bytes: await picked.read() } });
  }

  return { ...state, choose, save: () => send(state) };
}
