import { sumNumbers } from './votes';

/** `confidence` is from 0 to 100. */
export type Word = { text: string; confidence: number };

export type TextLine = { words: Word[] };

/** `foldedText` is `text` in lower case and without accents. An index means the same character in both. */
export type Line = TextLine & { text: string; foldedText: string };

function foldCharacter(character: string): string {
  return character.normalize('NFD').toLowerCase().charAt(0);
}

export function toLine(textLine: TextLine): Line {
  const text = textLine.words.map((word) => word.text).join(' ');
  return { ...textLine, text, foldedText: text.split('').map(foldCharacter).join('') };
}

/** Returns, from 0 to 1, the lowest confidence among the words that `match` overlaps. */
export function getMatchConfidence(line: Line, match: RegExpExecArray): number {
  const matchEnd = match.index + match[0].length;
  let lowestConfidence = 100;
  let wordStart = 0;
  for (const { text, confidence } of line.words) {
    const wordEnd = wordStart + text.length;
    if (wordStart < matchEnd && wordEnd > match.index)
      lowestConfidence = Math.min(lowestConfidence, confidence);
    wordStart = wordEnd + 1;
  }
  return lowestConfidence / 100;
}

/** Returns, from 0 to 1, the mean confidence of the characters of `lines`. */
export function getMeanConfidence(lines: TextLine[]): number {
  const words = lines.flatMap((line) => line.words);
  const characterCount = sumNumbers(words.map(({ text }) => text.length));
  return (
    sumNumbers(words.map(({ text, confidence }) => text.length * confidence)) /
    Math.max(1, characterCount) /
    100
  );
}

/** Returns a pattern for folded text that matches any of `alternatives` as whole words. */
export function createWordPattern(...alternatives: RegExp[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${alternatives.map(({ source }) => source).join('|')})(?![a-z])`);
}
