import assert from 'node:assert/strict';
import { parseSnapshot } from '@hardware/records';
import { recordOnJvm } from './recordOnJvm';

const order = {
  id: 'check',
  header: JSON.stringify({ name: 'ゲーム "1"' }),
  request: { paths: ['/proc/stat', '/proc/meminfo'], wakeThreads: 2 },
  intervalMs: 20,
};

export async function checkRecordedLines() {
  const { text, announced } = await recordOnJvm({ ...order, thermalStatuses: [0, 1, 2] });
  assert.equal(text, [order.header, ...announced, '{"stopped":"user"}', ''].join('\n'));
  assert.equal(announced.length, 3);
  announced.forEach((line, index) => {
    const snapshot = parseSnapshot(JSON.parse(line));
    assert.deepEqual(snapshot, JSON.parse(line), 'The checks had to mend a field that Kotlin wrote.');
    assert.deepEqual(Object.keys(snapshot.files ?? {}), order.request.paths);
    assert.equal(snapshot.thermalStatus, index);
  });
}

export async function checkKilledRecording() {
  const thermalStatuses = Array.from({ length: 5000 }, () => 0);
  const { text, announced } = await recordOnJvm({ ...order, thermalStatuses, killAfter: 5 });
  assert(announced.length >= 5 && !text.includes('"stopped"'), 'The process was not killed in mid-recording.');
  assert(text.startsWith([order.header, ...announced].join('\n')), 'A snapshot that was announced is not in the file.');
}
