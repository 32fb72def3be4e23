import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { readLabel, type Label } from '@tracker/core/labels/read-label';
import { textRows, withoutStraySpaces } from '@tracker/core/labels/text-rows';
import { readPreferences } from '@tracker/core/records/preference-rows';
import { MAX_MESSAGE_LENGTH } from '@tracker/core/records/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CAMERA_MODES, type CameraMode, type PageParams } from '@/app/routes';
import { useSendGate } from '@/features/composer/use-send-gate';
import { useFormat } from '@/hooks/use-format';
import { useLocale } from '@/hooks/use-locale';
import { isTooLarge, MAX_PICTURE_MB, redrawPicture, type Picture } from '@/services/pictures';
import { recogniseText } from '@/services/text-recognition';
import { useDevice } from '@/stores/device';
import { sendMessage, sendPhoto } from '@/stores/outbox';
import { rowsOf, usePreferences } from '@/stores/records';

const BLANK_LABEL: Label = {
  basis: 'serving',
  servingGrams: null,
  values: { kcal: null, proteinG: null, carbG: null, fatG: null },
};

interface CameraScreenState {
  mode: CameraMode;
  chooseMode(mode: CameraMode): void;
  /** Why this mode cannot take a picture. */
  obstacle: 'noModel' | 'modelDeclined' | 'photosSpent' | null;
  isBusy: boolean;
  failure: string | null;
  /** Reads the picture that `source` takes or picks. */
  read(source: () => Promise<Picture | null>): void;
  typeInstead(): void;
  /** A label that is waiting to be checked. */
  label: Label | null;
  closeLabel(): void;
  question: ReactNode;
}

export function useCameraScreen(): CameraScreenState {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<PageParams, 'Camera'>>();
  const gate = useSendGate('photo');
  const hasModel = useDevice((device) => device.server?.hasModel);
  const { modelConsent } = usePreferences();
  const [mode, setMode] = useState(CAMERA_MODES.find((known) => known === params?.mode) ?? 'plate');
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [label, setLabel] = useState<Label | null>(null);

  const openChat = (): void => navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });

  function attempt(work: () => Promise<void>): void {
    setFailure(null);
    setBusy(true);
    work()
      .catch(() => setFailure(t('chat.failed')))
      .finally(() => setBusy(false));
  }

  async function scanLabel(picture: Picture): Promise<void> {
    const { uri } = await redrawPicture(picture, 'print');
    const found = readLabel(textRows(await recogniseText(uri, locale, 'table')));
    setLabel(found);
    if (!found) setFailure(t('chat.failed'));
  }

  async function sendMenuText(picture: Picture): Promise<void> {
    const { uri } = await redrawPicture(picture, 'print');
    const lines = (await recogniseText(uri, locale, 'columns')).map(({ text }) => withoutStraySpaces(text));
    const text = lines.filter((line) => /\p{L}{2}/u.test(line)).join('\n');
    if (text === '') return setFailure(t('chat.failed'));
    if (text.length > MAX_MESSAGE_LENGTH)
      return setFailure(t('camera.menuTooLong', { max: format.number(MAX_MESSAGE_LENGTH) }));
    sendMessage({ kind: 'menu', text });
    openChat();
  }

  async function send(picture: Picture, kind: 'plate' | 'menu'): Promise<void> {
    // Read afresh, since the consent question may have been answered a moment ago.
    const mayUseModel = hasModel && readPreferences(rowsOf('preference')).modelConsent === 'granted';
    if (!mayUseModel) return kind === 'menu' ? sendMenuText(picture) : undefined;
    const { base64 } = await redrawPicture(picture, kind === 'menu' ? 'print' : 'food');
    await sendPhoto(kind, base64);
    openChat();
  }

  function obstacle(): CameraScreenState['obstacle'] {
    if (mode === 'plate' && !hasModel) return 'noModel';
    if (mode === 'plate' && modelConsent === 'declined') return 'modelDeclined';
    return mode !== 'label' && gate.isBlocked ? 'photosSpent' : null;
  }

  return {
    mode,
    chooseMode: (chosen) => {
      setMode(chosen);
      setFailure(null);
    },
    obstacle: obstacle(),
    isBusy,
    failure,
    read: (source) => {
      setFailure(null);
      // Not busy until there is a picture: some browsers never report a picker that was cancelled.
      source().then(
        (picture) => {
          if (!picture) return;
          if (isTooLarge(picture)) setFailure(t('camera.tooLarge', { max: MAX_PICTURE_MB }));
          else if (mode === 'label') attempt(() => scanLabel(picture));
          else gate.pass(() => attempt(() => send(picture, mode)));
        },
        () => setFailure(t('chat.failed')),
      );
    },
    typeInstead: () => (mode === 'label' ? setLabel(BLANK_LABEL) : openChat()),
    label,
    closeLabel: () => setLabel(null),
    question: gate.question,
  };
}
