/** Packages that hold state or reach the system. Like the app, they load afresh at each launch. */
const PER_LAUNCH_PACKAGES = [
  '@bugsnag/',
  '@react-navigation/',
  '@tanstack/',
  'abort-controller/',
  'axios/',
  'es-toolkit/dist/function/',
  'es-toolkit/dist/promise/',
  'expo-file-system/',
  'expo/src/winter/AbortSignal',
  'react-i18next/',
  'react-native-toast-notifications/',
  'redux-persist/',
];

/** The globals that each launch has its own of, or lacks as Hermes does. */
const LAUNCH_GLOBALS = [
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'AbortController', 'AbortSignal', 'ErrorUtils'],
  ...['URL', 'URLSearchParams', 'TextDecoder', 'crypto', 'Buffer'],
];

function loadsPerLaunch(file) {
  const path = file.replaceAll('\\', '/');
  if (!/\.([cm]?js|tsx?)$/.test(path)) return false;
  if (!path.includes('/node_modules/')) return /\/mobile\/(App\.tsx$|src\/)/.test(path);
  return PER_LAUNCH_PACKAGES.some((name) => path.includes(`/node_modules/${name}`));
}

module.exports = { PER_LAUNCH_PACKAGES, LAUNCH_GLOBALS, loadsPerLaunch };
