import { checkApkPermissions, NEEDED } from './permissions';

const dumpOf = (names) => ['package: app', ...names.map((name) => `uses-permission: name='${name}'`)].join('\n');

test('an APK passes with exactly the needed permissions', () => {
  expect(() => checkApkPermissions(dumpOf(NEEDED))).not.toThrow();
});

test('a permission that a library brought along is named', () => {
  const extra = "\nuses-permission-sdk-23: name='android.permission.CAMERA' maxSdkVersion='32'";
  expect(() => checkApkPermissions(dumpOf(NEEDED) + extra)).toThrow('android.permission.CAMERA');
});

test('a missing permission, or no output at all, fails', () => {
  const withoutWakeLock = NEEDED.filter((name) => !name.endsWith('WAKE_LOCK'));
  expect(() => checkApkPermissions(dumpOf(withoutWakeLock))).toThrow('missing: android.permission.WAKE_LOCK');
  expect(() => checkApkPermissions('')).toThrow('missing');
});
