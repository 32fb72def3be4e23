import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@/constants/theme';
import { useWindowSize } from '@/hooks/use-window-size';

import { Backdrop } from './backdrop';
import { IconButton } from './button';
import { Heading } from './copy';
import { Column, Page, Row, Stack } from './layout';

export function useGutter(): number {
  return useWindowSize().isTight ? 12 : SIZE.gutter;
}

/** A scrolling page that stays clear of the phone's edges and does not stretch on a tablet. */
export function ScrollPage({ children, centred }: { children: ReactNode; centred?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  return (
    <Page style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <Backdrop />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: centred ? 'center' : 'flex-start',
          paddingHorizontal: gutter,
          paddingTop: 12,
          paddingBottom: 24 + insets.bottom,
        }}
      >
        <Column>
          <Stack $gap={16}>{children}</Stack>
        </Column>
      </ScrollView>
    </Page>
  );
}

/** Goes back, or to Today when the screen was opened by its URL. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs', { screen: 'Today' });
}

interface ScreenProps {
  title: string;
  /** A tab has no Back button. */
  isTab?: boolean;
  /** Controls at the end of the title's row. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, isTab, actions, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const close = useClose();
  const { isTight } = useWindowSize();
  return (
    <ScrollPage>
      <Row $gap={8} style={{ minHeight: SIZE.control }}>
        {!isTab && <IconButton look="tinted" icon="chevron-back" label={t('common.back')} onPress={close} />}
        <Heading level={1} kind={isTight ? 'heading' : 'display'} grow>
          {title}
        </Heading>
        {actions}
      </Row>
      {children}
    </ScrollPage>
  );
}
