import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { RADIUS, SIZE } from '@/constants/theme';
import { announce } from '@/services/announce';
import { showToast, useToast } from '@/stores/toast';

import { Button, IconButton } from './button';
import { Copy } from './copy';
import { Icon } from './icon';

const SHOWN_MS = 7000;

const Dock = styled.View.attrs({ pointerEvents: 'box-none' })`
  position: absolute;
  left: 12px;
  right: 12px;
  align-items: center;
`;

const Slip = styled.View.attrs(({ theme }) => ({
  style: { boxShadow: `0 14px 26px ${theme.colors.shadow}` },
}))<{ $isError: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  width: 100%;
  max-width: 460px;
  min-height: ${SIZE.control}px;
  padding: 4px 6px 4px 16px;
  border-radius: ${RADIUS.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.controlEdge};
  background-color: ${({ theme, $isError }) => ($isError ? theme.colors.alertWash : theme.colors.well)};
`;

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { toast, clearance } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    // A failure stays until it has been seen.
    if (toast.isError) return;
    const timer = setTimeout(() => showToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError = false, undo } = toast;
  const takeBack = (): void => {
    showToast(null);
    undo?.();
  };
  return (
    <Dock style={{ bottom: Math.max(clearance, insets.bottom) + 8 }}>
      <Slip $isError={isError}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} ink={isError ? 'alertCopy' : 'action'} />
        <Copy kind="label" numberOfLines={4} grow>
          {message}
        </Copy>
        {undo ? (
          <Button small look="plain" label={t('common.undo')} onPress={takeBack} />
        ) : (
          <IconButton look="quiet" icon="close" label={t('common.close')} onPress={takeBack} />
        )}
      </Slip>
    </Dock>
  );
}
