// The top of the preview: whether the file can be saved, what it still needs, and how its columns were read.
import type { ImportPreview, PreviewField } from '@pedhi/core/api/import-preview';
import { groupDigits } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Beside, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { type Editing, labelOf, nameOf, valueText } from '@/src/components/file-columns/choices';
import { ImportCounts } from './import-counts';
import type { ImportOutcome } from './use-import';
import { ValueDialog } from '@/src/components/file-columns/value-dialog';

export interface SummaryProps extends Editing<ImportPreview> {
  outcome: ImportOutcome;
  onColumns: () => void;
}

const counted = (count: number): { count: number; shown: string } => ({ count, shown: groupDigits(count) });

function Errors({ wrongRows, ...editing }: Editing<ImportPreview> & { wrongRows: number }): ReactElement {
  const { t } = useTranslation('importPreview');
  const { preview, choices, choose } = editing;
  const [asking, setAsking] = useState<PreviewField>();
  const lacking = preview.fields.filter((field) => field.lacking > 0 && field.takesValue);
  const canLeaveOut = preview.rows.some(({ status }) => status !== 'error' && status !== 'left_out');
  return (
    <>
      <Notice
        tone="danger"
        title={t('wrongRows', counted(wrongRows))}
        message={t(lacking[0] ? 'giveOrMend' : 'mendOrLeave')}
      >
        {canLeaveOut && (
          <Row>
            <Button
              compact
              kind="quiet"
              label={t('leaveOutErrors', counted(wrongRows))}
              onPress={() => choose({ ...choices, leaveOutErrors: true })}
            />
          </Row>
        )}
      </Notice>
      {lacking.length > 0 && (
        <Card gap="sm">
          {lacking.map((field) => (
            <Beside
              key={field.heading}
              align="center"
              end={
                <Button
                  compact
                  label={t('giveValue')}
                  spokenLabel={`${t('giveValue')}: ${field.label}`}
                  onPress={() => setAsking(field)}
                />
              }
            >
              <Text type="value">{field.label}</Text>
              <Text type="caption" ink="secondary">
                {t('lackingIn', counted(field.lacking))}
              </Text>
            </Beside>
          ))}
        </Card>
      )}
      {asking && <ValueDialog {...editing} field={asking} onClose={() => setAsking(undefined)} />}
    </>
  );
}

function Ready({ outcome, preview, choices, choose }: SummaryProps): ReactElement {
  const { t } = useTranslation(['imports', 'importPreview']);
  const { created, updated, unchanged } = outcome;
  const dropped = preview.rows.filter(({ problems, lacks }) => problems ?? lacks).length;
  return (
    <>
      {dropped > 0 ? (
        <Notice
          tone="warning"
          title={t('importPreview:errorsLeftOut', counted(dropped))}
          message={t('notSavedYet')}
        >
          <Row>
            <Button
              compact
              kind="quiet"
              label={t('importPreview:bringBack')}
              onPress={() => choose({ ...choices, leaveOutErrors: undefined })}
            />
          </Row>
        </Notice>
      ) : (
        <Notice
          tone="accent"
          title={t('noErrors')}
          message={t(created === 0 && updated > 0 && updated === unchanged ? 'nothingNew' : 'notSavedYet')}
        />
      )}
      <ImportCounts outcome={outcome} />
      {'stockKept' in outcome && outcome.stockKept > 0 && (
        <Notice message={t('stockKept', counted(outcome.stockKept))} />
      )}
    </>
  );
}

const MOST_UNREAD_NAMED = 6;

function ColumnsAtAGlance({ preview, choices, onColumns }: SummaryProps): ReactElement {
  const { t } = useTranslation(['importPreview', 'imports']);
  const read = preview.columns.flatMap((column) => {
    const label = column.readAs && labelOf(preview, column.readAs);
    return !label ? [] : label === column.heading ? label : `${nameOf(column)} → ${label}`;
  });
  const given = preview.fields.flatMap((field) => {
    const value = choices.values?.[field.heading];
    return value ? `${field.label} = ${valueText(field, value)}` : [];
  });
  // Unread columns that nearly matched a field are listed first.
  const unread = preview.columns
    .filter(({ readAs, example }) => !readAs && example)
    .sort((a, b) => Number(!a.passedOverFor) - Number(!b.passedOverFor))
    .map(nameOf);
  const more = unread.length - MOST_UNREAD_NAMED;
  const names = unread.slice(0, MOST_UNREAD_NAMED).join(', ');
  return (
    <Card gap="xs">
      <Beside
        align="center"
        end={<Button compact kind="second" label={t('changeColumns')} onPress={onColumns} />}
      >
        <Text type="value">{t('imports:columns')}</Text>
      </Beside>
      <Row wrap gap="lg" style={styles.pairs}>
        {[...read, ...given].map((pair, index) => (
          <Text key={index} type="caption">
            {pair}
          </Text>
        ))}
      </Row>
      {unread.length > 0 && (
        <Text type="caption" ink="warning">
          {more > 0 ? t('unreadAndMore', { names, more }) : t('unread', { names })}
        </Text>
      )}
    </Card>
  );
}

interface Tally {
  wrongRows: number;
  notedRows: number;
}

export function PreviewSummary({ wrongRows, notedRows, ...props }: SummaryProps & Tally): ReactElement {
  const { t } = useTranslation('importPreview');
  return (
    <>
      {props.outcome.errorCount > 0 ? <Errors {...props} wrongRows={wrongRows} /> : <Ready {...props} />}
      {notedRows > 0 && <Notice tone="warning" message={t('notedRows', counted(notedRows))} />}
      <ColumnsAtAGlance {...props} />
    </>
  );
}

const styles = StyleSheet.create({ pairs: { rowGap: 2 } });
