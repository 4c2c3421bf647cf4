import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../contexts/ServicesContext';
import { DARK_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/tokens';

const FRAME_SIZE = 240;

interface QrScannerProps {
  /** Called once, for the first code. */
  onScan: (text: string) => void;
  onClose: () => void;
}

export function QrScanner({ onScan, onClose }: QrScannerProps): ReactNode {
  const { t } = useTranslation();
  const { ScannerView } = useServices().camera;
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScanned = useRef(false);

  function handleScan(text: string): void {
    if (!hasScanned.current) {
      hasScanned.current = true;
      onScan(text);
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[StyleSheet.absoluteFill, styles.preview]}>
        <ScannerView isTorchOn={isTorchOn} onScan={handleScan} />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.guide]}>
        <View style={styles.frame} />
        <Card style={[styles.hint, { marginBottom: insets.bottom }]}>
          <AppText variant="bodySmall" isCentered>
            {t('import.scanHint')}
          </AppText>
        </Card>
      </View>
      <View style={[styles.toolbar, { marginTop: insets.top }]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
          label={isTorchOn ? t('import.torchOff') : t('import.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  preview: { backgroundColor: DARK_COLORS.background },
  guide: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: DARK_COLORS.primary,
  },
  hint: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    bottom: SPACING.xl,
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.lg,
  },
});
