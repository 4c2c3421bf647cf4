import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { DARK_COLORS } from '../../src/theme/colors';
import { TYPOGRAPHY } from '../../src/theme/tokens';
import type { Camera, ScannerViewProps } from '../../src/types/platform';
import { SAMPLE_LINKS } from '../sampleLinks';
import type { Simulation } from './simulation';

/** Returns a camera that reads `codeText` in any image, and when its preview is tapped. */
export function createFakeCamera(
  simulation: Simulation,
  codeText = SAMPLE_LINKS[0] ?? '',
): Camera {
  function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactNode {
    return (
      <Pressable
        role="button"
        onPress={() => onScan(codeText)}
        style={[styles.preview, isTorchOn && styles.torchOn]}
      >
        <Text style={styles.label}>Tap to simulate a scan</Text>
      </Pressable>
    );
  }

  return {
    requestPermission: () =>
      Promise.resolve(!simulation.getOptions().isCameraDenied),
    ScannerView,
    scanImage: () => Promise.resolve([codeText]),
  };
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_COLORS.track,
  },
  torchOn: { backgroundColor: DARK_COLORS.outline },
  label: { ...TYPOGRAPHY.bodySmall, color: DARK_COLORS.textPrimary },
});
