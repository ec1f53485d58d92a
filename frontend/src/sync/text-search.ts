// Looks through many texts as one long string, which the engine scans far faster than a loop can visit them.

/** Gives the place of the first text, `from` onward, that holds every word; or the count of texts, when none does. */
export function textSearch(texts: string[]): (words: string[], from: number) => number {
  const whole = texts.join(' ');
  let end = 0;
  const ends = texts.map(({ length }) => (end += length + 1));

  return (words, from) => {
    let place = from;
    // Each word in turn moves on to the next text that has it, until all agree.
    for (let turn = 0, agreed = 0; agreed < words.length; turn += 1, agreed += 1) {
      const at = whole.indexOf(words[turn % words.length] ?? '', ends[place - 1]);
      if (at < 0) return texts.length;
      for (; at >= (ends[place] ?? Infinity); place += 1) agreed = 0;
    }
    return place;
  };
}
