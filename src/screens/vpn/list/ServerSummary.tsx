import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, TONE_ICONS } from '../../../components/Icon';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import { DESCRIPTORS } from '../../../lib/protocols/descriptors';
import { isFingerprintFailure } from '../../../lib/servers/eligibility';
import { isUnencrypted } from '../../../lib/servers/encryption';
import type { Measurement } from '../../../lib/servers/measurements';
import { getServerProblem } from '../../../lib/validation/serverProblem';
import {
  selectIsServerUnderTest,
  selectMeasurement,
} from '../../../selectors/serverTestSelectors';
import { SPACING } from '../../../theme/tokens';
import type { Server } from '../../../types/server';

/** The server accepted the login, so it is not unreachable. */
const LIMITED_CODES = [
  'server_offline',
  'tunnel_dns_failed',
  'clock_incorrect',
] as const;

/** On a narrower screen, measurements beside the name would break its words. */
const MIN_INLINE_WIDTH = 360;

interface ServerProblem {
  tone: 'warning' | 'error';
  label: string;
}

function getProblem(
  server: Server,
  measurement: Measurement | undefined,
  t: TFunction,
): ServerProblem | null {
  const { invalidField, unsupportedFeature: feature } =
    getServerProblem(server);
  if (invalidField) {
    const field = t(`editor.fields.${invalidField}`);
    return {
      tone: 'warning',
      label: t('import.errors.invalid_field', { field }),
    };
  }
  if (feature) {
    return { tone: 'warning', label: t('serverList.unsupported', { feature }) };
  }
  if (isFingerprintFailure(measurement)) {
    return { tone: 'warning', label: t('serverTest.needsFingerprint') };
  }
  if (measurement?.failureCode === 'login_rejected') {
    return { tone: 'error', label: t('serverTest.loginRejected') };
  }
  const limitedCode = LIMITED_CODES.find(
    code => code === measurement?.failureCode,
  );
  if (limitedCode) {
    return { tone: 'warning', label: t(`serverTest.limited.${limitedCode}`) };
  }
  return measurement?.failureCode
    ? { tone: 'error', label: t('serverTest.unreachable') }
    : null;
}

function ProblemLabel({ tone, label }: ServerProblem): ReactNode {
  return (
    <View style={styles.problem}>
      <Icon name={TONE_ICONS[tone]} size={16} color={tone} />
      <AppText variant="label" color={tone} style={styles.problemLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** The only part of the list that a server's test result re-renders. */
export function ServerSummary({ server }: { server: Server }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMs, formatMbps } = useFormatter();
  const { width } = useWindowDimensions();
  const isInline = !useIsLargeText() && width >= MIN_INLINE_WIDTH;
  const measurement = useAppSelector(state =>
    selectMeasurement(state, server.id),
  );
  const isUnderTest = useAppSelector(state =>
    selectIsServerUnderTest(state, server.id),
  );
  const problem = getProblem(server, measurement, t);
  const latencyMs = measurement?.latencyMs && Math.ceil(measurement.latencyMs);
  const speed = formatMbps(measurement?.speedMbps);
  return (
    <View style={[styles.summary, isInline && styles.inlineSummary]}>
      <View style={isInline && styles.inlineTexts}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {server.name}
        </AppText>
        <AppText variant="note" color="textSecondary">
          {DESCRIPTORS[server.protocol].name}
        </AppText>
        {isUnencrypted(server) && (
          <ProblemLabel tone="warning" label={t('unencrypted.badge')} />
        )}
        {problem && <ProblemLabel {...problem} />}
        {!problem && measurement?.hasDownloadFailed && (
          <ProblemLabel tone="warning" label={t('serverTest.downloadFailed')} />
        )}
      </View>
      {isUnderTest && <ActivityIndicator color={colors.primary} />}
      {!isUnderTest && !problem && (
        <View style={isInline && styles.inlineValues}>
          <AppText variant="chip" isTabular>
            {formatMs(latencyMs)}
          </AppText>
          {measurement && (
            <AppText variant="note" color="textSecondary" isTabular>
              {measurement.isSpeedApproximate ? `≈ ${speed}` : speed}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, columnGap: SPACING.sm },
  inlineSummary: { flexDirection: 'row', alignItems: 'center' },
  inlineTexts: { flex: 1 },
  inlineValues: { alignItems: 'flex-end' },
  problem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  problemLabel: { flexShrink: 1 },
});
