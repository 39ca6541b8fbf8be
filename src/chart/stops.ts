import type { Mark, Trace } from './plot';

/** A place where the cursor comes to rest, with each trace's mark there, if it has one. */
export interface Stop {
  x: number;
  at: number;
  marks: (Mark | null)[];
}

/** How far from the end of a line, or from a dot, its value is still shown. */
const REACH_PX = 2;

/** Which of the rising values lies nearest; -1 when there are none. A drag calls it on the UI thread. */
export function nearestIndex(values: readonly number[], value: number): number {
  'worklet';
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (value > (values[middle]! + values[middle + 1]!) / 2) low = middle + 1;
    else high = middle;
  }
  return high;
}

function markFinder({ marks }: Trace): (x: number) => Mark | null {
  const xs = marks.map((mark) => mark.x);
  return (x) => {
    const index = nearestIndex(xs, x);
    const mark = marks[index];
    if (!mark) return null;
    const onLine = marks[x < mark.x ? index : index + 1]?.point.joined;
    return onLine || Math.abs(x - mark.x) <= REACH_PX ? mark : null;
  };
}

/** One stop for each mark of the first trace, and for the marks of later ones where no earlier trace is drawn. */
export function cursorStops(traces: readonly Trace[]): Stop[] {
  const finders = traces.map(markFinder);
  const stops: Stop[] = [];
  traces.forEach((trace, owner) => {
    for (const mark of trace.marks) {
      const marks = finders.map((find, index) => (index === owner ? mark : find(mark.x)));
      if (marks.findIndex(Boolean) === owner)
        stops.push({ x: mark.x, at: (mark.point.from + mark.point.to) / 2, marks });
    }
  });
  return stops.sort((a, b) => a.x - b.x);
}
