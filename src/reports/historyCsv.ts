import { fileStamp } from '@/files/fileName';
import type { TextFile } from '@/files/types';
import type { Sample } from '@/history/sample';
import { fromCelsius, type TempUnit } from '@/i18n/temperature';
import { SECOND, type Span } from '@/time';
import { csvFile, isoTime, type CsvColumns } from './csv';

const known = (value: string) => (value === 'unknown' ? null : value);

/** The headers are the same in every language, so that a script reads any export. */
export function historyCsv(samples: Sample[], span: Span, tempUnit: TempUnit): TextFile {
  const degrees = (celsius: number | null) => (celsius === null ? null : fromCelsius(celsius, tempUnit));
  const columns: CsvColumns<Sample> = {
    time: (sample) => isoTime(sample.takenAt),
    measured_s: (sample) => sample.coversMs / SECOND,
    origin: (sample) => sample.origin,
    cpu_percent: (sample) => sample.cpuPercent,
    cpu_peak_percent: (sample) => sample.cpuPeakPercent,
    cpu_approximate: (sample) => (sample.cpuPercent === null ? null : sample.cpuApproximate),
    ram_used_bytes: (sample) => sample.ramUsedBytes,
    ram_peak_bytes: (sample) => sample.ramPeakBytes,
    ram_total_bytes: (sample) => sample.ramTotalBytes,
    low_memory: (sample) => sample.lowMemory,
    storage_free_bytes: (sample) => sample.storageFreeBytes,
    storage_total_bytes: (sample) => sample.storageTotalBytes,
    battery_percent: (sample) => sample.batteryPercent,
    [`battery_temp_${tempUnit}`]: (sample) => degrees(sample.batteryTempC),
    [`battery_peak_temp_${tempUnit}`]: (sample) => degrees(sample.batteryPeakTempC),
    charging: (sample) => sample.charging,
    plug: (sample) => sample.plug,
    battery_health: (sample) => known(sample.batteryHealth),
    voltage_V: (sample) => sample.voltageV,
    current_mA: (sample) => sample.currentMa,
    thermal_status: (sample) => known(sample.thermalStatus),
    screen_on: (sample) => sample.screenOn,
  };
  const coreCount = samples.reduce((most, { coreMHz }) => Math.max(most, coreMHz.length), 0);
  for (let core = 0; core < coreCount; core++) columns[`core${core}_MHz`] = (sample) => sample.coreMHz[core] ?? null;
  return csvFile(`history-${fileStamp(span.from)}-to-${fileStamp(span.to)}`, columns, samples);
}
