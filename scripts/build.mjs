// Builds dist/host.mjs and dist/web, each only if what it is made from has changed.
import { buildHost, buildWeb } from './bundles.mjs';
import { installPackages } from './install.mjs';

installPackages();
await buildHost();
await buildWeb();
