// Where the list is in the file, what each of its columns is, and the values given for columns that it lacks.
import type { FileColumn, PreviewField } from '@pedhi/core/api/import-preview';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import type { Option } from '@/src/components/chips';
import { OptionPicker, PickerField } from '@/src/components/form/picker-fields';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { type Editing, labelOf, nameOf, valueText, withColumn, withValue } from './choices';
import { ValueDialog } from './value-dialog';

interface SelectProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onPick: (value: Value) => unknown;
}

function Select<Value>({ label, ...picker }: SelectProps<Value>): ReactElement {
  return (
    <PickerField
      label={label}
      shown={picker.options.find(({ value }) => value === picker.value)?.label}
      renderPicker={(close) => <OptionPicker title={label} {...picker} onClose={close} />}
    />
  );
}

/** Another sheet or heading row is another list, so the choices about columns and rows are dropped. */
function Whereabouts({ preview, choices, choose }: Editing): ReactElement {
  const { t } = useTranslation(['importPreview', 'imports']);
  const { sheets, sheet, topRows, headingRow } = preview;
  const { values } = choices;
  return (
    <Card>
      {sheets.length > 1 && (
        <Select
          label={t('sheet')}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onPick={(name) => choose({ values, sheet: name })}
        />
      )}
      <Select
        label={t('headingRow')}
        options={[
          { value: 0, label: t('noHeadings') },
          ...topRows.map(({ row, text }) => ({ value: row, label: `${t('imports:row', { row })}: ${text}` })),
        ]}
        value={headingRow}
        onPick={(row) => choose({ values, sheet, headingRow: row })}
      />
    </Card>
  );
}

function Columns({
  title,
  columns,
  ...editing
}: Editing & { title: string; columns: FileColumn[] }): ReactElement | null {
  const { t } = useTranslation('importPreview');
  const [open, setOpen] = useState<FileColumn>();
  const { preview, choose } = editing;
  if (columns.length === 0) return null;
  return (
    <Section title={title}>
      {columns.map((column) => (
        <ListRow
          key={column.index}
          title={column.readAs ? `${nameOf(column)} → ${labelOf(preview, column.readAs)}` : nameOf(column)}
          subtitle={[
            column.example ? t('example', { example: column.example }) : t('emptyColumn'),
            column.passedOverFor && t('couldBe', { label: labelOf(preview, column.passedOverFor) }),
          ]
            .filter(Boolean)
            .join(' · ')}
          icon={column.readAs ? 'checkmark' : 'remove'}
          tone={column.readAs ? 'accent' : 'neutral'}
          onPress={() => setOpen(column)}
        />
      ))}
      {open && (
        <OptionPicker
          title={t('whatIs', { name: nameOf(open) })}
          options={[
            { value: null, label: t('doNotRead') },
            ...preview.fields.map(({ heading, label }) => ({ value: heading, label })),
          ]}
          value={open.readAs}
          onPick={(heading) => void choose(withColumn(editing, open.index, heading))}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}

function GivenValues(editing: Editing): ReactElement {
  const { t } = useTranslation(['importPreview', 'common']);
  const { preview, choices, choose } = editing;
  const [open, setOpen] = useState<PreviewField | 'which'>();
  const fields = preview.fields.filter(({ takesValue }) => takesValue);
  return (
    <Section title={t('oneValue')}>
      {fields.map((field) => {
        const value = choices.values?.[field.heading];
        const remove = (): Promise<void> => choose(withValue(choices, field.heading, ''));
        return (
          !!value && (
            <ListRow
              key={field.heading}
              title={`${field.label}: ${valueText(field, value)}`}
              trailing={
                <IconButton icon="close" label={`${t('common:remove')}: ${field.label}`} onPress={remove} />
              }
            />
          )
        );
      })}
      <Button kind="second" icon="add" label={t('giveValue')} onPress={() => setOpen('which')} />
      {open === 'which' ? (
        <OptionPicker
          title={t('whichColumn')}
          options={fields.map(({ heading, label }) => ({ value: heading, label }))}
          value={null}
          onPick={(heading) => setOpen(fields.find((field) => field.heading === heading))}
          onClose={() => setOpen(undefined)}
        />
      ) : (
        open && <ValueDialog {...editing} field={open} onClose={() => setOpen(undefined)} />
      )}
    </Section>
  );
}

export function ColumnChoices(editing: Editing): ReactElement {
  const { t } = useTranslation('importPreview');
  const { problems, columns, topRows } = editing.preview;
  return (
    <>
      {problems.map((message) => (
        <Notice key={message} tone="danger" message={message} />
      ))}
      {topRows.length > 0 && (
        <>
          <Text ink="secondary">{t('columnsHint')}</Text>
          <Whereabouts {...editing} />
          <GivenValues {...editing} />
          <Columns {...editing} title={t('columnsRead')} columns={columns.filter(({ readAs }) => readAs)} />
          <Columns
            {...editing}
            title={t('columnsUnread')}
            columns={columns.filter(({ readAs }) => !readAs)}
          />
        </>
      )}
    </>
  );
}
