import type { Locale } from '@tracker/core/records/vocabulary';
import { ExpoSpeechRecognitionModule as Recogniser } from 'expo-speech-recognition';

// Recognisers want a region, and refuse a bare language or a script.
const SPEECH_TAGS: Record<Locale, string> = {
  en: 'en-US',
  es: 'es-ES',
  fr: 'fr-FR',
  ja: 'ja-JP',
  ko: 'ko-KR',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
};

// Silence and the user's own stop are not faults.
const HARMLESS_ERRORS = ['aborted', 'no-speech', 'speech-timeout'];

export type DictationEnd = 'done' | 'denied' | 'failed';

export function canDictate(): boolean {
  return Recogniser.isRecognitionAvailable();
}

export function stopDictation(): void {
  Recogniser.stop();
}

/** Reports the words so far as they are spoken, and resolves when listening ends. */
export async function dictate(locale: Locale, onWords: (words: string) => void): Promise<DictationEnd> {
  if (!(await Recogniser.requestPermissionsAsync()).granted) return 'denied';
  return new Promise((resolve) => {
    const finish = (end: DictationEnd): void => {
      for (const listener of listeners) listener.remove();
      resolve(end);
    };
    const listeners = [
      Recogniser.addListener('result', ({ results }) => onWords(results[0]?.transcript ?? '')),
      Recogniser.addListener('end', () => finish('done')),
      Recogniser.addListener('error', ({ error }) => {
        if (error === 'not-allowed' || error === 'service-not-allowed') finish('denied');
        else finish(HARMLESS_ERRORS.includes(error) ? 'done' : 'failed');
      }),
    ];
    Recogniser.start({ lang: SPEECH_TAGS[locale], interimResults: true });
  });
}
