import { diffContent } from '../src/publishing/diffContent.js';
import { formatDiff } from '../src/publishing/formatDiff.js';

function diffOfferings(before, after) {
  return diffContent({ catalog: { offerings: [before] } }, { catalog: { offerings: [after] } });
}

describe('against a version published before an optional field existed', () => {
  const offering = { id: 'offering-1', adultPrice: '100.00' };

  test('a row in which that field is null is unchanged', () => {
    expect(diffOfferings(offering, { ...offering, bookingFee: null })).toEqual([]);
  });

  test('an edited row does not list that field', () => {
    const diff = diffOfferings(offering, { ...offering, adultPrice: '110.00', bookingFee: null });

    expect(formatDiff(diff)).not.toContain('bookingFee');
  });
});
