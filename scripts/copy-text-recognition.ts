// Puts the browser's text recognition where the web build serves it from, so that no CDN is called.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

import { TESSERACT_FOLDER, TESSERACT_LANGUAGES, TESSERACT_SCRIPTS } from '../mobile/constants/tesseract';

const mobile = new URL('../mobile/', import.meta.url);
const destination = new URL(`public/${TESSERACT_FOLDER}/`, mobile);
const { resolve } = createRequire(mobile);

const files = [
  `tesseract.js/dist/${TESSERACT_SCRIPTS.worker}`,
  `tesseract.js-core/${TESSERACT_SCRIPTS.core}`,
  ...Object.values(TESSERACT_LANGUAGES).map(
    (language) => `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  ),
];

mkdirSync(destination, { recursive: true });
for (const file of files) copyFileSync(resolve(file), new URL(basename(file), destination));
