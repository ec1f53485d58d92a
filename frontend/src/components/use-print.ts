// Fetches a document from the server and opens the print dialog, on the paper that this device has chosen.
import type { InputOf } from '@pedhi/core/api/endpoint';
import type { Download } from '@pedhi/core/api/fields';
import { useApi } from '@/src/api/use-api';
import type { FileEndpoint } from '@/src/api/use-export';
import { useSession } from '@/src/auth/use-session';
import { useDevice } from '@/src/device/device';

export function usePrint(): <Wanted extends FileEndpoint>(
  document: Wanted,
  input: InputOf<Wanted>,
) => Promise<void> {
  const api = useApi();
  const { files } = useDevice();
  const chosen = useSession(({ paper }) => paper);
  return async (document, input) => {
    // Bills and receipts fit any paper. Statements and reports need A4, and their endpoints take no other.
    const paper = 'paper' in document.input.shape ? chosen : undefined;
    await files.print((await api.call(document, { ...input, paper })) as Download, paper ?? 'a4');
  };
}
