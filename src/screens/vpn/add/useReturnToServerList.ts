import { CommonActions } from '@react-navigation/native';

import { useAppNavigation } from '../../../navigation/routes';

/** Returns a function that shows Server list and closes every screen but the tabs. */
export function useReturnToServerList(): () => void {
  const navigation = useAppNavigation();
  return () => {
    const { routes } = navigation.getState();
    if (routes.some(({ name }) => name === 'ServerList')) {
      navigation.popTo('ServerList');
    } else {
      // With its key, the tab navigator stays mounted and does not reopen the launch link.
      const tabsRoute = { name: 'Tabs', key: routes[0]?.key };
      navigation.dispatch(
        CommonActions.reset({
          index: 1,
          routes: [tabsRoute, { name: 'ServerList' }],
        }),
      );
    }
  };
}
