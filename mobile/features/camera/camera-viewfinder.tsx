import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PermissionNotice } from '@/components/permission-notice';
import { RADIUS } from '@/constants/theme';
import type { Picture } from '@/services/pictures';

// Leaves the shutter in view on a small phone.
const SHARE_OF_HEIGHT = 0.42;

const Frame = styled.View`
  overflow: hidden;
  border-radius: ${RADIUS.lead}px;
  background-color: ${({ theme }) => theme.colors.well};
`;

const RETRY_MS = 100;
const MAX_RETRIES = 30;

/** A browser reports its camera ready a moment before the first frame arrives. */
async function firstFrame(camera: CameraView, retries = MAX_RETRIES): Promise<Picture> {
  try {
    return await camera.takePictureAsync();
  } catch (error) {
    if (retries === 0 || (error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY') throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return firstFrame(camera, retries - 1);
  }
}

interface CameraViewfinderProps {
  isBusy: boolean;
  onShutter: (take: () => Promise<Picture | null>) => void;
}

/** The live picture and the shutter, or the reason why there is neither. */
export function CameraViewfinder({ isBusy, onShutter }: CameraViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [permission, , recheckPermission] = useCameraPermissions({ request: true });
  const [state, setState] = useState<'starting' | 'ready' | 'taking' | 'missing'>('starting');
  const camera = useRef<CameraView>(null);

  useEffect(() => {
    const backFromSettings = AppState.addEventListener('change', () => void recheckPermission());
    return () => backFromSettings.remove();
  }, [recheckPermission]);

  function take(): Promise<Picture | null> {
    if (!camera.current) return Promise.resolve(null);
    setState('taking');
    return firstFrame(camera.current).finally(() => setState('ready'));
  }

  if (permission?.granted === false) return <PermissionNotice text={t('camera.denied')} />;
  if (state === 'missing') return <Notice icon="camera-outline" text={t('camera.missing')} />;
  return (
    <>
      <Frame aria-hidden style={{ height: height * SHARE_OF_HEIGHT }}>
        {permission && (
          <CameraView
            ref={camera}
            facing="back"
            style={{ flex: 1 }}
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('missing')}
          />
        )}
      </Frame>
      <Button
        icon="camera"
        label={t('camera.take')}
        disabled={state !== 'ready' || isBusy}
        onPress={() => onShutter(take)}
      />
    </>
  );
}
