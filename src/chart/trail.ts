import { layOutPlot, type Box, type Trace } from './plot';
import { thin, type Measurement } from './series';

interface TrailOptions {
  box: Box;
  lengthMs: number;
  stepMs: number;
  /** The least that the height stands for. */
  leastRange: number;
}

/** A sparkline of measurements timed backwards from 0, which is now. */
export function layOutTrail(steps: Measurement[], { box, lengthMs, stepMs, leastRange }: TrailOptions): Trace {
  const span = { from: -lengthMs, to: 0 };
  const series = thin(steps, { span, columns: box.width, maxGapMs: 2.5 * stepMs });
  const axis = { minSpan: leastRange, label: String };
  // Ticks are not drawn; many of them make the scale hug the values.
  return layOutPlot({ series: [series], span, axis, box, tickGap: box.height / 10 }).traces[0]!;
}
