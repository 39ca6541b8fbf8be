import fc from 'fast-check';
import { meanLine, peakArea, svgPath } from './paths';
import { layOutPlot } from './plot';
import { thin } from './series';
import { cursorStops, nearestIndex } from './stops';
import { valueTicks } from './valueAxis';

const span = { from: 0, to: 100 };
const box = { x: 0, y: 0, width: 100, height: 100 };
const percent = { include: [0, 100], label: String };
const seriesOf = (measurements, columns = 101) => thin(measurements, { span, columns, maxGapMs: 25 });
const plotOf = (measurements, axis = percent) => layOutPlot({ series: [seriesOf(measurements)], span, axis, box });
const everyTen = (...values) => values.map((value, index) => ({ at: index * 10, value }));

describe('thinning', () => {
  test('keeps every peak and every trough', () => {
    const values = fc.array(fc.option(fc.integer({ min: -50, max: 50 })), { maxLength: 101, size: 'max' });
    fc.assert(
      fc.property(values, fc.integer({ min: 1, max: 30 }), (values, columns) => {
        const measurements = values.map((value, at) => ({ at, value }));
        const { points } = seriesOf(measurements, columns);
        expect(points.length).toBeLessThanOrEqual(columns);
        for (const { at, value } of measurements.filter(({ value }) => value !== null)) {
          expect(points.some((p) => p.from <= at && at <= p.to && p.min <= value && value <= p.max)).toBe(true);
        }
      }),
      { seed: 1 },
    );
  });

  test('weighs the mean, and carries a peak and the approximate mark', () => {
    const measurements = [
      { at: 0, value: 10, weight: 3, peak: 95 },
      { at: 1, value: 50, weight: 1, approximate: true },
    ];
    expect(seriesOf(measurements, 1).points).toEqual([
      { from: 0, to: 1, mean: 20, min: 10, max: 95, approximate: true, joined: false },
    ]);
  });

  test('does not shade charging across a gap', () => {
    const measurements = [0, 10, 20, 60, 70, 80].map((at) => ({ at, value: 1, charging: at !== 80 }));
    expect(seriesOf(measurements).charging).toEqual([
      { from: 0, to: 20 },
      { from: 60, to: 70 },
    ]);
  });
});

describe('the line', () => {
  test('breaks at a null and at a gap, and a lone point is a dot', () => {
    const [trace] = plotOf([...everyTen(10, 20, null, 30, 40), { at: 90, value: 50 }]).traces;
    expect(svgPath(meanLine(trace, 'exact'))).toBe('M0,90L10,80M30,70L40,60');
    expect(trace.dots).toMatchObject([{ x: 90, y: 50 }]);
  });

  test('is drawn apart where it touches an approximate point', () => {
    const measurements = everyTen(0, 0, 50, 0, 0).map((one) => ({ ...one, approximate: one.value === 50 }));
    const [trace] = plotOf(measurements).traces;
    expect(svgPath(meanLine(trace, 'exact'))).toBe('M0,100L10,100M30,100L40,100');
    expect(svgPath(meanLine(trace, 'approximate'))).toBe('M10,100L20,50L30,100');
  });

  test('steps between levels', () => {
    const [trace] = plotOf(everyTen(0, 100), { ...percent, stepped: true }).traces;
    expect(svgPath(meanLine(trace, 'exact'))).toBe('M0,100L5,100L5,0L10,0');
  });

  test('a lone point shows its peak', () => {
    expect(svgPath(peakArea(plotOf([{ at: 50, value: 20, peak: 90 }]).traces[0]))).toBe('M50,10L50,80Z');
  });
});

describe('the value axis', () => {
  const fahrenheit = {
    toShown: (celsius) => (celsius * 9) / 5 + 32,
    bands: [
      { status: 'elevated', from: 40, to: 45 },
      { status: 'high', from: 45, to: Infinity },
    ],
    label: String,
  };

  test("has round ticks in the user's unit, and only the bands that are in view", () => {
    const { ticks, bands } = plotOf(everyTen(33, 42), fahrenheit);
    expect(ticks.map(({ label }) => label)).toEqual(['90', '100', '110']);
    expect(bands).toMatchObject([{ status: 'elevated', y: 0, height: 30, reached: true }]);
  });

  test('does not blow a flat line up, nor invent negative values for it', () => {
    const axis = { minSpan: 0.2, label: String };
    expect(valueTicks([seriesOf(everyTen(4.1, 4.1))], axis, 4)).toEqual([4, 4.05, 4.1, 4.15, 4.2]);
    expect(valueTicks([seriesOf(everyTen(0, 0))], axis, 2)).toEqual([0, 0.1, 0.2]);
  });

  test('encloses every value in the steps allowed', () => {
    const values = fc.array(fc.double({ min: -1e6, max: 1e6, noNaN: true }), { maxLength: 10 });
    fc.assert(
      fc.property(values, fc.integer({ min: 2, max: 8 }), (values, maxSteps) => {
        const ticks = valueTicks([seriesOf(everyTen(...values))], { label: String }, maxSteps);
        expect(ticks.length).toBeGreaterThan(1);
        expect(ticks.length).toBeLessThanOrEqual(maxSteps + 1);
        expect(values.every((value) => value > ticks[0] - 1e-3 && value < ticks.at(-1) + 1e-3)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('the cursor', () => {
  test('finds the nearest value', () => {
    expect([-5, 4, 6, 54, 56, 999].map((value) => nearestIndex([0, 10, 100], value))).toEqual([0, 0, 1, 1, 2, 2]);
    expect(nearestIndex([], 1)).toBe(-1);
  });

  test('shows a second series only where it is drawn, and goes on where the first has ended', () => {
    const series = [seriesOf(everyTen(1, 2, 3)), seriesOf(everyTen(null, 20, 30, 40))];
    const stops = cursorStops(layOutPlot({ series, span, axis: percent, box }).traces);
    expect(stops.map(({ at, marks }) => [at, ...marks.map((mark) => mark?.point.mean)])).toEqual([
      [0, 1, undefined],
      [10, 2, 20],
      [20, 3, 30],
      [30, undefined, 40],
    ]);
  });
});
