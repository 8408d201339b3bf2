import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';
import { dismissToasts } from './toasts';

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

// VoiceOver ignores only the siblings of a modal view, and the screens are siblings of this one.
function ModalContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, useStyles().container]}>
      {children}
    </View>
  );
}

// The library's handle and background are announced as sliders with English labels.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

/** A bottom sheet as tall as its content. `onClose` runs when the user dismisses it. */
export function Sheet({ isOpen, onClose, title, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    if (isOpen) {
      // Both would cover the sheet's buttons.
      Keyboard.dismiss();
      dismissToasts();
      modalRef.current.present();
    } else {
      modalRef.current.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // The default, 'switch', reopens a closing sheet after the one that it opened.
      stackBehavior="push"
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.lg}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
