import {
  type JsonObject,
  readBoolean,
  readJsonText,
  readObject,
  readText,
} from '../../json';
import type { EntryFields } from '../types';

/** Xray's key for a mihomo option, and the reader of its value. */
type OptionTable = Map<
  string,
  [xrayKey: string, readValue: (value: unknown) => unknown]
>;

const XMUX_OPTIONS: OptionTable = new Map([
  ['max-concurrency', ['maxConcurrency', readText]],
  ['max-connections', ['maxConnections', readText]],
  ['c-max-reuse-times', ['cMaxReuseTimes', readText]],
  ['h-max-request-times', ['hMaxRequestTimes', readText]],
  ['h-max-reusable-secs', ['hMaxReusableSecs', readText]],
  [
    'h-keep-alive-period',
    ['hKeepAlivePeriod', (value): unknown => Number(readText(value))],
  ],
]);

const XHTTP_OPTIONS: OptionTable = new Map([
  ['headers', ['headers', readObject]],
  ['no-grpc-header', ['noGRPCHeader', readBoolean]],
  ['x-padding-bytes', ['xPaddingBytes', readText]],
  ['x-padding-obfs-mode', ['xPaddingObfsMode', readBoolean]],
  ['x-padding-key', ['xPaddingKey', readText]],
  ['x-padding-header', ['xPaddingHeader', readText]],
  ['x-padding-placement', ['xPaddingPlacement', readText]],
  ['x-padding-method', ['xPaddingMethod', readText]],
  ['uplink-http-method', ['uplinkHTTPMethod', readText]],
  ['session-placement', ['sessionIDPlacement', readText]],
  ['session-key', ['sessionIDKey', readText]],
  ['session-table', ['sessionIDTable', readText]],
  ['session-length', ['sessionIDLength', readText]],
  ['seq-placement', ['seqPlacement', readText]],
  ['seq-key', ['seqKey', readText]],
  ['uplink-data-placement', ['uplinkDataPlacement', readText]],
  ['uplink-data-key', ['uplinkDataKey', readText]],
  ['uplink-chunk-size', ['uplinkChunkSize', readText]],
  ['sc-max-each-post-bytes', ['scMaxEachPostBytes', readText]],
  ['sc-min-posts-interval-ms', ['scMinPostsIntervalMs', readText]],
  [
    'reuse-settings',
    [
      'xmux',
      (value): unknown => convertOptions(readObject(value), XMUX_OPTIONS),
    ],
  ],
]);

function convertOptions(options: JsonObject, table: OptionTable): JsonObject {
  const xrayOptions: JsonObject = {};
  table.forEach(([xrayKey, readValue], key) => {
    if (options[key]) {
      xrayOptions[xrayKey] = readValue(options[key]);
    }
  });
  return xrayOptions;
}

/** Converts `xhttp-opts`. An option without a mapping makes the entry unsupported. */
export function readClashXhttpOptions({
  path,
  host,
  mode,
  ...options
}: JsonObject): EntryFields {
  return {
    network: 'xhttp',
    path: readText(path),
    hostHeader: readText(host),
    mode: readText(mode),
    xhttpOptions: readJsonText(convertOptions(options, XHTTP_OPTIONS)),
    hasUnsupportedOption: Object.keys(options).some(
      key => !XHTTP_OPTIONS.has(key),
    ),
  };
}
