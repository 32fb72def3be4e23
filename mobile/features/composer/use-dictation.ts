import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-locale';
import { canDictate, dictate, stopDictation } from '@/services/dictation';
import { useDraft } from '@/stores/draft';
import { showToast } from '@/stores/toast';

export interface Dictation {
  state: 'unavailable' | 'denied' | 'idle' | 'listening';
  toggle(): void;
  /** Stops, and ignores words that are still on their way. */
  abandon(): void;
}

export function useDictation(): Dictation {
  const { t } = useTranslation();
  const locale = useLocale();
  const [state, setState] = useState<Dictation['state']>(() => (canDictate() ? 'idle' : 'unavailable'));
  const isWanted = useRef(false);

  async function listen(): Promise<void> {
    const typed = useDraft.getState().text.trim();
    isWanted.current = true;
    setState('listening');
    const end = await dictate(locale, (words) => {
      if (isWanted.current) useDraft.setState({ text: `${typed} ${words}`.trim(), dictated: true });
    });
    setState(end === 'denied' ? 'denied' : 'idle');
    if (end === 'failed') showToast({ message: t('chat.dictationFailed'), isError: true });
  }

  return {
    state,
    toggle: () => (state === 'listening' ? stopDictation() : void listen()),
    abandon: () => {
      isWanted.current = false;
      if (state === 'listening') stopDictation();
    },
  };
}
