import { failureCode } from '../../../api/failure';
import { notify } from '../../../components/notify';
import { useLibrary } from '../../../hooks/useLibrary';
import { useAttendance } from '../../../hooks/useMeetings';
import { useAppStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { describeFailure } from '../../../i18n/failures';
import type { LibraryFile } from '../../../library/libraryFile';
import type { HandOutOptions } from '../../../meeting/papers/Uploads';
import type { AppState } from '../../../store';
import { filePassedOver, fileSent, fileUnsettled } from '../../../store/handedOutSlice';
import { selectLimits } from '../../../store/librarySlice';
import { describeFileError } from '../../library/fileText';
import { selectHosts } from '../roomSelectors';

/** Those on their way count too. */
export function selectPaperCount({ room }: AppState): number {
  const { materials = [], incoming = [], withheldMaterialIds = [] } = room.meeting ?? {};
  const papers = [...materials, ...incoming.map(({ material }) => material)];
  return new Set([...papers.map(({ id }) => id), ...withheldMaterialIds]).size;
}

/**
 * Sends a Library file into the meeting, which goes on when the sheet is closed. Resolves once the
 * upload has begun, or to false if the user has been told why it cannot.
 */
export function useHandOut(): (file: LibraryFile, options?: HandOutOptions) => Promise<boolean> {
  const library = useLibrary();
  const { uploads } = useAttendance();
  const store = useAppStore();

  return async (file, options = {}) => {
    const state = store.getState();
    const { files: max } = selectLimits(state);
    const hosts = selectHosts(state);
    const name = file.name.normalize();
    const isListed = state.room.meeting?.materials.some(({ id }) => id === options.replaces);
    if (!isListed && selectPaperCount(state) >= max) {
      notify(i18n.t('host.problems.materialsMany', { max }), 'danger');
      return false;
    }

    const fail = (error: unknown): false => {
      if (hosts) store.dispatch(fileUnsettled([file.id, state.handedOut.files[file.id]]));
      if (failureCode(error) === 'cancelled') return false;
      const reason = describeFileError(error) ?? describeFailure(error);
      notify(i18n.t('papers.notSent', { name, reason }), 'danger');
      return false;
    };
    try {
      const [outgoing] = await library.outgoing([file]);
      if (!outgoing) return false;
      // So that it is not offered again while it is on its way.
      if (hosts) store.dispatch(filePassedOver(file));
      uploads.send(outgoing, options).then((materialId) => {
        if (hosts) store.dispatch(fileSent({ file, materialId }));
      }, fail);
      return true;
    } catch (error) {
      return fail(error);
    }
  };
}
