import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../contexts/ConfirmContext';
import { getHomeRanges, isUnconfirmedHomeOnly } from '../lib/servers/homeOnly';
import { confirmHomeOnly } from '../reducers/servers/confirmationThunks';
import type { Server } from '../types/server';
import { useSave } from './useSave';

const MAX_SHOWN_RANGE_COUNT = 4;

/** Returns one range per line, each isolated from a right-to-left text around it. */
export function formatHomeRanges(server: Server, t: TFunction): string {
  const ranges = getHomeRanges(server) ?? [];
  const lines = ranges
    .slice(0, MAX_SHOWN_RANGE_COUNT)
    .map(range => `\u2066${range}\u2069`);
  if (ranges.length > lines.length) {
    lines.push(t('homeOnly.more', { count: ranges.length - lines.length }));
  }
  return lines.join('\n');
}

/**
 * Returns a function that resolves to whether a server may be used. It asks once
 * whether everything that a home-only server does not cover may go direct.
 */
export function useConfirmHomeOnly(): (server: Server) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const save = useSave();
  return async server => {
    if (!isUnconfirmedHomeOnly(server)) {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t('homeOnly.title'),
      message: t('homeOnly.message', { ranges: formatHomeRanges(server, t) }),
      confirmLabel: t('homeOnly.confirm'),
    });
    return isConfirmed && save(confirmHomeOnly(server));
  };
}
