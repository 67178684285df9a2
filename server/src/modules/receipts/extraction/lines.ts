/** `confidence` is from 0 to 100. */
export type Word = { text: string; confidence: number };

/** `height` is comparable only among the lines of one transcript. */
export type TextLine = { words: Word[]; height: number };
