// The screen of a bill that is typed at a computer. It stays open after a save, ready for the next bill.
import { formatRupees } from '@pedhi/core/rules/money';
import type { Totals } from '@pedhi/core/rules/pricing';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { LeaveGuard } from '@/src/components/form/leave-guard';
import { type Form, ShownFieldsContext } from '@/src/components/form/use-schema-form';
import { useSubmission } from '@/src/components/form/use-submission';
import { KeyHints, useShortcuts } from '@/src/components/keys';
import { Column, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/components/use-action';
import { space } from '@/src/theme/tokens';
import { EntryBox, type EntryBoxHandle } from './entry-box';
import { type Fields, firstGap, firstMistake } from './fields';
import { HeadingCells, PARTY_KEY } from './heading-cells';
import { type LineFigures, LinesTable } from './lines-table';
import { PRINT_KEY, type Saved, SavedNotice } from './saved-notice';
import { type Cursor, cursorOn, emptyBill, type KeyedBill, withoutLine } from './typing';
import type { PlannedTyping } from './use-typing';

interface KeyedBillProps<Values extends FieldValues, Checked> {
  title: string;
  partyLabel: string;
  saveLabel: string;
  typing: PlannedTyping;
  fields: Fields;
  figures: ReadonlyMap<number, LineFigures>;
  totals: Totals | undefined;
  /** New totals are on their way. */
  isStale?: boolean;
  /** Why a save would be refused, where that is known beforehand. */
  objection?: string | null;
  /** What few bills need, such as a note. `details` are its fields, which open in a dialog. */
  form: Form<Values, Checked>;
  details: ReactNode;
  /** Gets a bill that has its party, and whose every line is sound. Whatever it throws is shown. */
  onSave: (bill: KeyedBill, details: Checked) => Promise<Saved>;
  /** Changes to the form that phones use, which has every option. Every text on the bill has been understood. */
  onFullForm: (bill: KeyedBill) => void;
  /** Notices, above the total. */
  children?: ReactNode;
}

const [SAVE_KEY, DETAILS_KEY] = ['Ctrl+Enter', 'F3'];
/** The checks that stop a bill from being saved, keyed by the message that each shows. */
const HOLDS = { gap: firstGap, mistake: firstMistake };

export function KeyedBillForm<Values extends FieldValues, Checked>(
  props: KeyedBillProps<Values, Checked>,
): ReactElement {
  const { title, partyLabel, saveLabel, typing, fields, figures, totals, isStale, objection } = props;
  const { form, details, onSave, onFullForm, children } = props;
  const { t } = useTranslation(['keyedBill', 'common']);
  const bill = useStore(typing.bill);
  const box = useRef<EntryBoxHandle>(null);
  const [saved, setSaved] = useState<Saved & { isOfAnother: boolean }>();
  const lastSaved = useRef<Saved>(undefined);
  const [held, setHeld] = useState<{ by?: keyof typeof HOLDS; dropped: string[] }>();
  const [saving, setSaving] = useState(false);
  const [showsDetails, setShowsDetails] = useState(false);
  const { submit, label, failure, shownFields } = useSubmission(form, async (checked) => {
    const typed = typing.bill.getState();
    lastSaved.current = await onSave(typed, checked);
    // The saved bill may be an earlier one whose reply was lost. The bill typed since is then still to be saved.
    const isOfAnother = lastSaved.current.partyId !== typed.party.chosen?.id;
    setSaved({ ...lastSaved.current, isOfAnother });
    if (isOfAnother) return;
    const kept = fields.heading
      .filter((field) => field.kept)
      .map(({ name }) => [name, typed.heading[name]] as const);
    typing.bill.setState(emptyBill(undefined, Object.fromEntries(kept)));
    form.reset();
  });
  // A save waits its turn behind other keys, and must then use what has been drawn since.
  const latest = useRef({ submit, fields, onFullForm });
  useLayoutEffect(() => {
    latest.current = { submit, fields, onFullForm };
  });

  /** Runs once all that was typed has been read, what is still in the box too. */
  function afterTyped(work: () => unknown): void {
    box.current?.flush();
    box.current?.focus();
    void typing.inTurn(work);
  }
  const edit = (change: (bill: KeyedBill) => Partial<KeyedBill>): void =>
    afterTyped(() => typing.bill.setState(change));
  const open = (cursor: Cursor): void => edit(() => ({ cursor, selected: undefined }));

  async function saveNow(): Promise<void> {
    const typed = typing.bill.getState();
    // A second press of the key finds the next bill, with nothing on it.
    if (typed.lines.length === 0 && !typed.party.chosen) return;
    const gap = firstGap(latest.current.fields, typed);
    setHeld(undefined);
    lastSaved.current = undefined;
    setSaved(undefined);
    if (gap) typing.bill.setState({ cursor: gap, selected: undefined });
    else {
      setSaving(true);
      await latest.current.submit().finally(() => setSaving(false));
    }
    // Keys that were meant for the next bill must not land on this one.
    if (gap || typing.bill.getState().lines.length > 0)
      setHeld({ by: gap && 'gap', dropped: typing.dropWaiting() });
  }

  const save = (): void => afterTyped(saveNow);

  function toFullForm(): void {
    const typed = typing.bill.getState();
    const mistake = firstMistake(latest.current.fields, typed);
    if (!mistake) return latest.current.onFullForm(typed);
    typing.bill.setState({ cursor: mistake, selected: undefined });
    setHeld({ by: 'mistake', dropped: [] });
  }

  // It waits for a save that is under way, and prints nothing if that was refused.
  const print = useAction(async () => {
    let printing: Promise<void> | undefined;
    await typing.inTurn(() => void (printing = lastSaved.current?.print?.()));
    await printing;
    box.current?.focus();
  });

  function closeDetails(): void {
    setShowsDetails(false);
    // A dialog holds the focus until it has gone.
    setTimeout(() => box.current?.focus());
  }

  useShortcuts(
    {
      [SAVE_KEY]: save,
      [PRINT_KEY]: print.run,
      [PARTY_KEY]: () => open({ at: 'party' }),
      [DETAILS_KEY]: () => setShowsDetails(true),
      ...Object.fromEntries(
        fields.heading.flatMap(({ name, shortcut }) =>
          shortcut ? [[shortcut, () => open({ at: 'heading', name })]] : [],
        ),
      ),
    },
    // A scan reaches the box even when a click has taken the focus away.
    ({ name, inField }) => void (!inField && /^(\S|ArrowUp|ArrowDown)$/u.test(name) && box.current?.focus()),
  );

  const problem = [
    held?.by ? HOLDS[held.by](fields, bill) && t(held.by) : failure,
    !!held?.dropped.length && t('dropped', { typed: held.dropped.join(', ') }),
  ]
    .filter(Boolean)
    .join(' ');
  const footer = (
    <>
      {problem ? (
        <Notice tone="danger" message={problem} />
      ) : (
        !!objection && <Notice tone="warning" message={objection} />
      )}
      {children}
      <Row gap="lg">
        <Column grow>
          <KeyHints
            hints={[
              ['Enter', t('key.next')],
              ['Tab', t('key.cells')],
              ['↑ ↓', t('key.line')],
              ['Delete', t('key.remove')],
              ['Esc', t('key.back')],
              [SAVE_KEY, saveLabel],
            ]}
          />
        </Column>
        <Column gap="none" align="flex-end" role="group" aria-label={t('common:total')}>
          <Text type="figure" ink={isStale ? 'faint' : 'main'}>
            {totals || bill.lines.length === 0 ? formatRupees(totals?.total ?? 0) : '—'}
          </Text>
          <Text type="caption" ink="secondary">
            {[
              t('common:itemCount', { count: bill.lines.length }),
              totals?.taxTotal && t('withTax', { amount: formatRupees(totals.taxTotal) }),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        <Button label={label ?? saveLabel} busy={saving} onPress={save} />
      </Row>
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        broad
        scroll={false}
        title={title}
        footer={footer}
        action={
          <>
            <Button
              compact
              kind={form.formState.isDirty ? 'second' : 'quiet'}
              label={`${t('details')} (${DETAILS_KEY})`}
              onPress={() => setShowsDetails(true)}
            />
            <Button compact kind="quiet" label={t('fullForm')} onPress={() => afterTyped(toFullForm)} />
          </>
        }
      >
        <Column gap="sm" grow style={styles.body}>
          {saved && (saved.isOfAnother || bill.lines.length === 0) && (
            <SavedNotice saved={saved} onPrint={print.run} />
          )}
          <HeadingCells bill={bill} fields={fields} partyLabel={partyLabel} onOpen={open} />
          <EntryBox ref={box} typing={typing} fields={fields} partyLabel={partyLabel} />
          <LinesTable
            bill={bill}
            fields={fields}
            figures={figures}
            onOpen={(line) => open(cursorOn(line))}
            onRemove={({ key }) => edit((now) => withoutLine(now, key))}
          />
        </Column>
      </Screen>
      {showsDetails && (
        <ShownFieldsContext value={shownFields}>
          <Dialog
            title={t('details')}
            onClose={closeDetails}
            footer={<Button label={`${t('common:done')} (Esc)`} onPress={closeDetails} />}
          >
            {details}
          </Dialog>
        </ShownFieldsContext>
      )}
      <LeaveGuard changed={bill.lines.length > 0} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ body: { paddingBottom: space.sm } });
