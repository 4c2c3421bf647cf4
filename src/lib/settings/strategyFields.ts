import type {
  Range,
  StrategyMode,
  StrategySetting,
} from '../../types/strategy';
import { parseInteger } from '../digits';

export interface StrategyField {
  /** Also the key of its label in `strategy.fields`. */
  id: 'pieceLength' | 'pieceDelay' | 'interval' | 'noiseLength' | 'noiseDelay';
  name: Exclude<keyof StrategySetting, 'mode'>;
  defaultValue: Range;
  limits: Range;
}

// The defaults of splitting and noise are those of v2rayNG.
const SPLIT_FIELDS: StrategyField[] = [
  {
    id: 'pieceLength',
    name: 'length',
    defaultValue: { min: 50, max: 100 },
    limits: { min: 1, max: 1000 },
  },
  {
    id: 'pieceDelay',
    name: 'delayMs',
    defaultValue: { min: 10, max: 20 },
    limits: { min: 1, max: 100 },
  },
];

export const STRATEGY_FIELDS: Record<StrategyMode, StrategyField[]> = {
  automatic: [],
  off: [],
  tcpSegments: SPLIT_FIELDS,
  tlsRecords: SPLIT_FIELDS,
  firefox: [],
  pacing: [
    {
      id: 'interval',
      name: 'delayMs',
      defaultValue: { min: 500, max: 500 },
      limits: { min: 100, max: 2000 },
    },
  ],
  noise: [
    {
      id: 'noiseLength',
      name: 'length',
      defaultValue: { min: 10, max: 20 },
      limits: { min: 1, max: 1000 },
    },
    {
      id: 'noiseDelay',
      name: 'delayMs',
      defaultValue: { min: 10, max: 16 },
      limits: { min: 1, max: 500 },
    },
  ],
};

/** Reads `10` or `10-20`. Returns null unless both ends are within `limits`. */
export function parseRange(text: string, limits: Range): Range | null {
  const values = text
    .split(/\p{Pd}/u)
    .map(part => parseInteger(part, limits.min, limits.max));
  return values.length <= 2 && values.every(value => value !== null)
    ? { min: Math.min(...values), max: Math.max(...values) }
    : null;
}

export function formatRange({ min, max }: Range): string {
  return min === max ? String(min) : `${min}-${max}`;
}
