// aapt2 dump permissions APK | node scripts/run.mjs scripts/android/checkApk.ts
import { text } from 'node:stream/consumers';
import { checkApkPermissions } from './permissions';

void text(process.stdin).then((dump) => {
  checkApkPermissions(dump);
  console.log('The APK asks for the permissions it needs, and no others.');
});
