export { isAndroid } from './files/disk';
export { Tablet, launchTablet } from './tablet';
