import { createDetectionFilter } from '../../../src/domain/codes/detectionFilter';

const createQr = (rawValue, centerX = 0.5) => ({
  format: 'QR_CODE',
  rawValue,
  displayValue: null,
  centerX,
  centerY: 0.5,
});
const createEan = (rawValue) => ({ ...createQr(rawValue), format: 'EAN_13' });

/** Each frame is its time followed by its detections. */
function listAcceptedValues(...frames) {
  const filter = createDetectionFilter();
  return frames.flatMap(
    ([now, ...detections]) => filter.processFrame(detections, now)?.rawValue ?? [],
  );
}

describe('rule "Scan deduplication"', () => {
  it('ignores the same value within 3 seconds', () => {
    expect(listAcceptedValues([0, createQr('A')], [2_999, createQr('A')])).toEqual(['A']);
  });

  it('accepts the same value after 3 seconds', () => {
    expect(listAcceptedValues([0, createQr('A')], [3_000, createQr('A')])).toEqual(['A', 'A']);
  });

  it('restarts the window at each detection', () => {
    expect(
      listAcceptedValues([0, createQr('A')], [2_000, createQr('A')], [4_000, createQr('A')]),
    ).toEqual(['A']);
  });

  it('keeps a window for each value', () => {
    expect(listAcceptedValues([0, createQr('A')], [1, createQr('B')], [2, createQr('A')])).toEqual([
      'A',
      'B',
    ]);
  });
});

describe('createDetectionFilter', () => {
  it('takes the code nearest the center', () => {
    expect(listAcceptedValues([0, createQr('far', 0.1), createQr('near', 0.6)])).toEqual(['near']);
  });

  it('refuses 1D detections that disagree', () => {
    expect(
      listAcceptedValues([0, createEan('1')], [1, createEan('2')], [2, createEan('1')]),
    ).toEqual([]);
  });

  it('accepts two 1D detections that agree across an empty frame', () => {
    expect(listAcceptedValues([0, createEan('1')], [1], [2, createEan('1')])).toEqual(['1']);
  });
});
