import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { SAMPLE_ROUTING_HEADER } from './sampleRouting';
import type { Simulation } from './simulation';

export const SAMPLE_SUBSCRIPTION_URL = 'https://provider.example.com/sub/demo';
/** A plan that ends in two days and has used 93% of its quota. */
export const EXPIRING_SUBSCRIPTION_URL = `${SAMPLE_SUBSCRIPTION_URL}-expiring`;

const RESPONSE_DELAY_MS = 800;
const SECONDS_PER_DAY = 86_400;

interface SamplePlan {
  usedBytes: number;
  remainingDays: number;
  announcement?: string;
}

const SAMPLE_PLANS: Record<string, SamplePlan> = {
  [SAMPLE_SUBSCRIPTION_URL]: { usedBytes: 38e9, remainingDays: 45 },
  [EXPIRING_SUBSCRIPTION_URL]: {
    usedBytes: 93e9,
    remainingDays: 2,
    announcement: 'The Tokyo server is under maintenance on Friday night.',
  },
};

const CITIES = [
  'Amsterdam',
  'Frankfurt',
  'Helsinki',
  'Istanbul',
  'London',
  'New York',
  'São Paulo',
  'Singapore',
  'Tokyo',
  'Warsaw',
];

function createLink(city: string, index: number): string {
  const endpoint = `node${index + 1}.example.com:443`;
  const name = encodeURIComponent(city);
  return index % 2 === 0
    ? `vless://11111111-2222-4333-8444-555555555555@${endpoint}?type=ws&security=tls#${name}`
    : `trojan://sample-password@${endpoint}#${name}`;
}

function createHeaders({
  usedBytes,
  remainingDays,
  announcement = '',
}: SamplePlan): Record<string, string> {
  const expire =
    Math.round(Date.now() / 1000) + remainingDays * SECONDS_PER_DAY;
  return {
    'profile-title': 'Example Provider',
    announce: announcement,
    'support-url': 'https://provider.example.com/support',
    routing: SAMPLE_ROUTING_HEADER,
    'profile-update-interval': '12',
    'subscription-userinfo': `upload=0; download=${usedBytes}; total=100e9; expire=${expire}`,
  };
}

/** Answers the sample subscription URLs, and sends other requests for real. */
export function createFakeHttp(simulation: Simulation): AxiosInstance {
  async function sendRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (simulation.getOptions().isOffline) {
      throw new AxiosError(
        'simulated network is offline',
        AxiosError.ERR_NETWORK,
      );
    }
    const plan = SAMPLE_PLANS[axios.getUri(config)];
    if (!plan) {
      return axios.getAdapter('fetch')(config);
    }
    await simulation.waitFor(RESPONSE_DELAY_MS);
    return {
      status: 200,
      statusText: 'OK',
      headers: createHeaders(plan),
      data: CITIES.map(createLink).join('\n'),
      config,
    };
  }

  return axios.create({ adapter: sendRequest });
}
