import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { StatGrid, StatTile } from '../../../components/StatTile';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppSelector } from '../../../hooks/useStore';
import { MISSING_VALUE } from '../../../lib/format/formatter';
import {
  selectStatistics,
  selectTunnelState,
} from '../../../selectors/sessionSelectors';

export function TrafficCard(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatByteRate } = useFormatter();
  const { rateIn, rateOut, bytesIn, bytesOut } =
    useAppSelector(selectStatistics);
  const isRunning = useAppSelector(selectTunnelState) !== 'disconnected';

  function formatTraffic(
    rate: number,
    byteCount: number,
  ): { value: string; note?: string } {
    return isRunning
      ? {
          value: formatByteRate(rate),
          note: t('vpn.total', { value: formatBytes(byteCount) }),
        }
      : { value: MISSING_VALUE };
  }

  return (
    <Card>
      <StatGrid>
        <StatTile
          icon="south"
          label={t('vpn.download')}
          {...formatTraffic(rateIn, bytesIn)}
        />
        <StatTile
          icon="north"
          iconColor="upload"
          label={t('vpn.upload')}
          {...formatTraffic(rateOut, bytesOut)}
        />
      </StatGrid>
    </Card>
  );
}
