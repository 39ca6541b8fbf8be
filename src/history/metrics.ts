import type { Series } from '@/chart/series';
import type { Band, ValueAxis } from '@/chart/valueAxis';
import { BANDS } from '@/health/status';
import type { Locale } from '@/i18n/locale';
import { fromCelsius } from '@/i18n/temperature';
import { THERMAL_LEVELS, type Device } from '@/readings/types';
import type { ChartSpec } from '@/ui/chart/types';
import type { Channel } from '@/ui/tokens';
import { clusterMHzSql } from './sampleRow';

/** Something that history can graph. Its values are in the stored unit: percent, °C, V, mA, MHz or a thermal level. */
export interface Metric {
  /** Its name in a link to the History tab. */
  id: string;
  channel: Channel;
  /** Expressions over one row of the samples table. */
  sql: { value: string; peak?: string; approximate?: string; costly?: boolean };
  /** Its values are levels, so a column shows the worst of them and not their mean. */
  levels?: boolean;
  title(locale: Locale): string;
  format(value: number, locale: Locale): string;
  axis(locale: Locale): ValueAxis;
}

const rising = ({ elevated, high }: { elevated: number; high: number }): Band[] => [
  { status: 'elevated', from: elevated, to: high },
  { status: 'high', from: high, to: Infinity },
];

/** Ticks carry no unit, and only the decimals that they need. */
const tickLabel = (locale: Locale) => (shown: number) => locale.number(shown, String(shown).split('.')[1]?.length ?? 0);

const percentage = (bands: Band[]): Pick<Metric, 'format' | 'axis'> => ({
  format: (value, locale) => locale.percent(value),
  axis: (locale) => ({ include: [0, 100], bands, label: tickLabel(locale) }),
});

const percentOf = (part: string, whole: string) => `${part} * 100.0 / ${whole}`;

const thermalName = (level: number, { t }: Locale) => t(`thermal.${THERMAL_LEVELS[Math.round(level)] ?? 'shutdown'}`);

export const METRICS = {
  cpu: {
    id: 'cpu',
    channel: 'cpu',
    sql: { value: 'cpu_percent', peak: 'cpu_peak_percent', approximate: 'cpu_approximate' },
    title: ({ t }) => t('cpu.usage'),
    ...percentage(rising(BANDS.load)),
  },
  ram: {
    id: 'ram',
    channel: 'ram',
    sql: {
      value: percentOf('ram_used_bytes', 'ram_total_bytes'),
      peak: percentOf('ram_peak_bytes', 'ram_total_bytes'),
    },
    title: ({ t }) => t('memory.ramUsed'),
    ...percentage(rising(BANDS.load)),
  },
  battery: {
    id: 'battery',
    channel: 'battery',
    sql: { value: 'battery_percent' },
    title: ({ t }) => t('metric.batteryLevel'),
    ...percentage([]),
  },
  temperature: {
    id: 'temperature',
    channel: 'temperature',
    sql: { value: 'battery_temp_c', peak: 'battery_peak_temp_c' },
    title: ({ t }) => t('metric.batteryTemperature'),
    format: (celsius, locale) => locale.temperature(celsius),
    axis: (locale) => ({
      toShown: (celsius) => fromCelsius(celsius, locale.tempUnit),
      minSpan: 6,
      bands: rising(BANDS.temperature),
      label: (shown) => `${tickLabel(locale)(shown)}°`,
    }),
  },
  voltage: {
    id: 'voltage',
    channel: 'battery',
    sql: { value: 'voltage_v' },
    title: ({ t }) => t('metric.voltage'),
    format: (volts, locale) => locale.quantity('volts', volts, 2),
    axis: (locale) => ({ minSpan: 0.2, label: (volts) => locale.number(volts, 2) }),
  },
  current: {
    id: 'current',
    channel: 'battery',
    sql: { value: 'current_ma' },
    title: ({ t }) => t('metric.current'),
    format: (milliamps, locale) => locale.quantity('milliamps', milliamps),
    axis: (locale) => ({ include: [0], minSpan: 100, label: tickLabel(locale) }),
  },
  storage: {
    id: 'storage',
    channel: 'storage',
    sql: { value: percentOf('storage_free_bytes', 'storage_total_bytes') },
    title: ({ t }) => t('memory.storageFree'),
    format: (percent, locale) => locale.percent(percent, 1),
    axis: (locale) => ({
      minSpan: 4,
      limit: 100,
      bands: [{ status: 'high', from: -Infinity, to: BANDS.storage.low }],
      label: tickLabel(locale),
    }),
  },
  thermal: {
    id: 'thermal',
    channel: 'temperature',
    sql: { value: 'thermal_level' },
    levels: true,
    title: ({ t }) => t('metric.thermalStatus'),
    format: thermalName,
    axis: (locale) => ({
      include: [0, THERMAL_LEVELS.indexOf('severe')],
      stepped: true,
      label: (level) => thermalName(level, locale),
    }),
  },
} satisfies Record<string, Metric>;

export type MetricId = keyof typeof METRICS;

export function chartOf(metric: Omit<Metric, 'sql'>, series: Series[], locale: Locale): ChartSpec {
  return {
    title: metric.title(locale),
    channel: metric.channel,
    axis: metric.axis(locale),
    format: (value) => metric.format(value, locale),
    series,
  };
}

/** The mean clock of each cluster of cores. */
export function clockMetrics({ cores, clusters }: Pick<Device, 'cores' | 'clusters'>): Metric[] {
  return clusters.map((cluster, index) => ({
    id: `clock${index + 1}`,
    channel: 'cpu',
    sql: { value: clusterMHzSql(cluster.cores.map((core) => cores.indexOf(core))), costly: true },
    title: ({ t }) => (clusters.length === 1 ? t('history.clock') : t('history.clusterClock', { number: index + 1 })),
    format: (mhz, locale) => locale.quantity('megahertz', mhz),
    axis: (locale) => ({ include: [0, cluster.maxMHz ?? 0], label: tickLabel(locale) }),
  }));
}
