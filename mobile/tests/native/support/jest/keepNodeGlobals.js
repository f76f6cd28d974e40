// The presets replace these with React Native's. setup.ts gives them back to the test itself.
const names = ['fetch', 'performance', 'structuredClone', 'URL', 'URLSearchParams', 'TextDecoder'];
globalThis.nodeGlobals = Object.fromEntries(names.map((name) => [name, globalThis[name]]));
