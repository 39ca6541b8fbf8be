import assert from 'node:assert/strict';
import { needed } from '../../modules/hardware/permissions.json';

export const NEEDED = Object.keys(needed);

export function checkNoneNeedless(permissions: string[]) {
  const needless = permissions.filter((name) => !NEEDED.includes(name));
  assert(needless.length === 0, `Block or explain in modules/hardware/permissions.json: ${needless.join(', ')}`);
}

export function checkNoneMissing(permissions: string[], expected: string[]) {
  const missing = expected.filter((name) => !permissions.includes(name));
  assert(missing.length === 0, `Needed permissions are missing: ${missing.join(', ')}`);
}

/** Takes what `aapt2 dump permissions` prints for a built APK. */
export function checkApkPermissions(dump: string) {
  const permissions = [...dump.matchAll(/^uses-permission[\w-]*: name='(.*?)'/gm)].map(([, name]) => name!);
  checkNoneNeedless(permissions);
  checkNoneMissing(permissions, NEEDED);
}
