import { type ReactNode, useEffect, useRef, useState } from 'react';

import { useSave } from '../../../hooks/useSave';
import { yieldToEventLoop } from '../../../lib/batches';
import { MAX_LINK_BYTES } from '../../../lib/import/limits';
import { isSubscriptionUrl } from '../../../lib/import/links/schemes';
import { parseLink } from '../../../lib/import/parseLink';
import {
  parseUserInput,
  type UserInput,
} from '../../../lib/import/parseUserInput';
import type { ConfigField } from '../../../lib/protocols/types';
import { useAppNavigation } from '../../../navigation/routes';
import { replaceServers } from '../../../reducers/servers/replacementThunks';
import {
  type ImportCounts,
  importServers,
} from '../../../reducers/servers/serverThunks';
import type { ServerConfig } from '../../../types/server';
import type { SkippedEntry } from '../../../types/skippedEntry';
import type { ImportErrorCode } from './useImportErrorText';
import { useReplacementPrompt } from './useReplacementPrompt';

/** `text` is the link field, which also receives pasted and scanned text. */
type ImportSource = 'text' | 'file' | 'image';

export interface ImportSummary extends ImportCounts {
  replacedCount: number;
  skipped: SkippedEntry[];
}

type ImportState =
  | { status: 'idle' | 'scanning' | 'cameraDenied' }
  | { status: 'importing'; fraction: number }
  | { status: 'subscribing'; url?: string }
  | { status: 'finished'; summary: ImportSummary }
  | {
      status: 'failed';
      source: ImportSource;
      error: ImportErrorCode;
      field?: ConfigField;
    };

interface ServerImport {
  state: ImportState;
  setState: (state: ImportState) => void;
  /** Opens the editor for one link, the sheet for a URL, and imports anything longer. */
  importText: (text: string, source: ImportSource) => Promise<void>;
  cancelImport: () => void;
  replacementSheet: ReactNode;
}

/** `url` comes from another app, so it is never imported without the user. */
function getInitialState(url: string): ImportState {
  if (isSubscriptionUrl(url)) {
    return { status: 'subscribing', url };
  }
  const result = parseLink(url);
  // Shared text of several lines can be a valid list, which Continue imports.
  const isList = url.includes('\n') && url.length <= MAX_LINK_BYTES;
  return url && !isList && 'error' in result
    ? { status: 'failed', source: 'text', ...result }
    : { status: 'idle' };
}

function getStateWithoutEntries(
  input: Exclude<UserInput, { kind: 'entries' }>,
  source: ImportSource,
): ImportState {
  if (input.kind === 'subscription') {
    return { status: 'subscribing', url: input.url };
  }
  if (input.error === 'cancelled') {
    return { status: 'idle' };
  }
  const isUnrecognized = source !== 'file' && input.error === 'no_servers';
  return {
    status: 'failed',
    source,
    error: isUnrecognized ? 'unrecognized_link' : input.error,
  };
}

export function useServerImport(initialUrl: string): ServerImport {
  const navigation = useAppNavigation();
  const save = useSave();
  const { replacementSheet, requestReplacements } = useReplacementPrompt();
  const [state, setState] = useState(() => getInitialState(initialUrl));
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function saveServers(
    servers: ServerConfig[],
    skipped: SkippedEntry[],
  ): Promise<void> {
    const isSaved = await save(async dispatch => {
      const replacements = await requestReplacements(servers);
      if (!replacements) {
        setState({ status: 'idle' });
        return;
      }
      await dispatch(replaceServers(replacements));
      const replacingInputs = new Set(replacements.map(({ input }) => input));
      const counts = await dispatch(
        importServers(servers.filter(server => !replacingInputs.has(server))),
      );
      setState({
        status: 'finished',
        summary: { ...counts, replacedCount: replacements.length, skipped },
      });
    });
    if (!isSaved) {
      setState({ status: 'idle' });
    }
  }

  async function parseText(text: string): Promise<UserInput> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const onProgress = (fraction: number): void =>
      setState({ status: 'importing', fraction });
    onProgress(0);
    await yieldToEventLoop();
    return parseUserInput(text, { signal, onProgress });
  }

  async function importText(text: string, source: ImportSource): Promise<void> {
    const input = await parseText(text);
    if (input.kind !== 'entries') {
      setState(getStateWithoutEntries(input, source));
      return;
    }
    const { servers, skipped } = input;
    const isSingleLink =
      source !== 'file' && servers.length + skipped.length === 1;
    if (isSingleLink && servers[0]) {
      setState({ status: 'idle' });
      navigation.navigate('ServerEditor', { config: servers[0] });
    } else if (isSingleLink && skipped[0]) {
      const { reason, field } = skipped[0];
      setState({ status: 'failed', source, error: reason, field });
    } else {
      await saveServers(servers, skipped);
    }
  }

  return {
    state,
    setState,
    replacementSheet,
    importText,
    cancelImport: () => controller.current?.abort(),
  };
}
