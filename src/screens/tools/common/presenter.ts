import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../../constants/languages';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Formatter } from '../../../lib/format/formatter';
import { resolveLanguage } from '../../../lib/language';
import type { DnsProvider } from '../../../types/profile';

/** Everything that turns a payload into text in the current language. */
export interface TextContext extends Formatter {
  t: TFunction;
  language: Language;
  dnsProviders: DnsProvider[];
}

export interface Field {
  label: string;
  value: string;
  isLeftToRight?: boolean;
  isMonospace?: boolean;
}

/** A line of a copied result. A falsy entry is omitted. */
export type ReportLine = Field | string | false | undefined;

export interface ResultViewProps<Payload> {
  payload: Payload;
  /** True while the absent parts of `payload` may still arrive. */
  isRunning?: boolean;
}

/** How one tool's results appear on its screen, in History and as text. */
export interface Presenter<Payload> {
  ResultView: ComponentType<ResultViewProps<Payload>>;
  /** Returns the single line that History shows and TalkBack announces. */
  formatSummary: (payload: Payload, text: TextContext) => string;
  listReportLines: (payload: Payload, text: TextContext) => ReportLine[];
}

export function useTextContext(): TextContext {
  const { t, i18n } = useTranslation();
  const { dnsProviders } = useServices();
  const language = resolveLanguage([i18n.language]);
  return { ...useFormatter(), t, language, dnsProviders };
}

/** Joins independent values on one line. A falsy part is omitted. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  // Beside a Persian digit, a middle dot reads as a zero.
  const separator = /[۰-۹]/.test(parts.join('')) ? '، ' : ' · ';
  return parts.filter(Boolean).join(separator);
}

export function formatField({ label, value }: Field): string {
  return `${label}: ${value.replaceAll('\n', ', ')}`;
}
