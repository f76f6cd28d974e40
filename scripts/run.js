import { runTypeScript } from './bootstrap.js';

const [script, ...args] = process.argv.slice(2);
runTypeScript(script, args);
