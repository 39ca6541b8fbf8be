import { area, curveLinear, curveStep, line } from 'd3-shape';
import type { Mark, Trace } from './plot';

/** Anything that takes straight lines: a Skia path, a canvas, or `svgPath`. */
export interface PathContext {
  moveTo(x: number, y: number): unknown;
  lineTo(x: number, y: number): unknown;
  closePath(): unknown;
}

export type Draw = (context: PathContext) => void;

// Only straight lines are asked for: a smooth curve would show values that were never measured.
const curveOf = ({ stepped }: Trace) => (stepped ? curveStep : curveLinear);
const asCanvas = (context: PathContext) => context as CanvasRenderingContext2D;
const xOf = (mark: Mark) => mark.x;
const yOf = (mark: Mark) => mark.y;
const topOf = (mark: Mark) => mark.top;
const bottomOf = (mark: Mark) => mark.bottom;

/** The line of means. A stretch that touches an approximate point is drawn apart, so that it can be dashed. */
export function meanLine(trace: Trace, part: 'exact' | 'approximate'): Draw {
  return (context) => {
    const draw = line<Mark>(xOf, yOf).curve(curveOf(trace)).context(asCanvas(context));
    for (const run of trace.runs) {
      let start = 0;
      for (let end = 1; end <= run.length; end++) {
        const next = run[end];
        if (next && (next.point.approximate || run[end - 1]!.point.approximate) === (part === 'approximate')) continue;
        if (end - start > 1) draw(run.slice(start, end));
        start = end;
      }
    }
  };
}

function areaBetween(trace: Trace, bottom: (mark: Mark) => number, top: (mark: Mark) => number): Draw {
  return (context) => trace.runs.forEach(area(xOf, bottom, top).curve(curveOf(trace)).context(asCanvas(context)));
}

/** From each point's lowest value to its highest. Fill it, and stroke it thinly so that the narrowest spike shows. */
export const peakArea = (trace: Trace) => areaBetween(trace, bottomOf, topOf);

export const areaUnderMean = (trace: Trace, baseline: number) => areaBetween(trace, () => baseline, yOf);

/** The `d` of an SVG path. */
export function svgPath(draw: Draw): string {
  let text = '';
  const to = (verb: string) => (x: number, y: number) =>
    (text += `${verb}${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`);
  draw({ moveTo: to('M'), lineTo: to('L'), closePath: () => (text += 'Z') });
  return text;
}
