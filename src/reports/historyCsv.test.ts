import Papa from 'papaparse';
import { aSample, SAMPLE_TIME } from '@/history/testing/aSample';
import { csvFile } from './csv';
import { historyCsv } from './historyCsv';

const SPAN = { from: SAMPLE_TIME, to: SAMPLE_TIME };
const rowsOf = ({ text }) => Papa.parse(text, { header: true }).data;

test('times are ISO, headers carry their units, and what was not measured is an empty cell', () => {
  const sample = aSample({ cpuPercent: null, batteryTempC: 40, thermalStatus: 'unknown', coreMHz: [900, null] });
  expect(rowsOf(historyCsv([sample], SPAN, 'F'))[0]).toMatchObject({
    time: '2026-03-02T12:00:00.000Z',
    cpu_percent: '',
    cpu_approximate: '',
    battery_temp_F: '104',
    current_mA: '-350',
    thermal_status: '',
    core0_MHz: '900',
    core1_MHz: '',
  });
});

test('an approximate figure is marked', () => {
  const [row] = rowsOf(historyCsv([aSample({ cpuPercent: 100 / 3, cpuApproximate: true })], SPAN, 'C'));
  expect(row).toMatchObject({ cpu_percent: '33.333', cpu_approximate: 'true' });
});

test('text that a spreadsheet would run stays text', () => {
  const file = csvFile('names', { name: (name) => name }, ['=1+1', '@x\n=2', 'a, "b"']);
  expect(rowsOf(file).map(({ name }) => name)).toEqual(["'=1+1", "'@x\n=2", 'a, "b"']);
});
