export const LINE_HEIGHT_RATIO = 1.14;

const FONT_SIZES = [15, 13.5, 12, 11, 10, 9];
const MIN_FONT_SIZE = 8;
/** The mean advance of the stamp's serif face, with a margin for capitals. */
const NARROW_CHARACTER_EM = 0.6;
const CAPITAL_EM = 0.76;
/** From here on, Unicode holds the full-width scripts and emoji. */
const FIRST_WIDE_CODE_POINT = 0x2e80;
/** A line can break after a space or a hyphen, and after any full-width character. */
const UNBREAKABLE_RUNS = /[^\s\u{2e80}-\u{10ffff}-]+[\s-]*|./gu;

export interface TextBox {
  width: number;
  height: number;
}

interface TextFit {
  fontSize: number;
  maxLineCount: number;
}

function estimateCharacterEm(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT) return 1;
  return character === character.toLowerCase() ? NARROW_CHARACTER_EM : CAPITAL_EM;
}

function estimateEm(text: string): number {
  return Array.from(text, estimateCharacterEm).reduce((sum, width) => sum + width, 0);
}

/** Returns Infinity if a word is wider than a line. */
function countLines(text: string, lineEm: number): number {
  let lineCount = 1;
  let usedEm = 0;
  for (const run of text.match(UNBREAKABLE_RUNS) ?? []) {
    const runEm = estimateEm(run.trimEnd());
    if (runEm > lineEm) return Infinity;
    if (usedEm + runEm > lineEm) {
      lineCount += 1;
      usedEm = 0;
    }
    usedEm += estimateEm(run);
  }
  return lineCount;
}

/**
 * Returns the largest font size at which `text` fills `box` with no word split.
 * `adjustsFontSizeToFit` would split words, and gives different sizes on iOS and Android.
 */
export function fitText(text: string, box: TextBox): TextFit {
  const getMaxLineCount = (size: number) => Math.floor(box.height / (size * LINE_HEIGHT_RATIO));
  const fontSize =
    FONT_SIZES.find((size) => countLines(text, box.width / size) <= getMaxLineCount(size)) ??
    MIN_FONT_SIZE;
  return { fontSize, maxLineCount: getMaxLineCount(fontSize) };
}
