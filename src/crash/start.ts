import { crashReporter } from './reporter';

// Imports run before the importing file's own code, so the entry file imports this one first.
crashReporter.init();
