import type { Inspector } from '../../device/inspection/inspection';

/** A tablet has no second thread for it, so the check shares this one in short slices. */
export const inspect: Inspector = async (source) => {
  return (await import('../../device/inspection/inspect')).inspect(source);
};
