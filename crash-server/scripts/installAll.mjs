import { install } from './install.mjs';

await install({ withTestTools: true });
