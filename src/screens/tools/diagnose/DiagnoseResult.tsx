import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Icon, TONE_ICONS } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { RingGauge } from '../../../components/RingGauge';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useTheme } from '../../../hooks/useTheme';
import {
  getScoredVerdict,
  MAX_SCORE,
} from '../../../lib/diagnostics/qualityScore';
import { LARGE_FONT_SCALE } from '../../../theme/tokens';
import type { DiagnosePayload } from '../../../types/toolResult';
import { BAND_TONES } from '../common/bandTones';
import {
  joinParts,
  type Presenter,
  type ResultViewProps,
  type TextContext,
  useTextContext,
} from '../common/presenter';
import { type Check, listChecks } from './checks';

const STATUS_ICON_SIZE = 24;

function formatSummary(payload: DiagnosePayload, { t }: TextContext): string {
  const verdict = getScoredVerdict(payload);
  return verdict
    ? joinParts(
        t('diagnose.score', { score: verdict.score }),
        t(`diagnose.bands.${verdict.band}`),
      )
    : t('diagnose.noScore');
}

function ScoreGauge({ verdict }: Pick<DiagnosePayload, 'verdict'>): ReactNode {
  const { t, formatNumber } = useTextContext();
  const isShortScreen = useIsShortScreen();
  return (
    <RingGauge
      size={isShortScreen ? 'medium' : 'large'}
      fraction={(verdict?.score ?? 0) / MAX_SCORE}
      color={verdict && BAND_TONES[verdict.band]}
      accessibilityLabel={
        verdict
          ? t('diagnose.score', { score: verdict.score })
          : t('diagnose.noScore')
      }
    >
      <AppText
        variant="display"
        color={verdict ? 'textPrimary' : 'textTertiary'}
        isTabular
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {formatNumber(verdict?.score)}
      </AppText>
    </RingGauge>
  );
}

function CheckRow({
  check,
  isActive,
}: {
  check: Check;
  isActive: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { label, tone, value, note } = check;
  const statusIcon = isActive ? (
    <ActivityIndicator size={STATUS_ICON_SIZE} color={colors.primary} />
  ) : (
    <Icon
      name={tone ? TONE_ICONS[tone] : 'schedule'}
      size={STATUS_ICON_SIZE}
      color={tone ?? 'textTertiary'}
    />
  );
  return (
    <ListRow leading={statusIcon} title={label} value={value} note={note} />
  );
}

/** `children` appear between the verdict and the checks. */
export function DiagnoseResult({
  payload,
  isRunning = false,
  children,
}: PropsWithChildren<ResultViewProps<DiagnosePayload>>): ReactNode {
  const text = useTextContext();
  const { t } = text;
  const { verdict, isCaptivePortal } = payload;
  const scoredVerdict = getScoredVerdict(payload);
  const checks = listChecks(payload, text);
  const completedCount = checks.filter(check => check.tone).length;
  const pendingMessage = isRunning
    ? t('diagnose.checking')
    : t('tools.hints.diagnose');
  return (
    <>
      <ScoreGauge verdict={scoredVerdict} />
      {verdict && (
        <Badge
          isCentered
          tone={scoredVerdict ? BAND_TONES[verdict.band] : 'warning'}
          label={
            scoredVerdict
              ? t(`diagnose.bands.${verdict.band}`)
              : t('diagnose.noScore')
          }
        />
      )}
      <AppText color={verdict ? 'textPrimary' : 'textSecondary'} isCentered>
        {verdict ? t(`diagnose.messages.${verdict.message}`) : pendingMessage}
      </AppText>
      {isRunning && (
        <ProgressBar
          fraction={completedCount / checks.length}
          label={t('diagnose.checking')}
        />
      )}
      {isCaptivePortal && (
        <Banner tone="warning" message={t('diagnose.captivePortal')} />
      )}
      {children}
      <ListGroup>
        {checks.map((check, index) => (
          <CheckRow
            key={check.label}
            check={check}
            isActive={isRunning && index === completedCount}
          />
        ))}
      </ListGroup>
    </>
  );
}

export const diagnosePresenter: Presenter<DiagnosePayload> = {
  ResultView: DiagnoseResult,
  formatSummary,
  listReportLines: (payload, text) => [
    formatSummary(payload, text),
    payload.verdict && text.t(`diagnose.messages.${payload.verdict.message}`),
    ...listChecks(payload, text).map(({ label, value, note }) => ({
      label,
      value: joinParts(value, note),
    })),
  ],
};
