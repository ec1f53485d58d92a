// Imports one file: pick it, read and mend the preview, save.
import type { ImportChoices } from '@pedhi/core/api/import-choices';
import {
  IMPORT_KINDS,
  importApi,
  type ImportKind,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@pedhi/core/api/office/imports';
import { groupDigits } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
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
import { ColumnChoices } from '@/src/components/file-columns/column-choices';
import { ImportCounts } from './import-counts';
import { RowsPreview } from './rows-preview';
import { type FileImport, useImport } from './use-import';

const SHOWN_AT: Partial<Record<ImportKind, string>> = {
  'customer-bills': '/ledger',
  'supplier-bills': '/suppliers',
};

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
            onPress={() => exportFile(importApi.getImportTemplate, { kind, format: 'xlsx' })}
          />
        </Card>
      </Section>
    </>
  );
}

function UnderWay({ sent = 0, progress, working }: FileImport): ReactElement {
  const progressText = useProgressText();
  const { t } = useTranslation('imports');
  return (
    <>
      <Steps
        steps={[
          { label: t('sending'), caption: `${Math.round(sent * 100)}%`, done: sent === 1 },
          {
            label: t(working ?? 'checking'),
            caption: progress && progressText(progress),
            done: false,
          },
        ]}
      />
      <Loading />
    </>
  );
}

function NextStep({ kind, ...fileImport }: FileImport & { kind: ImportKind }): ReactElement {
  const { t } = useTranslation('imports');
  const { files } = useDevice();
  const { draft, checked, saved, working, pickFile, choose, save } = fileImport;
  if (saved)
    return <Button label={t(`see.${kind}`)} onPress={() => router.dismissTo(SHOWN_AT[kind] ?? `/${kind}`)} />;
  if (!draft || !checked)
    return <Button icon="document-attach-outline" label={t('chooseFile')} onPress={pickFile} />;
  const { errors, created, updated } = checked.outcome;
  const errorList = errors.map(({ row, message }) => `${t('row', { row })}: ${message}`).join('\n');

  function mainButton(choices: ImportChoices): ReactElement {
    if (working) return <Button grow busy label={t('checkingAgain')} onPress={() => {}} />;
    if (checked?.draft !== draft)
      return <Button grow label={t('checkAgain')} onPress={() => choose(choices)} />;
    if (errorList)
      return <Button grow kind="quiet" label={t('shareErrors')} onPress={() => files.shareText(errorList)} />;
    return <Button grow label={t('import')} disabled={created + updated === 0} onPress={save} />;
  }

  return (
    <Row wrap>
      <Button grow kind="quiet" label={t('chooseAgain')} onPress={pickFile} />
      {mainButton(draft.choices)}
    </Row>
  );
}

export function ImportFileScreen(params: { kind: string }): ReactElement {
  const { t } = useTranslation('imports');
  const kind = IMPORT_KINDS.find((known) => known === params.kind) ?? 'customers';
  const fileImport = useImport(kind);
  const { draft, checked, saved, working, failure, choose } = fileImport;
  const [columnsOpen, setColumnsOpen] = useState(false);
  const preview = checked?.outcome.preview;
  const waiting = working === 'saving' || (!!working && !preview);
  const editing = draft && preview && { preview, choices: draft.choices, choose };
  // A file whose columns are in doubt has no rows to show.
  const inDoubt = !!preview && preview.problems.length > 0;
  const showsRows = !waiting && !!editing && !inDoubt && !columnsOpen;

  function chooseAndStay(choices: ImportChoices): Promise<void> {
    setColumnsOpen(true);
    return choose(choices);
  }

  function body(): ReactElement {
    if (waiting) return <UnderWay {...fileImport} />;
    if (editing && !showsRows) return <ColumnChoices {...editing} choose={chooseAndStay} />;
    if (editing && checked)
      return (
        <RowsPreview
          {...editing}
          kind={kind}
          outcome={checked.outcome}
          onColumns={() => setColumnsOpen(true)}
        />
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
      subtitle={draft?.file.name}
      scroll={!showsRows}
      onBack={columnsOpen && !inDoubt ? () => setColumnsOpen(false) : undefined}
      footer={
        !waiting && (
          <>
            {!!failure && <Notice tone="danger" message={failure} />}
            {editing && columnsOpen && !inDoubt ? (
              <Button busy={!!working} label={t('seeRows')} onPress={() => setColumnsOpen(false)} />
            ) : (
              <NextStep kind={kind} {...fileImport} />
            )}
          </>
        )
      }
    >
      {body()}
    </Screen>
  );
}
