import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, TONE_ICONS } from '../../../components/Icon';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import { PROTOCOL_NAMES } from '../../../lib/format/protocolName';
import { isFingerprintFailure } from '../../../lib/servers/eligibility';
import type { Measurement } from '../../../lib/servers/measurements';
import { getUnsupportedFeature } from '../../../lib/validation/unsupportedFeature';
import {
  selectIsServerUnderTest,
  selectMeasurement,
} from '../../../selectors/serverTestSelectors';
import { SPACING } from '../../../theme/tokens';
import type { Server } from '../../../types/server';

interface ServerProblem {
  tone: 'warning' | 'error';
  label: string;
}

function getProblem(
  server: Server,
  measurement: Measurement | undefined,
  t: TFunction,
): ServerProblem | null {
  const feature = getUnsupportedFeature(server);
  if (feature) {
    return { tone: 'warning', label: t('serverList.unsupported', { feature }) };
  }
  if (isFingerprintFailure(measurement)) {
    return { tone: 'warning', label: t('serverTest.needsFingerprint') };
  }
  if (measurement?.failureCode === 'login_rejected') {
    return { tone: 'error', label: t('serverTest.loginRejected') };
  }
  return measurement?.failureCode
    ? { tone: 'error', label: t('serverTest.unreachable') }
    : null;
}

/** The only part of the list that a server's test result re-renders. */
export function ServerSummary({ server }: { server: Server }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMs, formatMbps } = useFormatter();
  const isLargeText = useIsLargeText();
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
    <View style={[styles.summary, !isLargeText && styles.inlineSummary]}>
      <View style={!isLargeText && styles.inlineTexts}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {server.name}
        </AppText>
        <AppText variant="note" color="textSecondary">
          {PROTOCOL_NAMES[server.protocol]}
        </AppText>
        {problem && (
          <View style={styles.problem}>
            <Icon
              name={TONE_ICONS[problem.tone]}
              size={16}
              color={problem.tone}
            />
            <AppText
              variant="label"
              color={problem.tone}
              style={styles.problemLabel}
            >
              {problem.label}
            </AppText>
          </View>
        )}
      </View>
      {isUnderTest && <ActivityIndicator color={colors.primary} />}
      {!isUnderTest && !problem && (
        <View style={!isLargeText && styles.inlineValues}>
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
