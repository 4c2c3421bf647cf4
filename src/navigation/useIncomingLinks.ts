import { useEffect, useEffectEvent } from 'react';

import { APP_LINKS } from '../constants/app';
import { useServices } from '../contexts/ServicesContext';
import { useStartSession } from '../hooks/useStartSession';
import { useOpenServerLink } from '../screens/vpn/add/useOpenServerLink';
import { useOpenSharedText } from '../screens/vpn/add/useOpenSharedText';
import { useAppNavigation } from './routes';

/** Handles links from the notification, the tile, other apps and the share sheet. */
export function useIncomingLinks(): void {
  const { system } = useServices();
  const navigation = useAppNavigation();
  const openServerLink = useOpenServerLink();
  const openSharedText = useEffectEvent(useOpenSharedText());
  const { isOtherModeOn, requestStart } = useStartSession('tunnel');

  const openUrl = useEffectEvent((url: string) => {
    if (!Object.values(APP_LINKS).includes(url)) {
      openServerLink(url);
      return;
    }
    navigation.popTo('Tabs', {
      screen: url === APP_LINKS.control ? 'Control' : 'Vpn',
    });
    // Any app can send this link, so it only ever leads to the switch prompt.
    if (url === APP_LINKS.switchToVpn && isOtherModeOn) {
      void requestStart();
    }
  });

  useEffect(() => {
    void system.getInitialUrl().then(url => url && openUrl(url));
    return system.addUrlListener(url => openUrl(url));
  }, [system]);

  useEffect(
    () => system.addSharedTextListener(text => void openSharedText(text)),
    [system],
  );
}
