import type { Tone } from '../../../theme/colors';
import type { QualityBand } from '../../../types/toolResult';

export const BAND_TONES: Record<QualityBand, Tone> = {
  good: 'success',
  fair: 'warning',
  poor: 'error',
  offline: 'error',
};
