import type { Tool, ToolPayloads, ToolResult } from '../../../types/toolResult';
import { diagnosePresenter } from '../diagnose/DiagnoseResult';
import { dnsBenchmarkPresenter } from '../dnsBenchmark/DnsBenchmarkResult';
import { dnsLookupPresenter } from '../dnsLookup/DnsLookupResult';
import { ipInfoPresenter } from '../ipInfo/IpInfoResult';
import { pingPresenter } from '../ping/PingResult';
import { speedTestPresenter } from '../speedTest/SpeedTestResult';
import { sslCheckPresenter } from '../sslCheck/SslCheckResult';
import { traceroutePresenter } from '../traceroute/TracerouteResult';
import { whoisPresenter } from '../whois/WhoisResult';
import { wifiPresenter } from '../wifi/WifiResult';
import {
  formatField,
  joinParts,
  type Presenter,
  type ReportLine,
  type TextContext,
} from './presenter';

export const PRESENTERS: { [T in Tool]: Presenter<ToolPayloads[T]> } = {
  diagnose: diagnosePresenter,
  speedTest: speedTestPresenter,
  ping: pingPresenter,
  dnsBenchmark: dnsBenchmarkPresenter,
  dnsLookup: dnsLookupPresenter,
  whois: whoisPresenter,
  sslCheck: sslCheckPresenter,
  traceroute: traceroutePresenter,
  wifi: wifiPresenter,
  ipInfo: ipInfoPresenter,
};

export function formatResultSummary<T extends Tool>(
  { tool, payload }: ToolResult<T>,
  text: TextContext,
): string {
  return PRESENTERS[tool].formatSummary(payload, text);
}

/** Returns `result` as the plain text that is copied or shared. */
export function formatReport<T extends Tool>(
  result: ToolResult<T>,
  text: TextContext,
): string {
  const { t, formatDateTime } = text;
  const tool: Tool = result.tool;
  const lines: ReportLine[] = [
    joinParts(t(`tools.names.${tool}`), result.target),
    formatDateTime(result.createdAt),
    result.wasVpnOn && t(`tools.routes.${result.route}`),
    result.isPartial && t('tools.incomplete'),
    ...PRESENTERS[result.tool].listReportLines(result.payload, text),
  ];
  return lines
    .map(line => (typeof line === 'object' ? formatField(line) : line))
    .filter(Boolean)
    .join('\n');
}
