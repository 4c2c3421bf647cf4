import type { Language } from '../constants/languages';
import app from './en/app.json';
import importText from './en/import.json';
import servers from './en/servers.json';
import tools from './en/tools.json';

const english = { ...app, ...importText, ...servers, ...tools };

export type Messages = typeof english;

export function loadLocale(language: Language): {
  messages: Messages;
  momentLocale: string;
} {
  return { messages: english, momentLocale: language };
}
