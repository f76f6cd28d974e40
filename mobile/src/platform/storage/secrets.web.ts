// A browser has nothing safer than its origin's storage.
export { keyValue as secrets } from '../../device/keyValue';
