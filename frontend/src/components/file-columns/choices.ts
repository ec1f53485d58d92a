// How each thing that a person does in the preview changes their choices.
import type { ImportChoices } from '@pedhi/core/api/import-choices';
import type { FileColumn, FileLayout, PreviewField } from '@pedhi/core/api/import-preview';

/** What every part of the preview is given. */
export interface Editing<Preview = FileLayout> {
  preview: Preview;
  choices: ImportChoices;
  choose: (choices: ImportChoices) => Promise<void>;
}

export const fieldOf = ({ fields }: FileLayout, heading: string): PreviewField | undefined =>
  fields.find((field) => field.heading === heading);

export const labelOf = (preview: FileLayout, heading: string): string =>
  fieldOf(preview, heading)?.label ?? heading;

export const valueText = (field: PreviewField | undefined, value: string): string =>
  field?.options?.find((option) => option.value === value)?.label ?? value;

/** A, B … Z, AA, as a spreadsheet names its columns. */
function letterOf(index: number): string {
  return (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

export const nameOf = ({ heading, index }: FileColumn): string => heading || `(${letterOf(index)})`;

/** The column that was read as `heading` gives it up. Rows with errors come back, since the errors are now others. */
export function withColumn(
  { preview, choices }: Editing,
  index: number,
  heading: string | null,
): ImportChoices {
  const columns = { ...choices.columns };
  if (heading && !fieldOf(preview, heading)?.repeats)
    for (const other of preview.columns) if (other.readAs === heading) columns[other.index] = null;
  return { ...choices, columns: { ...columns, [index]: heading }, leaveOutErrors: undefined };
}

/** An empty value takes back the one that was given. */
export function withValue(choices: ImportChoices, heading: string, value: string): ImportChoices {
  const values = { ...choices.values, [heading]: value };
  if (!value) delete values[heading];
  return { ...choices, values };
}

export function withRowLeftOut(choices: ImportChoices, row: number): ImportChoices {
  return { ...choices, leaveOut: [...new Set([...(choices.leaveOut ?? []), row])] };
}

export interface RowChoices {
  /** Undefined leaves the row's cells as they are, without vouching for it. */
  cells?: Record<string, string>;
  same?: string | null;
}

export function withRow(choices: ImportChoices, row: number, { cells, same }: RowChoices): ImportChoices {
  return {
    ...choices,
    leaveOut: choices.leaveOut?.filter((other) => other !== row),
    cells: cells ? { ...choices.cells, [row]: { ...choices.cells?.[row], ...cells } } : choices.cells,
    same: same === undefined ? choices.same : { ...choices.same, [row]: same },
  };
}
