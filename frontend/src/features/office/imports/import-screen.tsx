// The way to each import and, for the Owner, to the exports.
import {
  EXPORT_KINDS,
  type ExportKind,
  IMPORT_KINDS,
  importApi,
  type ImportKind,
} from '@pedhi/core/api/office/imports';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useExport } from '@/src/api/use-export';
import { IMPORTS } from './use-import';

const ICONS = {
  products: 'cube',
  customers: 'people',
  suppliers: 'business',
  'customer-bills': 'receipt',
  'supplier-bills': 'document-text',
} as const;

function ExportLists({ kinds }: { kinds: ExportKind[] }): ReactElement {
  const { t } = useTranslation('imports');
  const exportFile = useExport();
  return (
    <Card>
      <Text ink="secondary">{t('exportListsHint')}</Text>
      <Row wrap>
        {kinds.map((kind) => (
          <Button
            key={kind}
            grow
            compact
            kind="second"
            label={t(`export.${kind}`)}
            onPress={() => exportFile(importApi.exportList, { kind, format: 'xlsx' })}
          />
        ))}
      </Row>
    </Card>
  );
}

export function ExportEverything(): ReactElement {
  const { t } = useTranslation('imports');
  const api = useApi();
  const { files } = useDevice();
  const [{ part, cursor }, setNext] = useState<{ part: number; cursor?: string }>({ part: 1 });

  async function sharePart(): Promise<void> {
    const { nextCursor, fileName, ...file } = await api.call(importApi.exportEverything, { cursor });
    await files.share({
      ...file,
      fileName: cursor || nextCursor ? fileName.replace('.zip', `-part-${part}.zip`) : fileName,
    });
    setNext(nextCursor ? { part: part + 1, cursor: nextCursor } : { part: 1 });
  }

  return (
    <Card>
      <Text ink="secondary">{t('exportEverythingHint')}</Text>
      {!!cursor && <Notice tone="warning" message={t('moreParts')} />}
      <Button
        compact
        kind="second"
        icon="download-outline"
        label={cursor ? t('exportPart', { part }) : t('exportEverything')}
        onPress={sharePart}
      />
    </Card>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const can = useCan();
  const buys = useMember().business.tradeFeatures.includes('buying');
  const lists = EXPORT_KINDS.filter((kind) => can(IMPORTS[kind]));
  // Importing suppliers switches buying on, and with it the way to their bills and their export.
  const isInUse = (kind: ImportKind): boolean => buys || !kind.startsWith('supplier');
  const bills = IMPORT_KINDS.filter((kind) => kind.endsWith('-bills') && can(IMPORTS[kind]) && isInUse(kind));
  const rowOf = (kind: ImportKind): ReactElement => (
    <ListRow
      key={kind}
      icon={ICONS[kind]}
      title={t(`import.${kind}`)}
      subtitle={t(`importHint.${kind}`)}
      onPress={() => router.push(`/import-file/${kind}`)}
    />
  );
  return (
    <Screen title={t('title')}>
      <Section title={t('bringIn')}>{lists.map(rowOf)}</Section>
      {bills.length > 0 && <Section title={t('bringBills')}>{bills.map(rowOf)}</Section>}
      {can(importApi.exportEverything) && (
        <Section title={t('takeOut')}>
          <ExportLists kinds={lists.filter(isInUse)} />
          <ExportEverything />
        </Section>
      )}
    </Screen>
  );
}
