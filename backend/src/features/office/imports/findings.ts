// Everything that is found wrong or worth a remark in a file, kept by row.
import type { ImportResult } from '@pedhi/core/api/office/imports';

export interface RowFindings {
  /** `quote` is how a message that stands alone begins: the file's heading and the cell. */
  problems: { heading?: string; quote?: string; message: string }[];
  /** The headings of the columns that the row needs and has nothing in. */
  lacks: string[];
  notes: string[];
}

export const MOST_LISTED = 1000;

type Listed = ImportResult['errors'];

export interface Findings {
  /** What is wrong with the file as a whole. */
  ofFile: Listed;
  ofRows: Map<number, RowFindings>;
  at(row: number): RowFindings;
  isWrong(row: number): boolean;
}

export function newFindings(): Findings {
  const ofRows = new Map<number, RowFindings>();
  return {
    ofFile: [],
    ofRows,
    at(row) {
      const found = ofRows.get(row) ?? { problems: [], lacks: [], notes: [] };
      ofRows.set(row, found);
      return found;
    },
    isWrong(row) {
      const found = ofRows.get(row);
      return !!found && found.problems.length + found.lacks.length > 0;
    },
  };
}

/** The first messages in order of row, and how many there are. */
export function listed(all: Listed): [first: Listed, count: number] {
  return [all.sort((a, b) => a.row - b.row).slice(0, MOST_LISTED), all.length];
}
