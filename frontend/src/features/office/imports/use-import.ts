// Takes one file from picking, through its preview and a person's choices, to saved.
import type { OutputOf } from '@pedhi/core/api/endpoint';
import { type ImportChoices, MAX_CHOICES_LENGTH } from '@pedhi/core/api/import-choices';
import {
  importApi,
  type ImportKind,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '@pedhi/core/api/office/imports';
import { refuse } from '@pedhi/core/api/refusals';
import type { Progress } from '@pedhi/core/api/system';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CallOptions, Refused } from '@/src/api/client';
import { useApi, useFailureText } from '@/src/api/use-api';
import { useWrite } from '@/src/api/use-write';
import { useDevice } from '@/src/device/device';
import { useLanguage } from '@/src/i18n/use-format';

export const IMPORTS = {
  products: importApi.importProducts,
  customers: importApi.importCustomers,
  suppliers: importApi.importSuppliers,
  'customer-bills': importApi.importCustomerBills,
  'supplier-bills': importApi.importSupplierBills,
};

export type ImportOutcome = OutputOf<(typeof IMPORTS)[ImportKind]>;

interface Draft {
  file: { name: string; bytes: Uint8Array };
  choices: ImportChoices;
}

interface ImportState {
  draft?: Draft;
  /** The last dry run, and the draft that it was of. */
  checked?: { draft: Draft; outcome: ImportOutcome };
  saved?: ImportOutcome;
  working?: 'checking' | 'saving';
  /** How much of the file has gone, from 0 to 1, while a call is under way. */
  sent?: number;
  progress?: Progress | null;
  failure?: string;
}

export interface FileImport extends ImportState {
  pickFile: () => Promise<void>;
  /** Checks the file again with these choices. The preview stays on show meanwhile. */
  choose: (choices: ImportChoices) => Promise<void>;
  save: () => Promise<void>;
}

export function useImport(kind: ImportKind): FileImport {
  const { t } = useTranslation('importPreview');
  const { files } = useDevice();
  const api = useApi();
  const write = useWrite();
  const language = useLanguage();
  const failureText = useFailureText();
  const [state, setState] = useState<ImportState>({});
  const update = (change: ImportState): void => setState((now) => ({ ...now, ...change }));
  const newest = useRef<Draft>(undefined);
  const lastCheck = useRef(Promise.resolve());

  const watched: CallOptions = {
    onUploadProgress: (sent) => update({ sent }),
    onProgress: (progress) => update({ progress }),
  };
  const inputOf = ({ file, choices }: Draft): { file: Uint8Array; choices: string } => ({
    file: file.bytes,
    choices: JSON.stringify(choices),
  });

  /** Checks go one at a time, and one that newer choices have overtaken is dropped. */
  function check(draft: Draft, failure?: string): Promise<void> {
    newest.current = draft;
    update({ draft, failure, working: 'checking', sent: 0, progress: null });
    lastCheck.current = lastCheck.current.then(async () => {
      if (newest.current !== draft) return;
      const result = await api
        .call(IMPORTS[kind], { ...inputOf(draft), dryRun: true, withRows: true }, watched)
        .then(
          (outcome) => ({ checked: { draft, outcome } }),
          (fault: unknown) => ({ failure: failureText(fault) }),
        );
      if (newest.current === draft) update({ ...result, working: undefined });
    });
    return lastCheck.current;
  }

  async function pickFile(): Promise<void> {
    const picked = await files.pickSpreadsheet();
    if (!picked) return;
    if (picked.size > MAX_IMPORT_BYTES)
      return update({ failure: refuse.too_large({ megabytes: MAX_IMPORT_MEGABYTES }).reason[language] });
    const file = { name: picked.name, bytes: await picked.read() };
    setState({});
    await check({ file, choices: {} });
  }

  async function choose(choices: ImportChoices): Promise<void> {
    // Leaving out the rows with errors is the way on from a full list of choices, so it always fits.
    if (
      encodeURIComponent(JSON.stringify({ ...choices, leaveOutErrors: undefined })).length >
      MAX_CHOICES_LENGTH
    )
      return update({ failure: t('tooManyChoices') });
    if (state.draft) await check({ ...state.draft, choices });
  }

  async function save(): Promise<void> {
    if (!state.checked) return;
    const { draft, outcome } = state.checked;
    update({ working: 'saving', sent: 0, progress: null, failure: undefined });
    try {
      const previewed = outcome.preview?.fingerprint;
      const saved = await write(IMPORTS[kind], { ...inputOf(draft), previewed }, watched);
      if (saved.errorCount > 0) await check(draft);
      else setState({ draft, saved });
    } catch (fault) {
      if (fault instanceof Refused && fault.code === 'preview_outdated')
        await check(draft, failureText(fault));
      else update({ working: undefined, failure: failureText(fault) });
    }
  }

  return { ...state, pickFile, choose, save };
}
