import { View } from 'react-native';
import type { Draw } from '@/chart/paths';
import { Drawing } from '@/ui/Drawing';
import type { Pen } from '@/ui/pen';
import { useColors } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useWidth } from '@/ui/useWidth';

const HEIGHT = 104;

const bump = (x: number, at: number, spread: number) => Math.exp(-(((x - at) / spread) ** 2));
const beat = (x: number, at: number) => bump(x, at, 0.011) - 0.35 * bump(x, at + 0.022, 0.011);

/** Each gives a height, from 0 at the top to 1, along a width from 0 to 1. They are ornament, not readings. */
const LINES = {
  cpu: (x: number) => 0.38 - 0.16 * beat(x, 0.2) - 0.34 * beat(x, 0.52) - 0.22 * beat(x, 0.8),
  ram: (x: number) => 0.66 - 0.06 * Math.tanh((x - 0.54) * 30) + 0.03 * Math.tanh((x - 0.86) * 30),
  temperature: (x: number) => 0.94 - 0.12 * bump(x, 0.74, 0.26),
};

/** The picture of first launch: three channels of a vitals monitor. */
export function Traces() {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const end = width - 2 * space.s;

  function draw(pen: Pen) {
    for (const channel of ['cpu', 'ram', 'temperature'] as const) {
      const y = (x: number) => HEIGHT * LINES[channel](x / end);
      const line: Draw = (path) => {
        path.moveTo(space.xs, y(space.xs));
        for (let x = space.xs; x <= end; x += 1) path.lineTo(x, y(x));
      };
      pen.stroke(line, colors[channel], 2.5);
      pen.dot(end, y(end), 4.5, colors[channel]);
    }
  }

  return (
    <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && <Drawing width={width} height={HEIGHT} draw={draw} />}
    </View>
  );
}
