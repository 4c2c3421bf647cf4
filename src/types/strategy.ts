import { z } from 'zod';

export const STRATEGIES = [
  // The first write is sent as several TCP segments.
  'tcpSegments',
  // The ClientHello is sent as several TLS records.
  'tlsRecords',
  // The ClientHello is that of Firefox.
  'firefox',
  // Every handshake waits for the previous one, those of flows included.
  'pacing',
  // A random datagram precedes the QUIC handshake.
  'noise',
] as const;
export type Strategy = (typeof STRATEGIES)[number];

const STRATEGY_MODES = ['automatic', 'off', ...STRATEGIES] as const;
export type StrategyMode = (typeof STRATEGY_MODES)[number];

const boundSchema = z.int().min(1).max(2000);
const rangeSchema = z.object({ min: boundSchema, max: boundSchema });
export type Range = z.infer<typeof rangeSchema>;

export const strategySettingSchema = z.object({
  mode: z.enum(STRATEGY_MODES).default('automatic'),
  /** The size in bytes of a piece, or of the noise. */
  length: rangeSchema.optional(),
  /** The pause after a piece or the noise, or between two handshakes. */
  delayMs: rangeSchema.optional(),
});
export type StrategySetting = z.infer<typeof strategySettingSchema>;

/** What a search can observe even when nothing works, and no FailureCode names. */
export type FailureInterference =
  // The network's resolver named an address that is not the server's.
  | 'dns_forged'
  | 'handshake_dropped'
  // Handshakes worked until several were made at once.
  | 'burst_frozen'
  | 'quic_dropped';

export type Interference =
  | FailureInterference
  | 'dns_withheld'
  | 'handshake_reset'
  // One address of the server failed, and another worked.
  | 'address_blocked'
  // The ClientHello was refused, which the server itself can do.
  | 'hello_rejected';

/** Why a server's own settings failed, and what worked instead. */
export interface Workaround {
  interferences?: Interference[];
  strategies?: Strategy[];
  addressSource?: 'system' | 'lastVerified' | 'doh';
}
