// Upper estimates in em for the system fonts of `PRINT_FONTS`. The first match applies.
const CHARACTER_WIDTHS = [
  [/[ijl.,:;'’!·]/, 0.29],
  [/[ ftr()/-]/, 0.38],
  [/[mwMW@%]/, 0.96],
  [/[ÆæŒœЖЉЊШЩЫЮљњ]/, 1.06],
  [/[a-z0-9•]/, 0.59],
  [/[ -ɏ]/, 0.74],
  // Greek, Cyrillic, Hebrew, Arabic and the Latin letters of Vietnamese.
  [/[\u0250-\u06ff\u1e00-\u1fff]/, 0.85],
];
const WIDE_CHARACTER_WIDTH = 1.3;

function measureCharacter(character) {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return match ? match[1] : WIDE_CHARACTER_WIDTH;
}

/**
 * Splits `text` into the lines that it takes at most in a box of `width` em. A word longer than a
 * line breaks anywhere. The lines concatenate to `text`.
 */
export function wrapText(text, width) {
  const lines = [''];
  let lineWidth = 0;
  const startLine = () => {
    lines.push('');
    lineWidth = 0;
  };
  for (const word of text.match(/[^ ]+ *| +/g) ?? []) {
    const characters = [...word];
    const widths = characters.map(measureCharacter);
    const wordWidth = widths.reduce((sum, item) => sum + item);
    if (lineWidth > 0 && lineWidth + wordWidth > width) {
      startLine();
    }
    characters.forEach((character, index) => {
      if (lineWidth + widths[index] > width) {
        startLine();
      }
      lines[lines.length - 1] += character;
      lineWidth += widths[index];
    });
  }
  return lines;
}
