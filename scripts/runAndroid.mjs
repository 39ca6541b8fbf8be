// npm run android: generates android/, then builds the app and starts it on a phone.
import { readFileSync, writeFileSync } from 'node:fs';
import { installPackages } from './install.mjs';
import { fail, inProject, run, tool } from './project.mjs';

installPackages();

// Prebuild would list Expo and React Native under "dependencies", and the packed command would then install them.
const packageFile = inProject('package.json');
const untouched = readFileSync(packageFile);
const generated = run([...tool('expo'), 'prebuild', '--platform', 'android', '--no-install', '--no-clean']);
writeFileSync(packageFile, untouched);
if (!generated) fail('The Android project could not be generated: see the messages above.');

if (!run([...tool('expo'), 'run:android', ...process.argv.slice(2)], { stdio: 'inherit' })) process.exitCode = 1;
