import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/LineChart';
import { RingGauge } from '../../../components/RingGauge';
import { StatGrid, StatTile } from '../../../components/StatTile';
import {
  getCurrentPhase,
  getGaugeFraction,
  hasBufferbloat,
} from '../../../lib/diagnostics/speedMetrics';
import { LARGE_FONT_SCALE } from '../../../theme/tokens';
import type { SpeedPhase } from '../../../types/probes';
import type { SpeedTestPayload } from '../../../types/toolResult';
import { FieldGroup } from '../common/FieldGroup';
import {
  formatField,
  joinParts,
  type Presenter,
  type ResultViewProps,
  useTextContext,
} from '../common/presenter';
import {
  describePhase,
  describeReadout,
  DIRECTIONS,
  getPhaseValue,
  listDetails,
  listFailures,
  PHASE_STYLES,
  PHASES,
} from './speedText';

const PING_CHART_HEIGHT = 72;

function SpeedGauge({
  payload,
  phase,
}: {
  payload: SpeedTestPayload;
  phase: SpeedPhase;
}): ReactNode {
  const text = useTextContext();
  const value = getPhaseValue(payload, phase);
  const { label, unit } = describeReadout(payload, phase, text);
  const isPing = phase === 'ping';
  const textProps = {
    isCentered: true,
    maxFontSizeMultiplier: LARGE_FONT_SCALE,
  };
  return (
    <RingGauge
      size="large"
      isRotating={isPing}
      fraction={isPing ? 0.25 : getGaugeFraction(value ?? 0)}
      color={PHASE_STYLES[phase].color}
      accessibilityLabel={formatField(describePhase(payload, phase, text))}
    >
      <AppText {...textProps} variant="chip" color="textSecondary">
        {label}
      </AppText>
      <AppText {...textProps} variant="display" isTabular>
        {text.formatNumber(value)}
      </AppText>
      <AppText {...textProps} variant="bodySmall" color="textSecondary">
        {unit}
      </AppText>
    </RingGauge>
  );
}

interface PhaseChartProps {
  payload: SpeedTestPayload;
  phases: readonly SpeedPhase[];
  formatValue: (value: number) => string;
  height?: number;
}

function PhaseChart({
  payload,
  phases,
  formatValue,
  height,
}: PhaseChartProps): ReactNode {
  const text = useTextContext();
  const { t } = text;
  const sampledPhases = phases.filter(
    phase => payload.series[phase].length > 0,
  );
  if (sampledPhases.length === 0) {
    return null;
  }
  const descriptions = sampledPhases.map(phase => {
    const values = payload.series[phase].map(([, value]) => value);
    return t('speedTest.chart', {
      name: t(`speedTest.phases.${phase}`),
      min: formatValue(Math.min(...values)),
      max: formatValue(Math.max(...values)),
    });
  });
  const series = sampledPhases.map(phase => ({
    label: formatField(describePhase(payload, phase, text)),
    color: PHASE_STYLES[phase].color,
    isDashed: phase === 'upload',
    points: payload.series[phase],
  }));
  return (
    <LineChart
      series={series}
      formatValue={formatValue}
      height={height}
      accessibilityLabel={joinParts(...descriptions)}
    />
  );
}

export function SpeedTestResult({
  payload,
  isRunning,
}: ResultViewProps<SpeedTestPayload>): ReactNode {
  const text = useTextContext();
  const activePhase = isRunning ? getCurrentPhase(payload) : null;
  return (
    <>
      {listFailures(payload, text).map(failure => (
        <Banner key={failure} tone="error" message={failure} />
      ))}
      <SpeedGauge payload={payload} phase={activePhase ?? 'download'} />
      <Card>
        <StatGrid>
          {PHASES.map(phase => (
            <StatTile
              key={phase}
              isCompact
              {...describeReadout(payload, phase, text)}
              icon={PHASE_STYLES[phase].icon}
              iconColor={PHASE_STYLES[phase].color}
              isActive={phase === activePhase}
            />
          ))}
        </StatGrid>
        <PhaseChart
          payload={payload}
          phases={DIRECTIONS}
          formatValue={text.formatMbps}
        />
        <PhaseChart
          payload={payload}
          phases={['ping']}
          formatValue={text.formatMs}
          height={PING_CHART_HEIGHT}
        />
      </Card>
      {payload.usedBytes > 0 && (
        <FieldGroup fields={listDetails(payload, text)} />
      )}
      {hasBufferbloat(payload) && (
        <Banner tone="warning" message={text.t('speedTest.bufferbloat')} />
      )}
    </>
  );
}

export const speedTestPresenter: Presenter<SpeedTestPayload> = {
  ResultView: SpeedTestResult,
  formatSummary: (payload, text) =>
    joinParts(
      ...DIRECTIONS.map(direction =>
        formatField(describePhase(payload, direction, text)),
      ),
    ),
  listReportLines: (payload, text) => [
    ...PHASES.map(phase => describePhase(payload, phase, text)),
    ...listDetails(payload, text),
    ...listFailures(payload, text),
    hasBufferbloat(payload) && text.t('speedTest.bufferbloat'),
  ],
};
