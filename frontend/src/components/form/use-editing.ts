// A form that edits a record sends the version that it was opened on. If a colleague has saved since, their changes
// join the form, what was typed stays, and the form says what changed.
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ShownFields } from './use-schema-form';

const MOST_NAMED = 6;
const LONGEST_LINE = 160;

export interface Versioned {
  version?: number;
}

export interface EditingProps<Edited extends Versioned> {
  /** The record that the form edits, read with `current: true`. */
  editing?: Edited;
  /** For what is not a plain field, such as lines: takes in the colleague's change, and words it. */
  onChangedMeanwhile?: (now: Edited, before: Edited) => string[] | Promise<string[]>;
}

export const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function useEditing<Values extends FieldValues, Checked, Edited extends Versioned>(
  form: UseFormReturn<Values, unknown, Checked>,
  shownFields: ShownFields,
  { editing, onChangedMeanwhile }: EditingProps<Edited>,
): { version: number | undefined; catchUp: (now: Edited) => Promise<string> } {
  const { t } = useTranslation();
  const [seen, setSeen] = useState(editing);

  async function catchUp(now: Edited): Promise<string> {
    const before = seen ?? now;
    const typed = form.getValues();
    const opened: FieldValues = { ...form.formState.defaultValues };
    const theirs = Object.entries(now).filter(
      ([name, value]) => name in typed && !isSame(value, before[name as keyof Edited]),
    );
    const untouched = theirs.filter(([name]) => isSame(typed[name], opened[name]));
    // Those that the next save would overwrite come first, since only so many fit above the button.
    const changes = [...theirs.filter((change) => !untouched.includes(change)), ...untouched].flatMap(
      ([name, value]) => {
        const { label, show = String } = shownFields.get(name) ?? {};
        const shown = value === null || value === '' ? '' : show(value as never);
        return label ? t('nowIs', { label, value: shown || t('leftEmpty') }) : [];
      },
    );
    form.reset({ ...opened, ...Object.fromEntries(theirs) } as Values);
    form.reset({ ...typed, ...Object.fromEntries(untouched) }, { keepDefaultValues: true });
    changes.unshift(...((await onChangedMeanwhile?.(now, before)) ?? []));
    setSeen(now);
    const listed = changes
      .slice(0, MOST_NAMED)
      .map((line) => (line.length > LONGEST_LINE ? `${line.slice(0, LONGEST_LINE)}…` : line));
    return [t('changedMeanwhile'), ...listed, t('typedIsKept')].join('\n');
  }

  return { version: seen?.version, catchUp };
}

/** Words a record's lines for `onChangedMeanwhile`. */
export function useLineWords(): (label: string, lines: { name: string; qty: number }[]) => string {
  const { t } = useTranslation();
  return (label, lines) => {
    const named = lines.slice(0, MOST_NAMED).map(({ name, qty }) => `${formatQuantity(qty)} × ${name}`);
    return t('nowIs', { label, value: named.join(', ') + (lines.length > MOST_NAMED ? ', …' : '') });
  };
}
