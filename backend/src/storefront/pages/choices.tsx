// A listing's colours and sizes. Each is a link to that product's page, so choosing needs no script.
import { type Choice, choiceKey, choiceWith, optionsOf, wordKey } from '@pedhi/core/rules/choices';
import type { VNode } from 'preact';
import type { Style } from '../../features/store/store/choices-on-sale.ts';
import { useShop } from './shop-context.ts';

interface ChoicesProps {
  style: Style;
  current: Choice;
}

function Options({
  style: { choices },
  current,
  kind,
  words,
}: ChoicesProps & { kind: keyof Choice; words: string[] }): VNode | null {
  const { home, t } = useShop();
  if (words.length === 0) return null;
  // A size is sold out when it is in this colour, and a colour only when it is in every size.
  const canBeHad = (word: string): boolean =>
    choices.some(
      (choice) =>
        choice.stock > 0 &&
        (kind === 'colour'
          ? wordKey(choice.colour) === wordKey(word)
          : choiceKey(choice) === choiceKey({ ...current, size: word })),
    );
  return (
    <nav class="stack tight" aria-label={t(kind)}>
      <p>
        {t(kind)}: <b>{current[kind]}</b>
      </p>
      <div class="options">
        {words.map((word) => (
          <a
            href={`${home}/product/${choiceWith(choices, current, { [kind]: word })?.id}#choices`}
            aria-current={wordKey(word) === wordKey(current[kind])}
          >
            {word}
            {!canBeHad(word) && <small>{t('soldOut')}</small>}
          </a>
        ))}
      </div>
    </nav>
  );
}

export function StyleChoices(props: ChoicesProps): VNode {
  const { choices } = props.style;
  const ofColour = choices.filter(({ colour }) => wordKey(colour) === wordKey(props.current.colour));
  return (
    <div class="stack" id="choices">
      <Options {...props} kind="colour" words={optionsOf(choices).colours} />
      <Options {...props} kind="size" words={optionsOf(ofColour).sizes} />
    </div>
  );
}
