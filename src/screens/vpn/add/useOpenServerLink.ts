import {
  isServerLink,
  isSubscriptionUrl,
} from '../../../lib/import/links/schemes';
import { parseLink } from '../../../lib/import/parseLink';
import { useAppNavigation } from '../../../navigation/routes';

/**
 * Returns the handler of a link from another app. Any app can send one, so it
 * only opens a screen: nothing is saved, requested or connected.
 */
export function useOpenServerLink(): (url: string) => void {
  const navigation = useAppNavigation();
  return url => {
    const result = parseLink(url);
    if ('config' in result) {
      navigation.push('ServerEditor', { config: result.config });
    } else if (isServerLink(url) || isSubscriptionUrl(url)) {
      navigation.push('AddServer', { text: url });
    }
  };
}
