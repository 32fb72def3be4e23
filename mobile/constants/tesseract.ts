import type { Locale } from '@tracker/core/records/vocabulary';

/** Under mobile/public. The name holds the version, so that an upgrade is not read from an old cache. */
export const TESSERACT_FOLDER = 'tesseract-7';

/** One core is enough: every browser that runs the app has WebAssembly SIMD. */
export const TESSERACT_SCRIPTS = { worker: 'worker.min.js', core: 'tesseract-core-simd-lstm.wasm.js' };

export const TESSERACT_LANGUAGES: Record<Locale, string> = {
  en: 'eng',
  es: 'spa',
  fr: 'fra',
  ja: 'jpn',
  ko: 'kor',
  'zh-Hans': 'chi_sim',
  'zh-Hant': 'chi_tra',
};
