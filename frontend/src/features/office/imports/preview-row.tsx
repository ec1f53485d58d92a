// One row of a file in the preview: what it would do, and anything wrong with it.
import type { ImportPreview, PreviewRow } from '@pedhi/core/api/import-preview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import { Column, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { type Ink, Text } from '@/src/components/text';
import type { Tone } from '@/src/theme/tokens';
import { fieldOf, labelOf, valueText } from '@/src/components/file-columns/choices';

const TONES: Record<PreviewRow['status'], Tone> = {
  error: 'danger',
  new: 'accent',
  changed: 'info',
  same: 'neutral',
  left_out: 'neutral',
};

/** Whether the row would add a record beside an existing one of the same name. */
export const hasNamesake = ({ status, like }: PreviewRow): boolean => status === 'new' && !!like;

interface PreviewRowProps {
  preview: ImportPreview;
  row: PreviewRow;
  onPress: () => void;
}

export function PreviewListRow({ preview, row, onPress }: PreviewRowProps): ReactElement {
  const { t } = useTranslation(['importPreview', 'imports']);
  const { status, values, changes = [], problems = [], lacks = [], notes = [], like } = row;
  const label = (heading: string): string => labelOf(preview, heading);
  const shown = (heading: string, value: string): string =>
    valueText(fieldOf(preview, heading), value) || '–';
  const facts = preview.shown.flatMap((heading, index) => {
    const value = values[index];
    return index > 0 && value ? `${label(heading)}: `.replaceAll(' ', '\u00a0') + shown(heading, value) : [];
  });
  const lines: [Ink, string[]][] = [
    ['secondary', [facts.join(' · ')]],
    [
      'info',
      changes.map(
        ({ heading, from, to }) => `${label(heading)}: ${shown(heading, from)} → ${shown(heading, to)}`,
      ),
    ],
    ['danger', problems.map(({ heading, message }) => (heading ? `${label(heading)}: ${message}` : message))],
    ['danger', lacks.length > 0 ? [t('lacks', { labels: lacks.map(label).join(', ') })] : []],
    ['warning', [...notes, hasNamesake(row) ? t('namesake', { label: like?.[0]?.label }) : '']],
  ];
  return (
    <ListRow
      title={values[0] || t('noName')}
      onPress={onPress}
      badges={
        <Column gap="xs" grow>
          <Row wrap>
            <Badge label={t(`status.${status}`)} tone={TONES[status]} />
            <Text type="caption" ink="secondary">
              {t('imports:row', { row: row.row })}
            </Text>
          </Row>
          {lines.flatMap(([ink, texts], group) =>
            texts.filter(Boolean).map((text, index) => (
              <Text key={`${group} ${index}`} type="caption" ink={ink}>
                {text}
              </Text>
            )),
          )}
        </Column>
      }
    />
  );
}
