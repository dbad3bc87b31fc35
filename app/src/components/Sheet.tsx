import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { margin, motion, overPhoto, radius, space, themedStyles } from '@/theme';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';

const TALL = ['88%'];

interface Props {
  title: string;
  testID: string;
  open: boolean;
  onClose: () => void;
  /** For a list that scrolls by itself. Otherwise the sheet is as high as its content. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, testID, open, onClose, tall, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sheet, onDismiss } = usePresentation(open, onClose);

  const content = (
    <Stack
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      testID={testID}
      fill={tall}
      gap="sm"
      style={{ paddingBottom: insets.bottom + space.lg }}
    >
      <FontScaleLimit area="pinned">
        <Row style={styles.header}>
          <Text role="heading" preset="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton
            icon={X}
            kind="bare"
            label={t('close')}
            testID="sheet-close"
            onPress={onClose}
          />
        </Row>
      </FontScaleLimit>
      <View style={tall ? styles.fill : styles.padded}>{children}</View>
      {footer ? (
        <View style={[styles.padded, styles.footer]}>
          <FontScaleLimit area="pinned">{footer}</FontScaleLimit>
        </View>
      ) : null}
    </Stack>
  );

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onDismiss}
      // Left on, screen readers treat the whole sheet as one control.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      animationConfigs={motion.sheet}
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      handleComponent={null}
    >
      {tall ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}

/** The scrolling body of a `tall` sheet, between its fixed title and footer. */
export function SheetScroll({ children }: { children: ReactNode }) {
  return (
    <BottomSheetScrollView contentContainerStyle={useStyles().padded}>
      {children}
    </BottomSheetScrollView>
  );
}

/** Drives the library's imperative sheet from `open`, and closes it on Android's back button. */
function usePresentation(open: boolean, onClose: () => void) {
  const sheet = useRef<BottomSheetModal>(null);
  const showing = useRef(false);

  useEffect(() => {
    if (open) {
      Keyboard.dismiss();
      sheet.current?.present();
    } else if (showing.current) {
      sheet.current?.dismiss();
    }
    showing.current = open;
  }, [open]);

  useAndroidBack(open, onClose);

  const onDismiss = () => {
    if (!showing.current) return;
    showing.current = false;
    onClose();
  };
  return { sheet, onDismiss };
}

function Backdrop({ style, ...position }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...position}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('close')}
      style={[style, { backgroundColor: overPhoto.scrim }]}
    />
  );
}

function Ground() {
  return <View style={useStyles().ground} />;
}

const useStyles = themedStyles(colours => ({
  ground: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colours.raised,
  },
  header: { paddingTop: space.lg, paddingLeft: margin.text, paddingRight: space.sm },
  fill: { flex: 1 },
  padded: { paddingHorizontal: margin.text },
  footer: { gap: space.sm, paddingTop: space.sm },
}));
