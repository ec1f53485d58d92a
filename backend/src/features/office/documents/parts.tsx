// The pieces that documents are put together from. The browser that prints them wraps the text and breaks the pages.
import type { VNode } from 'preact';

export type Part = VNode | null;
export type TypeStyle = 'title' | 'large' | 'strong' | 'body' | 'faint' | 'label';

/** Lets a part be left out with `&&`, as in `hasGstin && gstinPart`. */
export type Maybe<Thing> = Thing | false | null | undefined | '';

export function present<Thing>(things: Maybe<Thing>[]): Thing[] {
  return things.filter((thing): thing is Thing => !!thing);
}

export function words(text: Maybe<string>, style: TypeStyle = 'body'): Part {
  return text ? <p class={style}>{text}</p> : null;
}

export function label(text: string): Part {
  return words(text.toUpperCase(), 'label');
}

/** A blank space, in CSS pixels. */
export function fixed(height: number): Part {
  return <div style={{ height }} />;
}

/** Beside others, a part with no width of its own shares what they leave. */
export function sized(width: number, part: Part): Part {
  return <div style={{ flex: `0 1 ${width}px` }}>{part}</div>;
}

export function styled(className: 'right' | 'green' | 'signature', part: Part): Part {
  return <div class={className}>{part}</div>;
}

export function stack(...parts: Maybe<Part>[]): Part {
  return <div>{parts}</div>;
}

/** Side by side on paper, and one under another on a phone. A page never ends inside it. */
export function beside(...parts: Maybe<Part>[]): Part {
  return <div class="beside">{parts}</div>;
}

export function boxed(part: Part, look?: 'washed'): Part {
  return <div class={look ? `box ${look}` : 'box'}>{part}</div>;
}

/** A name on the left and its value on the right; nothing when there is no value. */
export function fact(name: string, value: Maybe<string>, style?: TypeStyle): Part {
  return value ? (
    <div class="fact">
      {words(name, style ?? 'faint')}
      {words(value, style)}
    </div>
  ) : null;
}
