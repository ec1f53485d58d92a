// Asks for sizes and colours, to make every combination of them at once.
import { problem } from '@pedhi/core/api/problems';
import { combinations, MAX_CHOICES, typedWords } from '@pedhi/core/rules/choices';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';

const USUAL_SIZES = ['S, M, L, XL', 'XS, S, M, L, XL, XXL', '28, 30, 32, 34, 36'];

const words = z.string().max(1000).transform(typedWords);
const wanted = z
  .object({ sizes: words, colours: words })
  .refine(
    ({ sizes, colours }) => sizes.length + colours.length > 0,
    problem({ en: 'Enter sizes, colours or both.', hi: 'साइज़, रंग या दोनों लिखें।' }, 'sizes'),
  )
  .refine(
    ({ sizes, colours }) =>
      sizes.length * colours.length <= MAX_CHOICES && sizes.length + colours.length <= MAX_CHOICES,
    problem(
      {
        en: `A listing has at most ${MAX_CHOICES} choices.`,
        hi: `एक लिस्टिंग में अधिकतम ${MAX_CHOICES} विकल्प हो सकते हैं।`,
      },
      'colours',
    ),
  );

export type Options = z.output<typeof wanted>;

interface CombinationsProps {
  had: Options;
  onAdd: (options: Options) => void;
  onClose: () => void;
}

export function CombinationsDialog({ had, onAdd, onClose }: CombinationsProps): ReactElement {
  const { t } = useTranslation('choices');
  const form = useSchemaForm(wanted, { sizes: had.sizes.join(', '), colours: had.colours.join(', ') });
  const { sizes = '', colours = '' } = useWatch({ control: form.control });
  const total = combinations(typedWords(sizes), typedWords(colours)).length;
  return (
    <FormDialog
      title={t('combine')}
      confirmLabel={total > 1 ? t('makeMany', { total }) : t('make')}
      form={form}
      onSubmit={async (options) => onAdd(options)}
      onClose={onClose}
    >
      <TextField
        name="sizes"
        label={t('sizes')}
        hint={t('withCommas')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {had.sizes.length === 0 && (
        <ChoiceField
          quiet
          name="sizes"
          label={t('usualSizes')}
          options={USUAL_SIZES.map((value) => ({ value, label: value }))}
        />
      )}
      <TextField name="colours" label={t('colours')} hint={t('coloursHint')} autoCapitalize="words" />
    </FormDialog>
  );
}
