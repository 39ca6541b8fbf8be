import * as paths from './paths';
import { surveyDevice } from './survey';
import { watch } from './testing/interpret';
import { Kernel } from './testing/kernel';

const count = (list, pattern) => list.filter((path) => pattern.test(path)).length;
const zones = (entries) =>
  Object.fromEntries(
    entries.flatMap(([name, temp], zone) => [
      [paths.zoneTypePath(zone), name],
      [paths.zoneTempPath(zone), temp],
    ]),
  );
const aKernel = (change) => Object.assign(new Kernel(), change);

test('where /proc/stat can be read, no core is woken and no idle counter read', async () => {
  const { request } = await surveyDevice(aKernel({ denied: null }));
  expect(request.wakeThreads).toBe(0);
  expect(request.paths).toEqual([
    paths.PROC_STAT,
    paths.ONLINE_CORES,
    ...[0, 1, 2, 3, 4, 5, 6, 7].map(paths.clockPath),
  ]);
});

test('elsewhere each core is woken, and its idle states are read first', async () => {
  const { request } = await surveyDevice(new Kernel());
  expect(request.wakeThreads).toBe(8);
  expect(count(request.paths.slice(0, 32), /cpuidle/)).toBe(32);
  expect(request.paths).toHaveLength(32 + 1 + 8);
});

test('a denied file is not asked for again', async () => {
  const { request } = await surveyDevice(aKernel({ denied: /./ }));
  expect(request).toEqual({ paths: [], wakeThreads: 0 });
});

test('a file that changes is not kept among the fixed ones', async () => {
  const { files, request } = await surveyDevice(aKernel({ extraFiles: zones([['cpu0', '40000']]) }));
  expect(request.paths.filter((path) => path in files)).toEqual([]);
});

test('a core that is offline during the survey is read once it comes online, with its limits', async () => {
  const kernel = new Kernel();
  kernel.setLoad(0.5);
  kernel.cores[7].online = false;
  const { interpreter, tick } = await watch(kernel);
  expect(interpreter.device.clusters.at(-1)).toMatchObject({ cores: [7], maxMHz: null });
  kernel.cores[7].online = true;
  await tick();
  const { device } = interpreter;
  expect((await tick()).cores[7]).toMatchObject({ online: true, mhz: 2050, percent: expect.closeTo(50, 0) });
  expect(device.clusters.at(-1)).toMatchObject({ cores: [7], minMHz: 800, maxMHz: 2800 });
  expect(interpreter.device).toBe(device);
});

test('without the list of online cores, each core is asked', async () => {
  const kernel = aKernel({ denied: /stat$|cpu\/online/, extraFiles: { [paths.coreOnlinePath(3)]: '0\n' } });
  const { first } = await watch(kernel);
  expect(first.cores.map(({ online }) => online)).toEqual([true, true, true, false, true, true, true, true]);
});

test('it reads each processor zone, and one of a few other kinds', async () => {
  const others = 'abcdefghijkl'.split('').map((letter) => [`pm8550${letter}_tz`, '30000']);
  const kernel = aKernel({
    extraFiles: zones([
      ...others,
      ['cpu-0', '0'],
      ['cpu-1', '45000'],
      ['gpuss-0', '41000'],
      ['gpuss-1', '42000'],
      ['mmw0', '0'],
    ]),
  });
  const { survey, tick } = await watch(kernel);
  kernel.extraFiles[paths.zoneTempPath(12)] = '50000';
  const reading = await tick();
  expect(count(survey.request.paths, /thermal/)).toBe(2 + 8);
  expect(reading.chipTempC).toBe(50);
  expect(reading.zones.map(({ name }) => name).filter((name) => !name.startsWith('pm'))).toEqual([
    'cpu-0',
    'cpu-1',
    'gpuss-0',
  ]);
});

test('a computer with no processor zone is read through hwmon', async () => {
  const chips = ['nvme', 'k10temp'].flatMap((name, chip) => [
    [paths.hwmonNamePath(chip), name],
    [paths.hwmonTempPath(chip), `${70 - chip}000`],
  ]);
  const { first } = await watch(aKernel({ extraFiles: Object.fromEntries(chips) }));
  expect(first.zones).toEqual([{ name: 'k10temp', tempC: 69 }]);
});

test('every file it asks for is on the list of probed paths', async () => {
  const kernel = aKernel({ denied: /stat$|cpu\/online/, extraFiles: zones([['skin', '30000']]) });
  const readOnce = jest.spyOn(kernel, 'readOnce');
  await watch(kernel);
  const asked = readOnce.mock.calls.flat(2);
  expect(asked.length).toBeGreaterThan(200);
  expect(asked.filter((path) => !paths.isProbedPath(path))).toEqual([]);
});

test.each([
  '/proc/self/environ',
  '/proc/stat/',
  '/sys/devices/system/cpu/cpu0/../cpu1/online',
  '/sys/devices/system/cpu/cpu01/online',
  '/sys/devices/system/cpu/cpu256/online',
  '/sys/devices/system/cpu/cpu0/cpuidle/state10/time',
  '/sys/class/thermal/thermal_zone0/temp\n',
  '',
])('%j is not a probed path', (path) => expect(paths.isProbedPath(path)).toBe(false));
