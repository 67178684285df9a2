import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import Tesseract from 'tesseract.js';
import type { TextLine } from '../extraction/lines';

export type RecognitionOptions = { segmentation: 'block' | 'column' };

// Both modes keep a label and its amount on the same line.
const modeBySegmentation = { block: Tesseract.PSM.SINGLE_BLOCK, column: Tesseract.PSM.SINGLE_COLUMN };

// The French model is the fastest, and reads amounts and dates in any language as well as the larger ones.
const modelPath = createRequire(import.meta.url).resolve(
  '@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz',
);

let engine: Tesseract.Worker | undefined;

async function createEngine(): Promise<Tesseract.Worker> {
  // By default tesseract.js downloads the model and caches it in the working directory.
  const worker = await Tesseract.createWorker('fra', Tesseract.OEM.LSTM_ONLY, {
    langPath: dirname(modelPath),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    // With the default of 1.3, Tesseract drops lines of double height, which often hold the total.
    textord_excess_blobsize: '2.5',
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

export async function recognizeLines(
  image: Buffer,
  { segmentation }: RecognitionOptions,
): Promise<TextLine[]> {
  engine ??= await createEngine();
  await engine.setParameters({ tessedit_pageseg_mode: modeBySegmentation[segmentation] });
  const { data } = await engine.recognize(image, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ words }) => ({ words: words.map(({ text, confidence }) => ({ text, confidence })) }));
}
