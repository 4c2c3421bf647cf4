import { getUnsupportedFeature } from '../../../src/lib/validation/unsupportedFeature';
import type { ServerConfig } from '../../../src/types/server';
import fixture from '../../fixtures/unsupported-features.json';

test.each(fixture.cases)(
  'getUnsupportedFeature returns $feature for $title',
  ({ config, feature }) => {
    const server = { ...fixture.commonFields, ...config } as ServerConfig;

    expect(getUnsupportedFeature(server)).toBe(feature);
  },
);

test.each(['{', 'null', '7', '{"tcp":7}'])(
  'getUnsupportedFeature leaves the malformed finalMask %s to validation',
  finalMask => {
    expect(
      getUnsupportedFeature({
        ...fixture.commonFields,
        protocol: 'vless',
        finalMask,
      }),
    ).toBeNull();
  },
);
