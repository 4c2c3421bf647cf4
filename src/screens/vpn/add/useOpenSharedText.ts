import { parseUserInput } from '../../../lib/import/parseUserInput';
import { useAppNavigation } from '../../../navigation/routes';

/** Returns the handler of text from the share sheet. Like a link, it only opens a screen. */
export function useOpenSharedText(): (text: string) => Promise<void> {
  const navigation = useAppNavigation();
  return async text => {
    const input = await parseUserInput(text);
    const [config, ...otherConfigs] =
      input.kind === 'entries' && input.skipped.length === 0
        ? input.servers
        : [];
    if (config && otherConfigs.length === 0) {
      navigation.push('ServerEditor', { config });
    } else {
      navigation.push('AddServer', {
        text: input.kind === 'subscription' ? input.url : text,
      });
    }
  };
}
