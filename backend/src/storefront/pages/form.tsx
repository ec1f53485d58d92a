// Form fields. A refused form comes back with what was typed, and each problem beside its field.
import { type FieldProblem, Refusal } from '@pedhi/core/api/refusals';
import { isMeasured, type Unit } from '@pedhi/core/rules/quantity';
import type { Response } from 'express';
import { cloneElement, type VNode } from 'preact';
import { withStatusOf } from '../../http/faults.ts';
import type { Shop, Typed } from '../shop.ts';
import type { Word } from '../words.ts';
import { Icon, type IconName } from './icon.tsx';
import { useShop } from './shop-context.ts';

export interface FormState {
  typed: Typed;
  problems: FieldProblem[];
  /** What to say above the form. */
  refusal?: string;
}

export const BLANK_FORM: FormState = { typed: {}, problems: [] };

/** Gives the response the refusal's status. Any other fault is thrown on. */
export function refusedForm(
  { language, t }: Pick<Shop, 'language'> & { t: (word: 'checkFields') => string },
  response: Response,
  typed: Typed,
  fault: unknown,
): FormState {
  if (!(fault instanceof Refusal)) throw fault;
  withStatusOf(response, fault);
  const { message, details } = fault.toBody(language);
  const { fields: problems = [] } = (details ?? {}) as { fields?: FieldProblem[] };
  return { typed, problems, refusal: problems.length > 0 ? t('checkFields') : message };
}

interface Named {
  form: FormState;
  name: string;
}

const problemWith = ({ form, name }: Named): FieldProblem | undefined =>
  form.problems.find(({ path }) => path.split('.')[0] === name);

export function Problem(field: Named): VNode | null {
  const problem = problemWith(field);
  return problem ? (
    <p class="error" id={`${field.name}-problem`}>
      {problem.message}
    </p>
  ) : null;
}

/** Labels its one child, an input, select or textarea, and fills in its name and value. */
export function Field({
  form,
  name,
  hint,
  children,
}: Named & { name: Word; hint?: string; children: VNode }): VNode {
  const { t } = useShop();
  const problem = problemWith({ form, name });
  const wrong = problem && {
    'aria-invalid': true,
    'aria-describedby': `${name}-problem`,
    autofocus: problem === form.problems[0],
  };
  return (
    <div class="field stack tight">
      <label for={name}>{t(name)}</label>
      {cloneElement(children, { id: name, name, class: 'box', value: form.typed[name], ...wrong })}
      {problem ? <Problem form={form} name={name} /> : hint && <small>{hint}</small>}
    </div>
  );
}

interface Choice {
  value: string;
  label: string;
  hint: string;
  icon: IconName;
}

export function Choices({
  form,
  name,
  legend,
  choices,
}: Named & { legend: string; choices: Choice[] }): VNode {
  const chosen = choices.find(({ value }) => value === form.typed[name]) ?? choices[0];
  return (
    <fieldset>
      <legend>{legend}</legend>
      {choices.map((choice) => (
        <label class="choice row">
          <input type="radio" name={name} value={choice.value} checked={choice === chosen} />
          <span class="grow">
            <b>{choice.label}</b> <small>{choice.hint}</small>
          </span>
          <Icon name={choice.icon} />
        </label>
      ))}
      <Problem form={form} name={name} />
    </fieldset>
  );
}

interface QuantityBoxProps {
  name: string;
  unit: Unit;
  most: number;
  value: string | number | undefined;
  required?: boolean;
}

export function QuantityBox({ unit, most, ...box }: QuantityBoxProps): VNode {
  const step = isMeasured(unit) ? 0.001 : 1;
  return (
    <input
      {...box}
      class="box count"
      type="number"
      inputMode={step < 1 ? 'decimal' : 'numeric'}
      placeholder="0"
      min={box.required ? step : 0}
      max={most}
      step={step}
    />
  );
}
