import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from './button';
import { Copy, Heading } from './copy';
import { Cell, Row, Stack, Wash } from './layout';
import { useGutter } from './screen';
import { SheetInput } from './sheet-input';
import { Grabber, Paper, Scrim, Stage } from './sheet.styles';
import { InputKind } from './text-field';

const SLIDE = { duration: 220 };

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Closing then asks first. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. Load it only through app/later-screens.ts. */
export function Sheet({ title, onClose, hasChanges = false, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const [isAsking, setAsking] = useState(false);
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
          <BottomSheet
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
                paddingBottom: 20 + insets.bottom,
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
                        <Button small look="destructive" label={t('common.dropChanges')} onPress={onClose} />
                      </Cell>
                    </Row>
                  </Wash>
                )}
                <InputKind value={SheetInput}>{children}</InputKind>
              </Stack>
            </BottomSheetScrollView>
          </BottomSheet>
        </Stage>
      </GestureHandlerRootView>
    </Modal>
  );
}
