export { isAndroid } from './files/disk';
export { Tablet, launchTablet } from './tablet';
export { runApp, serverPerTest, until } from './room';
