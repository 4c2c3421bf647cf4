import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme/tokens';
import { ToastHost } from './Toast';

interface OverlayProps {
  alignment: 'center' | 'flex-end';
  /** Called for the back gesture and for a tap on the scrim. */
  onClose: () => void;
  children: ReactNode;
}

/** The modal window and scrim behind a Sheet or a Dialog. */
export function Overlay({
  alignment,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A Modal is a separate window, outside the app's gesture root and ToastHost. */}
      <GestureHandlerRootView>
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={[
              styles.fill,
              styles.content,
              {
                justifyContent: alignment,
                marginTop: insets.top,
                marginBottom: insets.bottom,
              },
            ]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  content: { alignItems: 'center', padding: SPACING.sm },
});
