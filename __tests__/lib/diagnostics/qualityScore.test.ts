import { computeQuality } from '../../../src/lib/diagnostics/qualityScore';
import cases from '../../fixtures/quality-score.json';

test.each(cases)('case $id', ({ input, expected }) => {
  expect(computeQuality(input)).toEqual(expected);
});
