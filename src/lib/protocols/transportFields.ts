import { parseHost } from './address';
import {
  defineFormat,
  defineKeywords,
  JSON_FORMAT,
  PASSWORD_FIELD,
  PORT_FORMAT,
} from './commonFields';
import { parseFinalMask } from './finalMask';
import { parseHttpHeaders } from './httpHeaders';
import type { FieldDescriptor, FieldDescriptors, ValidFields } from './types';

const GRPC_MODES = ['gun', 'multi'];
const XHTTP_MODES = ['auto', 'packet-up', 'stream-up', 'stream-one'];

function getModes(network: string | undefined): string[] {
  return network === 'grpc' ? GRPC_MODES : XHTTP_MODES;
}

function hasPath({ network = 'tcp', headerType }: ValidFields): boolean {
  return (
    ['ws', 'httpupgrade', 'xhttp'].includes(network) || headerType === 'http'
  );
}

export const TRANSPORT_FIELDS = {
  network: {
    section: 'transport',
    linkKeys: ['type'],
    defaultValue: 'tcp',
    ...defineKeywords(['tcp', 'ws', 'grpc', 'httpupgrade', 'xhttp'], {
      none: 'tcp',
      raw: 'tcp',
      websocket: 'ws',
      splithttp: 'xhttp',
    }),
  },
  // Panels leave another network's value in headerType and mode, which is no error.
  headerType: {
    section: 'transport',
    choices: ['', 'http'],
    linkKeys: ['headerType'],
    isApplicable: ({ network }) => network === 'tcp',
    parse: text => (text.toLowerCase() === 'http' ? 'http' : ''),
  },
  path: {
    section: 'transport',
    placeholder: '/',
    linkKeys: ['path'],
    isApplicable: hasPath,
    defaultValue: ({ headerType }) => (headerType ? '' : '/'),
  },
  serviceName: {
    section: 'transport',
    linkKeys: ['serviceName'],
    isApplicable: ({ network }) => network === 'grpc',
  },
  hostHeader: {
    section: 'transport',
    linkKeys: ({ network }) =>
      network?.toLowerCase() === 'grpc' ? ['authority'] : ['host'],
    isApplicable: previous => hasPath(previous) || previous.network === 'grpc',
  },
  mode: {
    section: 'transport',
    choices: ({ network }) => ['', ...getModes(network)],
    linkKeys: ['mode'],
    isApplicable: ({ network }) => network === 'grpc' || network === 'xhttp',
    parse: (text, { network }) =>
      getModes(network).find(mode => mode === text.toLowerCase()) ?? '',
  },
  headers: {
    section: 'advanced',
    input: 'multiline',
    placeholder: 'User-Agent: Mozilla/5.0',
    linkKeys: ['httpHeaders'],
    isApplicable: ({ network = 'tcp', plugin }) =>
      ['ws', 'httpupgrade', 'httpconnect'].includes(network) ||
      plugin === 'v2ray-plugin',
    parse: parseHttpHeaders,
    error: 'invalid_headers',
  },
  xhttpOptions: {
    section: 'advanced',
    ...JSON_FORMAT,
    linkKeys: ['extra'],
    isApplicable: ({ network }) => network === 'xhttp',
  },
  finalMask: {
    section: 'advanced',
    ...JSON_FORMAT,
    linkKeys: ['fm'],
    parse: parseFinalMask,
  },
} satisfies FieldDescriptors;

const HTTP_PROXY_FIELD: FieldDescriptor = {
  section: 'transport',
  isApplicable: ({ network }) => network === 'httpconnect',
};

export const HTTP_PROXY_FIELDS: FieldDescriptors = {
  httpProxyHost: {
    ...HTTP_PROXY_FIELD,
    placeholder: 'proxy.example.com',
    linkKeys: ['proxyHost'],
    isRequired: true,
    parse: parseHost,
    error: 'invalid_host',
  },
  httpProxyPort: {
    ...HTTP_PROXY_FIELD,
    ...PORT_FORMAT,
    linkKeys: ['proxyPort'],
    isRequired: true,
  },
  httpProxyUser: {
    ...HTTP_PROXY_FIELD,
    linkKeys: ['proxyUser'],
    // In Basic authentication, a colon ends the user name.
    ...defineFormat('invalid_value', text => !text.includes(':')),
  },
  httpProxyPassword: {
    ...PASSWORD_FIELD,
    ...HTTP_PROXY_FIELD,
    linkKeys: ['proxyPassword'],
  },
};
