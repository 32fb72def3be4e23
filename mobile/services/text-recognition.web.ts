import type { RecognisedLine } from '@tracker/core/labels/text-rows';
import type { Locale } from '@tracker/core/records/vocabulary';
import { createStore, get, set } from 'idb-keyval';
import { createWorker, OEM, PSM, type Line, type Worker } from 'tesseract.js';

import { TESSERACT_FOLDER, TESSERACT_LANGUAGES, TESSERACT_SCRIPTS } from '@/constants/tesseract';

import type { PageLayout } from './text-recognition';

const MIN_LINE_CONFIDENCE = 30;

// Ways to tell ink from paper. The local one copes with shadows, the global one with white print.
const THRESHOLDS = { global: '0', local: '2' };

// tesseract.js keeps the languages that it has loaded, but not its own code, which a scan offline needs too.
const cache = createStore('food-training-tracker-tesseract', 'scripts');

async function download(name: string): Promise<Blob> {
  const response = await fetch(`/${TESSERACT_FOLDER}/${name}`);
  if (!response.ok) throw new Error(`${name}: HTTP ${response.status}`);
  return response.blob();
}

async function workerScript(): Promise<Blob> {
  const cached = await get<Blob>(TESSERACT_FOLDER, cache);
  if (cached) return cached;
  const [core, worker] = await Promise.all([
    download(TESSERACT_SCRIPTS.core),
    download(TESSERACT_SCRIPTS.worker),
  ]);
  // The worker fetches no core when one is already defined.
  const script = new Blob([core, '\n;', worker], { type: 'text/javascript' });
  await set(TESSERACT_FOLDER, script, cache);
  return script;
}

function startWorker(workerPath: string, locale: Locale): Promise<Worker> {
  const languages = [...new Set([TESSERACT_LANGUAGES[locale], TESSERACT_LANGUAGES.en])];
  // A language that fails to load is reported only to `errorHandler`.
  return new Promise((resolve, reject) => {
    createWorker(languages, OEM.LSTM_ONLY, {
      workerPath,
      workerBlobURL: false,
      langPath: `${location.origin}/${TESSERACT_FOLDER}`,
      cachePath: TESSERACT_FOLDER,
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

async function readLines(
  worker: Worker,
  uri: string,
  layout: PageLayout,
  threshold: string,
): Promise<Line[]> {
  await worker.setParameters({
    tessedit_pageseg_mode: layout === 'table' ? PSM.SINGLE_BLOCK : PSM.SPARSE_TEXT,
    thresholding_method: threshold,
  });
  const { data } = await worker.recognize(uri, { rotateAuto: true }, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE);
}

function sureness(lines: Line[]): number {
  return lines.reduce((sum, { text, confidence }) => sum + text.length * confidence, 0);
}

/** Runs in the browser, from files that this app's own server holds. */
export async function recogniseText(
  uri: string,
  locale: Locale,
  layout: PageLayout,
): Promise<RecognisedLine[]> {
  const workerPath = URL.createObjectURL(await workerScript());
  const worker = await startWorker(workerPath, locale).finally(() => URL.revokeObjectURL(workerPath));
  try {
    const shaded = await readLines(worker, uri, layout, THRESHOLDS.local);
    const even = await readLines(worker, uri, layout, THRESHOLDS.global);
    // Tesseract's lines are whole rows already, so they need no position.
    return (sureness(even) > sureness(shaded) ? even : shaded).map(({ text }) => ({
      text: text.trim(),
      place: null,
    }));
  } finally {
    await worker.terminate();
  }
}
