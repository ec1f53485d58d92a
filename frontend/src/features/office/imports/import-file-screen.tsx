// Imports one file: choose it, read the preview, save.
import {
  importApi,
  type ImportKind,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@pedhi/core/api/office/imports';
import { groupDigits } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Column, Row } from '@/src/components/layout';
import { useProgressText } from '@/src/components/long-work';
import { Notice } from '@/src/components/notice';
import { Empty, Loading } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { Steps } from '@/src/components/steps';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useExport } from '@/src/api/use-export';
import { ImportCounts, ImportErrors, ImportPreview } from './import-preview';
import { type FileImport, useImport } from './use-import';

function Guide({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation('imports');
  const exportFile = useExport();
  return (
    <>
      <Empty
        icon="cloud-upload"
        title={t('guideTitle')}
        hint={t('guideHint', { rows: groupDigits(MAX_IMPORT_ROWS), megabytes: MAX_IMPORT_MEGABYTES })}
      />
      <Section title={t('columns')}>
        <Card>
          {(['needed', 'welcome', 'again'] as const).map((topic) => (
            <Column key={topic} gap="none">
              <Text type="value">{t(topic)}</Text>
              <Text ink="secondary">{t(`${topic}.${kind}`)}</Text>
            </Column>
          ))}
          <Button
            kind="second"
            icon="download-outline"
            label={t('template')}
            onPress={() => exportFile(importApi.getImportTemplate, { kind })}
          />
        </Card>
      </Section>
    </>
  );
}

function UnderWay({ sent = 0, progress, preview }: FileImport): ReactElement {
  const progressText = useProgressText();
  const { t } = useTranslation('imports');
  return (
    <>
      <Steps
        steps={[
          { label: t('sending'), caption: `${Math.round(sent * 100)}%`, done: sent === 1 },
          {
            label: t(preview ? 'saving' : 'checking'),
            caption: progress && progressText(progress),
            done: false,
          },
        ]}
      />
      <Loading />
    </>
  );
}

function NextStep({ kind, preview, saved, choose, save }: FileImport & { kind: ImportKind }): ReactElement {
  const { t } = useTranslation('imports');
  const { files } = useDevice();
  if (saved) return <Button label={t(`see.${kind}`)} onPress={() => router.dismissTo(`/${kind}`)} />;
  if (!preview) return <Button icon="document-attach-outline" label={t('chooseFile')} onPress={choose} />;
  const errorList = preview.errors.map(({ row, message }) => `${t('row', { row })}: ${message}`).join('\n');
  return (
    <Row wrap>
      {!!errorList && (
        <Button grow kind="quiet" label={t('shareErrors')} onPress={() => files.shareText(errorList)} />
      )}
      <Button grow kind={errorList ? 'main' : 'quiet'} label={t('chooseAgain')} onPress={choose} />
      {!errorList && <Button grow label={t('import')} onPress={save} />}
    </Row>
  );
}

export function ImportFileScreen(params: { kind: string }): ReactElement {
  const { t } = useTranslation('imports');
  const kind = params.kind === 'products' ? 'products' : 'customers';
  const fileImport = useImport(kind);
  const { file, sent, preview, saved, failure } = fileImport;
  const working = sent !== undefined;

  function body(): ReactElement {
    if (working) return <UnderWay {...fileImport} />;
    if (preview)
      return preview.errorCount > 0 ? (
        <ImportErrors outcome={preview} />
      ) : (
        <ImportPreview outcome={preview} />
      );
    if (!saved) return <Guide kind={kind} />;
    return (
      <>
        <Empty icon="checkmark" title={t(`done.${kind}`)} />
        <ImportCounts outcome={saved} />
      </>
    );
  }

  return (
    <Screen
      title={t(`import.${kind}`)}
      subtitle={file?.name}
      scroll={working || !preview?.errorCount}
      footer={
        !working && (
          <>
            {!!failure && <Notice tone="danger" message={failure} />}
            <NextStep kind={kind} {...fileImport} />
          </>
        )
      }
    >
      {body()}
    </Screen>
  );
}
