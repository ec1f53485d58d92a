// One row of the file: mend its cells, say which record it is, or leave it out.
import type { ImportPreview, PreviewRow } from '@pedhi/core/api/import-preview';
import type { ImportKind } from '@pedhi/core/api/office/imports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Dialog } from '@/src/components/dialog';
import { Field } from '@/src/components/form/field';
import { InputBox } from '@/src/components/input-box';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { SupplierPicker } from '@/src/features/buying/suppliers/supplier-field';
import { CustomerPicker } from '@/src/features/catalogue/customers/customer-field';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import {
  type Editing,
  fieldOf,
  labelOf,
  withRow,
  withRowLeftOut,
} from '@/src/components/file-columns/choices';
import { LONGEST_TYPED } from '@/src/components/file-columns/value-dialog';

type Picker = (props: {
  onPick: (record: { id: string; name: string }) => void;
  onClose: () => void;
}) => ReactElement;

/** A row can be said to be any saved record, however it is spelled. */
const PICKERS: Record<ImportKind, Picker> = {
  customers: CustomerPicker,
  'customer-bills': CustomerPicker,
  products: ProductPicker,
  suppliers: SupplierPicker,
  'supplier-bills': SupplierPicker,
};

const MOST_CHIPS = 3;

interface WhichRecordProps {
  kind: ImportKind;
  like: PreviewRow['like'];
  /** A bill names a party that is not there, and waits for a person's word. */
  isUnknown: boolean;
  value: string | null | undefined;
  onChange: (id: string | null) => void;
}

function WhichRecord({ kind, like = [], isUnknown, value, onChange }: WhichRecordProps): ReactElement {
  const { t } = useTranslation('importPreview');
  const [records, setRecords] = useState(like);
  const [searching, setSearching] = useState(false);
  const RecordPicker = PICKERS[kind];

  function pick({ id, name }: { id: string; name: string }): void {
    if (!records.some((record) => record.id === id)) setRecords([...records, { id, label: name }]);
    onChange(id);
  }

  return (
    <Field label={t('whichRecord')}>
      {records.map(({ id, label }) => {
        const [name, ...details] = label.split(' · ');
        const title = t('sameAs', { name });
        return (
          <ListRow
            key={id}
            title={title}
            subtitle={details.join(' · ')}
            checked={id === value}
            onPress={() => onChange(id)}
          />
        );
      })}
      {(records.length > 0 || isUnknown) && (
        <ListRow title={t('newRecord')} checked={value === null} onPress={() => onChange(null)} />
      )}
      <Button compact kind="quiet" icon="search" label={t('findRecord')} onPress={() => setSearching(true)} />
      {searching && <RecordPicker onPick={pick} onClose={() => setSearching(false)} />}
    </Field>
  );
}

interface RowDialogProps extends Editing<ImportPreview> {
  kind: ImportKind;
  row: PreviewRow;
  onClose: () => void;
}

export function RowDialog({ kind, row, preview, choices, choose, onClose }: RowDialogProps): ReactElement {
  const { t } = useTranslation(['importPreview', 'imports']);
  const { problems = [], lacks = [], notes = [] } = row;
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [same, setSame] = useState<string | null>();
  const ofRow = problems.filter(({ heading = '' }) => !preview.shown.includes(heading));
  const isPutBack = choices.leaveOut?.includes(row.row);

  function errorIn(heading: string): string | undefined {
    if (heading in typed) return undefined;
    return lacks.includes(heading)
      ? t('required')
      : problems.find((problem) => problem.heading === heading)?.message;
  }

  function finish(next: typeof choices): void {
    onClose();
    void choose(next);
  }

  /** Keeping a row that was taken for a note or a total vouches for it, even with no cell mended. */
  function keep(): void {
    const isQuestioned = ofRow.length > 0 || (row.status === 'left_out' && !isPutBack);
    const cells = isQuestioned || Object.keys(typed).length > 0 ? typed : undefined;
    if (!cells && same === undefined && !isPutBack) return onClose();
    finish(withRow(choices, row.row, { cells, same }));
  }

  const footer = (
    <Row wrap>
      {row.status !== 'left_out' && (
        <Button
          grow
          kind="quiet"
          label={t('leaveOut')}
          onPress={() => finish(withRowLeftOut(choices, row.row))}
        />
      )}
      <Button grow label={t('keepRow')} onPress={keep} />
    </Row>
  );
  const foundToBe = row.matchId ?? (row.status === 'new' ? null : choices.same?.[row.row]);
  const whichRecord = (
    <WhichRecord
      kind={kind}
      like={row.like}
      isUnknown={kind.endsWith('-bills') && problems.some(({ heading }) => heading === 'Name')}
      value={same === undefined ? foundToBe : same}
      onChange={setSame}
    />
  );

  return (
    <Dialog title={t('imports:row', { row: row.row })} onClose={onClose} footer={footer}>
      {ofRow.map(({ message }) => (
        <Notice key={message} tone="danger" message={message} />
      ))}
      {notes.map((message) => (
        <Notice key={message} message={message} />
      ))}
      {row.like && whichRecord}
      {preview.shown.map((heading, index) => {
        const [label, error] = [labelOf(preview, heading), errorIn(heading)];
        const options = fieldOf(preview, heading)?.options;
        const value = typed[heading] ?? row.values[index] ?? '';
        const mend = (text: string): void => setTyped({ ...typed, [heading]: text });
        const change = row.changes?.find((each) => each.heading === heading);
        return (
          <Field
            key={heading}
            label={label}
            error={error}
            hint={change && t('was', { value: change.from || '–' })}
          >
            {options && options.length <= MOST_CHIPS ? (
              <Chips label={label} options={options} value={value} onChange={mend} />
            ) : (
              <InputBox
                label={label}
                invalid={!!error}
                value={value}
                maxLength={LONGEST_TYPED}
                autoCorrect={false}
                onChangeText={mend}
              />
            )}
          </Field>
        );
      })}
      {!row.like && whichRecord}
    </Dialog>
  );
}
