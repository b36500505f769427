import fc from 'fast-check';

import { HOUR_MS } from '../../../src/constants/timing';
import { summarizeUsage } from '../../../src/domain/usage/summarizeUsage';
import { createUsagePeriod } from '../../../src/domain/usage/usagePeriod';

const NOW = new Date(2027, 0, 9, 12).getTime();

function createEvent([hoursAgo, type, packageName = 'a', className = 'Main']) {
  return { type, timestamp: NOW - hoursAgo * HOUR_MS, packageName, className };
}

function summarizeEvents(events, { window = '24h', buckets = [] } = {}) {
  return summarizeUsage({
    period: createUsagePeriod(window, NOW),
    events: events.map(createEvent),
    buckets,
    packageNames: new Set(['a', 'b']),
  });
}

const getHours = (summary) =>
  (summary.entries.find((entry) => entry.packageName === 'a')?.totalForegroundMs ?? 0) / HOUR_MS;
const [RESUMED, PAUSED, STOPPED] = ['activityResumed', 'activityPaused', 'activityStopped'];

describe('summarizeUsage', () => {
  // prettier-ignore
  it.each([
    ['clips a session to the window', [[26, RESUMED], [23, PAUSED]], 1],
    ['merges overlapping activities', [[5, RESUMED], [4, RESUMED, 'a', 'B'], [3, PAUSED], [2, PAUSED, 'a', 'B']], 3],
    ['ends a session at screen-off', [[9, RESUMED], [8, 'screenOff', 'android'], [1, PAUSED]], 1],
    ['ends a session at shutdown', [[9, RESUMED], [8, 'deviceShutdown', 'android']], 1],
    ['drops a session that a dead battery ended', [[18, RESUMED], [1, 'deviceStartup', 'android']], 0],
    ['ignores an end with no start', [[3, PAUSED]], 0],
    ['counts duplicate events once', [[3, RESUMED], [3, RESUMED], [2, PAUSED], [2, PAUSED]], 1],
    ['ends a session with no end when another app starts', [[9, RESUMED], [8, RESUMED, 'b']], 1],
    ['ignores the late stop of an older instance', [[5, RESUMED], [4, PAUSED], [4, RESUMED], [3.9, STOPPED], [2, PAUSED]], 3],
  ])('%s', (_, events, expectedHours) => {
    expect(getHours(summarizeEvents(events))).toBe(expectedHours);
  });

  describe('with two apps in split screen', () => {
    const summary = summarizeEvents([
      [4, RESUMED],
      [4, RESUMED, 'b'],
      [3, PAUSED],
      [2, PAUSED, 'b'],
    ]);

    it('counts their shared time once in the total', () => {
      expect(summary.totalMs).toBe(2 * HOUR_MS);
    });

    it('lists the longest first, with its last use', () => {
      expect(summary.entries[0]).toEqual({
        packageName: 'b',
        totalForegroundMs: 2 * HOUR_MS,
        lastUsedAt: NOW - 2 * HOUR_MS,
        window: '24h',
      });
    });
  });

  it('adds only the buckets that end before the first event', () => {
    const buckets = [72, 48, 24].map((hoursAgo) => ({
      packageName: 'a',
      startsAt: NOW - (hoursAgo + 24) * HOUR_MS,
      endsAt: NOW - hoursAgo * HOUR_MS,
      totalForegroundMs: 2 * HOUR_MS,
      lastUsedAt: NOW - hoursAgo * HOUR_MS,
    }));

    expect(
      getHours(
        summarizeEvents(
          [
            [30, RESUMED],
            [29, PAUSED],
          ],
          { window: '7d', buckets },
        ),
      ),
    ).toBe(5);
  });

  it('keeps every time within the window for any event stream', () => {
    const event = fc.tuple(
      fc.integer({ min: -8, max: 200 }).map((quarterHours) => quarterHours / 4),
      fc.constantFrom(
        RESUMED,
        RESUMED,
        PAUSED,
        STOPPED,
        'screenOff',
        'deviceShutdown',
        'deviceStartup',
      ),
      fc.constantFrom('a', 'b', 'c'),
      fc.constantFrom('Main', 'Detail', null),
    );

    fc.assert(
      fc.property(fc.array(event, { maxLength: 60, size: 'max' }), (events) => {
        const { entries, totalMs } = summarizeEvents(events);

        expect(
          entries.filter(
            (entry) => !(entry.totalForegroundMs > 0 && entry.totalForegroundMs <= totalMs),
          ),
        ).toEqual([]);
        expect(totalMs).toBeLessThanOrEqual(24 * HOUR_MS);
      }),
      { numRuns: 1_000 },
    );
  });
});

describe('createUsagePeriod in Europe/Berlin', () => {
  it.each([
    ['2027-03-30T12:00', [24, 24, 24, 24, 23, 24, 12]],
    ['2027-11-02T12:00', [24, 24, 24, 24, 25, 24, 12]],
  ])('follows local midnight across the clock change before %s', (now, expectedHours) => {
    const { bins } = createUsagePeriod('7d', new Date(now).getTime());

    expect(bins.map((bin) => (bin.endsAt - bin.startsAt) / HOUR_MS)).toEqual(expectedHours);
  });
});
