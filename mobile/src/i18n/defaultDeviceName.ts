import { i18n } from './index';

export function defaultDeviceName(deviceId: string): string {
  return i18n.t('common.defaultDeviceName', { code: deviceId.slice(0, 4).toUpperCase() });
}
