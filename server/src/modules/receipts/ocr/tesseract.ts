import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import Tesseract from 'tesseract.js';
import type { TextLine } from '../extraction/lines';

const modelPath = createRequire(import.meta.url).resolve(
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
);

let enginePromise: Promise<Tesseract.Worker> | undefined;

async function createEngine(): Promise<Tesseract.Worker> {
  // By default tesseract.js downloads the model and caches it in the working directory.
  const engine = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: dirname(modelPath),
    cacheMethod: 'none',
  });
  await engine.setParameters({
    // One block keeps a label and its amount on the same line.
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return engine;
}

export async function recognizeLines(image: Buffer): Promise<TextLine[]> {
  enginePromise ??= createEngine();
  const engine = await enginePromise;
  const { data } = await engine.recognize(image, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ words, bbox }) => ({
      words: words.map(({ text, confidence }) => ({ text, confidence })),
      height: bbox.y1 - bbox.y0,
    }));
}
