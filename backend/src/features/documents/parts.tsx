// The pieces that documents are put together from. Given a width, each knows its own height.
import { sumBy } from '@pedhi/core/rules/exact';
import type { ComponentChildren } from 'preact';
import { breakLines, widthOf } from './line-breaks.ts';
import { BOX_PADDING, GAP, RULE, TYPE, type TypeStyle } from './styles.ts';

export interface Laid {
  height: number;
  view: ComponentChildren;
}

export interface Part {
  /** Beside others, a part with no width of its own shares what they leave. */
  width?: number;
  lay(width: number): Laid;
}

/** So that something can be left out with `&&`. */
export type Maybe<Thing> = Thing | false | null | undefined | '';

export function present<Thing>(things: Maybe<Thing>[]): Thing[] {
  return things.filter((thing): thing is Thing => !!thing);
}

export function words(text: Maybe<string>, style: TypeStyle = 'body'): Part {
  return {
    lay(width) {
      const lines = breakLines(text || '', style, width);
      const view = lines.length > 0 && <p class={style}>{lines.join('\n')}</p>;
      return { height: lines.length * TYPE[style].leading, view };
    },
  };
}

export function label(text: string): Part {
  return words(text.toUpperCase(), 'label');
}

/** Something whose height does not depend on its width, or with no view a blank space. */
export function fixed(height: number, view?: ComponentChildren): Part {
  return { lay: () => ({ height, view: <div style={{ height }}>{view}</div> }) };
}

export function sized(width: number, part: Part): Part {
  return { ...part, width };
}

export function styled(className: 'right' | 'figures' | 'green' | 'rule', part: Part): Part {
  return {
    ...part,
    lay(width) {
      const { height, view } = part.lay(width);
      return { height, view: <div class={className}>{view}</div> };
    },
  };
}

export function stack(...parts: Maybe<Part>[]): Part {
  return {
    lay(width) {
      const laid = present(parts).map((part) => part.lay(width));
      return { height: sumBy(laid, ({ height }) => height), view: laid.map(({ view }) => view) };
    },
  };
}

export function beside(...given: Maybe<Part>[]): Part {
  const parts = present(given);
  const taken = sumBy(parts, ({ width = 0 }) => width) + GAP * (parts.length - 1);
  const sharing = parts.filter(({ width }) => width === undefined).length;
  return {
    lay(whole) {
      const laid = parts.map((part) => {
        const width = part.width ?? (whole - taken) / sharing;
        return { ...part.lay(width), width };
      });
      return {
        height: Math.max(...laid.map(({ height }) => height)),
        view: (
          <div class="beside">
            {laid.map(({ view, width }) => (
              <div style={{ width }}>{view}</div>
            ))}
          </div>
        ),
      };
    },
  };
}

export function boxed(part: Part, look?: 'washed'): Part {
  const edges = 2 * (BOX_PADDING + RULE);
  return {
    lay(width) {
      const { height, view } = part.lay(width - edges);
      return { height: height + edges, view: <div class={look ? `box ${look}` : 'box'}>{view}</div> };
    },
  };
}

/** A name on the left and its value on the right; nothing when there is no value. */
export function fact(name: string, value: Maybe<string>, style?: TypeStyle): Maybe<Part> {
  const nameStyle = style ?? 'faint';
  const named = sized(Math.ceil(widthOf(name, nameStyle)), words(name, nameStyle));
  return value && beside(named, styled('right', words(value, style)));
}
