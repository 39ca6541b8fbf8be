import { fileStamp } from '@/files/fileName';
import type { TextFile } from '@/files/types';
import { fromCelsius, type TempUnit } from '@/i18n/temperature';
import { THERMAL_LEVELS } from '@/readings/types';
import type { RecordedReading, Recording } from '@/recordings/types';
import { SECOND } from '@/time';
import { csvFile, isoTime, type CsvColumns } from './csv';

/** One row a reading. The headers are the same in every language. */
export function recordingCsv(recording: Recording, readings: RecordedReading[], tempUnit: TempUnit): TextFile {
  const degrees = (celsius: number | null) => (celsius === null ? null : fromCelsius(celsius, tempUnit));
  const columns: CsvColumns<RecordedReading> = {
    time: (reading) => isoTime(reading.takenAt),
    elapsed_s: (reading) => reading.atMs / SECOND,
    cpu_percent: (reading) => reading.cpuPercent,
    cpu_approximate: (reading) => (reading.cpuPercent === null ? null : reading.cpuApproximate),
    ram_percent: (reading) => reading.ramPercent,
    battery_percent: (reading) => reading.batteryPercent,
    [`battery_temp_${tempUnit}`]: (reading) => degrees(reading.batteryTempC),
    [`chip_temp_${tempUnit}`]: (reading) => degrees(reading.chipTempC),
    thermal_status: (reading) => THERMAL_LEVELS[reading.thermalLevel ?? -1] ?? null,
    thermal_headroom: (reading) => reading.thermalHeadroom,
    battery_power_W: (reading) => reading.powerW,
    plugged: (reading) => reading.plugged,
    charging: (reading) => reading.charging,
    screen_on: (reading) => reading.screenOn,
  };
  recording.device.cores.forEach((core, place) => {
    columns[`core${core}_MHz`] = (reading) => reading.coreMHz[place] ?? null;
  });
  return csvFile(`${fileStamp(recording.startedAt)}-${recording.name}`, columns, readings);
}
