import { readFileSync } from 'node:fs';
import { GLYPHS } from './glyphs';
import { darkColors, lightColors } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS = ['text', 'muted', 'cpu', 'ram', 'temperature', 'battery', 'storage', 'normal', 'elevated', 'high'];
const PAIRS = [
  ...INKS.flatMap((ink) => ['ground', 'panel', 'onFill'].map((ground) => [ink, ground])),
  ...['text', 'muted'].flatMap((ink) => ['well', 'elevatedGround', 'highGround'].map((ground) => [ink, ground])),
  ['elevated', 'elevatedGround'],
  ['high', 'highGround'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text has a contrast of 4.5 on every ground it is used on, in the %s theme', (_name, colors) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});

test.each(['regular', 'fill'])('each icon is the glyph of that name in the %s font', (weight) => {
  const css = readFileSync(`node_modules/@phosphor-icons/web/src/${weight}/style.css`, 'utf8');
  const codeOf = (name) => parseInt(css.match(`\\.ph-${name}:before \\{\\s*content: "\\\\(\\w+)"`)[1], 16);
  expect(Object.fromEntries(Object.keys(GLYPHS).map((name) => [name, codeOf(name)]))).toEqual(GLYPHS);
});
