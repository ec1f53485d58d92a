// Offers the import on an empty list.
import type { ImportKind } from '@pedhi/core/api/office/imports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { IMPORTS } from './use-import';

export function ImportButton({ kind }: { kind: ImportKind }): ReactElement | null {
  const { t } = useTranslation('imports');
  if (!useCan()(IMPORTS[kind])) return null;
  return (
    <Button
      kind="second"
      icon="cloud-upload-outline"
      label={t('fromSpreadsheet')}
      onPress={() => router.push(`/import-file/${kind}`)}
    />
  );
}
