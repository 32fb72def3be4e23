import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@/constants/theme';

import { Button, IconButton } from './button';
import { Copy, Heading } from './copy';
import { Cell, Row, Stack, Wash } from './layout';
import { useGutter } from './screen';
import { SheetInput } from './sheet-input';
import { FOOTER_PADDING, FooterBar, Grabber, Paper, Scrim, Stage } from './sheet.styles';
import { InputKind } from './text-field';

const SLIDE = { duration: 220 };

// The library takes its footer as a component, which must stay the same one between renders.
const FooterContent = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{useContext(FooterContent)}</BottomSheetFooter>;
}

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Closing then asks first. */
  hasChanges?: boolean;
  /** Stays in reach while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. Load it only through app/later-screens.ts. */
export function Sheet({ title, onClose, hasChanges = false, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const [isAsking, setAsking] = useState(false);
  const [footerHeight, setFooterHeight] = useState(SIZE.control + 2 * FOOTER_PADDING + insets.bottom);
  const pinned = (
    <FooterBar
      style={{ paddingHorizontal: gutter, paddingBottom: FOOTER_PADDING + insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </FooterBar>
  );
  const requestClose = (): void => (hasChanges ? setAsking(true) : onClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Scrim aria-hidden onStartShouldSetResponder={() => true} onResponderRelease={requestClose} />
        <Stage>
          <FooterContent value={pinned}>
            <BottomSheet
              footerComponent={footer ? Footer : undefined}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={SLIDE}
              topInset={insets.top + 16}
              enablePanDownToClose={!hasChanges}
              enableContentPanningGesture={false}
              enableOverDrag={false}
              overDragResistanceFactor={0}
              keyboardBlurBehavior="restore"
              backgroundComponent={Paper}
              handleComponent={Grabber}
              onClose={onClose}
            >
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                  paddingHorizontal: gutter,
                  paddingTop: 4,
                  paddingBottom: footer ? footerHeight + 8 : 20 + insets.bottom,
                }}
              >
                <Stack $gap={16}>
                  <Row>
                    <Heading grow numberOfLines={3}>
                      {title}
                    </Heading>
                    <IconButton look="quiet" icon="close" label={t('common.close')} onPress={requestClose} />
                  </Row>
                  {isAsking && (
                    <Wash $surface="cautionWash" role="alert">
                      <Copy kind="label" ink="cautionCopy">
                        {t('common.unsaved')}
                      </Copy>
                      <Row $gap={8} $wrap>
                        <Cell>
                          <Button small label={t('common.keepEditing')} onPress={() => setAsking(false)} />
                        </Cell>
                        <Cell>
                          <Button
                            small
                            look="destructive"
                            label={t('common.dropChanges')}
                            onPress={onClose}
                          />
                        </Cell>
                      </Row>
                    </Wash>
                  )}
                  <InputKind value={SheetInput}>{children}</InputKind>
                </Stack>
              </BottomSheetScrollView>
            </BottomSheet>
          </FooterContent>
        </Stage>
      </GestureHandlerRootView>
    </Modal>
  );
}
