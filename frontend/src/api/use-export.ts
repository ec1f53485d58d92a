// Fetches a file and hands it to the share sheet.
import type { Endpoint, InputOf } from '@pedhi/core/api/endpoint';
import type { download, Download } from '@pedhi/core/api/fields';
import type { CallOptions } from './client';
import { useApi } from './use-api';
import { useDevice } from '@/src/device/device';

export type FileEndpoint = Endpoint & { output: typeof download };

export function useExport(): <E extends FileEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: CallOptions,
) => Promise<void> {
  const api = useApi();
  const { files } = useDevice();
  return async (endpoint, input, options) =>
    files.share((await api.call(endpoint, input, options)) as Download);
}
