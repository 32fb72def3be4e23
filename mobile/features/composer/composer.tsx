import { useNavigation } from '@react-navigation/native';
import { MAX_MESSAGE_LENGTH } from '@tracker/core/records/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { IconButton } from '@/components/button';
import { textStyle } from '@/components/copy';
import { Notice } from '@/components/notice';
import { PermissionNotice } from '@/components/permission-notice';
import { inputColors } from '@/components/text-field';
import { useFormat } from '@/hooks/use-format';
import { useWindowSize } from '@/hooks/use-window-size';
import { useDraft } from '@/stores/draft';
import { sendMessage } from '@/stores/outbox';

import { ComposerInput } from './composer-input';
import { Capsule, FIELD, Tray } from './composer.styles';
import { useDictation } from './use-dictation';
import { useSendGate } from './use-send-gate';

export function Composer({ onSent }: { onSent?: () => void }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const text = useDraft((draft) => draft.text);
  const dictation = useDictation();
  const gate = useSendGate('message');
  const { isTight } = useWindowSize();
  const isEmpty = text.trim() === '';
  const isTooLong = text.trim().length > MAX_MESSAGE_LENGTH;
  const isListening = dictation.state === 'listening';

  function sendDraft(): void {
    const draft = useDraft.getState();
    if (draft.text.trim() === '') return;
    dictation.abandon();
    useDraft.setState({ text: '', dictated: false });
    sendMessage({ text: draft.text.trim(), dictated: draft.dictated });
    onSent?.();
  }

  const canSend = gate.isBlocked || (!isEmpty && !isTooLong);
  const send = (): void => void (canSend && gate.pass(sendDraft));

  return (
    <Tray>
      {gate.isBlocked && (
        <Notice
          mood="caution"
          text={t('chat.allowanceSpent')}
          action={{ label: t('chat.seePlans'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      {dictation.state === 'denied' && isEmpty && <PermissionNotice text={t('chat.microphoneDenied')} />}
      {isTooLong && (
        <Notice mood="alert" text={t('common.tooLong', { max: format.number(MAX_MESSAGE_LENGTH) })} />
      )}
      <Capsule $isBlocked={gate.isBlocked}>
        <ComposerInput
          {...inputColors(theme)}
          aria-label={t('chat.message')}
          placeholder={t(isListening ? 'chat.listening' : 'chat.placeholder')}
          readOnly={gate.isBlocked}
          value={text}
          style={[textStyle(theme, 'body'), FIELD]}
          onChangeText={(typed) =>
            useDraft.setState(({ dictated }) => ({ text: typed, dictated: dictated && typed !== '' }))
          }
          onSend={send}
        />
        {!gate.isBlocked && (dictation.state === 'idle' || isListening) && (
          <IconButton
            look={isListening ? 'destructive' : 'plain'}
            icon={isListening ? 'stop' : 'mic-outline'}
            label={t(isListening ? 'chat.stopDictating' : 'chat.dictate')}
            onPress={dictation.toggle}
          />
        )}
        {/* These give their room to the text once there is some. */}
        {isEmpty && (
          <>
            <IconButton
              icon="camera-outline"
              label={t('camera.open')}
              onPress={() => navigation.navigate('Camera', { mode: 'plate' })}
            />
            <IconButton
              icon="scan-outline"
              label={t('camera.scan')}
              onPress={() => navigation.navigate('Camera', { mode: 'label' })}
            />
          </>
        )}
        {(!isEmpty || !isTight || gate.isBlocked) && (
          <IconButton
            look="filled"
            icon={gate.isBlocked ? 'lock-closed' : 'arrow-up'}
            label={t('chat.send')}
            disabled={!canSend}
            onPress={send}
          />
        )}
      </Capsule>
      {gate.question}
    </Tray>
  );
}
