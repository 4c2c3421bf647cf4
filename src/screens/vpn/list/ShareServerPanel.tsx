import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useServices } from '../../../contexts/ServicesContext';
import { useCopyText } from '../../../hooks/useCopyText';
import { formatLink } from '../../../lib/import/formatLink';
import { LIGHT_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/tokens';
import type { Server } from '../../../types/server';

const QR_CODE_SIZE = 232;
/** The capacity of the largest QR code at error correction level L. */
const MAX_QR_CODE_BYTES = 2953;

interface ShareServerPanelProps {
  server: Server;
  onCopied: () => void;
}

export function ShareServerPanel({
  server,
  onCopied,
}: ShareServerPanelProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const copyText = useCopyText();
  const link = formatLink(server);
  return (
    <>
      {new TextEncoder().encode(link).length <= MAX_QR_CODE_BYTES ? (
        <View
          accessible
          role="img"
          accessibilityLabel={t('serverList.qrCode')}
          style={styles.qrCode}
        >
          <QRCode value={link} size={QR_CODE_SIZE} ecl="L" />
        </View>
      ) : (
        <AppText color="textSecondary" isCentered>
          {t('serverList.qrTooLong')}
        </AppText>
      )}
      <Banner tone="warning" message={t('serverList.shareWarning')} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => copyText(link).then(onCopied)}
        />
        <Button
          icon="share"
          label={t('common.share')}
          onPress={() => files.shareText(link)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // Scanners need a light margin around the code in both themes.
  qrCode: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.innerTile,
    backgroundColor: LIGHT_COLORS.card,
  },
});
