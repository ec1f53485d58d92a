// What can be known of a write whose reply was lost.
import { NoAnswer, Refused } from './client';

export function mayHaveLanded(fault: unknown): boolean {
  return fault instanceof NoAnswer || (fault instanceof Refused && fault.status === 500);
}

/** An earlier try had landed, so this one, which differs from it, was not applied. */
export class FirstTrySaved extends Error {
  /** Makes the next try answer with the saved record and send nothing. */
  readonly accept: () => void;

  constructor(accept: () => void) {
    super('An earlier try was saved');
    this.accept = accept;
  }
}

/** The same, where that try was made on a form that has since been closed. This one may be about something else. */
export class ClosedFormSaved extends Error {}
