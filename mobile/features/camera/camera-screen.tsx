import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CAMERA_MODES } from '@/app/routes';
import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Cell, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { pickPicture } from '@/services/pictures';

import { CameraLabelSheet } from './camera-label-sheet';
import { CameraViewfinder } from './camera-viewfinder';
import { useCameraScreen } from './use-camera-screen';

export function CameraScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const camera = useCameraScreen();
  const { mode, obstacle, isBusy } = camera;
  const actions = {
    noModel: undefined,
    modelDeclined: { label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
    photosSpent: { label: t('chat.seePlans'), onPress: () => navigation.navigate('Paywall') },
  };
  return (
    <Screen title={t('camera.title')}>
      <Segmented
        label={t('camera.modes')}
        options={CAMERA_MODES.map((value) => ({ value, title: t(`camera.mode.${value}`) }))}
        value={mode}
        onChange={camera.chooseMode}
      />
      {obstacle ? (
        <>
          <Notice text={t(`camera.${obstacle}`)} action={actions[obstacle]} />
          <Button icon="chatbubble-outline" label={t('camera.describe')} onPress={camera.typeInstead} />
        </>
      ) : (
        <>
          {camera.failure ? (
            <Notice mood="alert" text={camera.failure} />
          ) : (
            <Copy kind="note" ink="copyQuiet" align="center" aria-live="polite">
              {isBusy ? t('chat.reading') : t(`camera.hint.${mode}`)}
            </Copy>
          )}
          {isFocused && <CameraViewfinder isBusy={isBusy} onShutter={camera.read} />}
          <Row $gap={8} $wrap>
            <Cell $basis={150}>
              <Button
                small
                look="tinted"
                icon="images-outline"
                label={t('camera.choose')}
                isBusy={isBusy}
                onPress={() => camera.read(pickPicture)}
              />
            </Cell>
            <Cell $basis={150}>
              <Button
                small
                look="tinted"
                icon="create-outline"
                label={t('camera.type')}
                onPress={camera.typeInstead}
              />
            </Cell>
          </Row>
        </>
      )}
      {camera.label && <CameraLabelSheet label={camera.label} onClose={camera.closeLabel} />}
      {camera.question}
    </Screen>
  );
}
