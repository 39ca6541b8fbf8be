// npm start: installs and builds what is missing, then becomes the host.
import { pathToFileURL } from 'node:url';
import { buildHost, buildWeb } from './bundles.mjs';
import { installPackages } from './install.mjs';
import { inProject } from './project.mjs';

installPackages();
await buildHost();
if (!process.argv.some((argument) => argument === '--help' || argument === '-h')) await buildWeb();
// npm runs scripts in the project's root, but a path in an argument starts from where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(inProject('dist', 'host.mjs')).href);
