import type { Material } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RoomState } from './roomState';
import { vacated } from './seatSlice';

export type TransferFailure = 'network' | 'space';

export interface DownloadProgress {
  receivedBytes: number;
  /** It has stopped, and is being tried again. */
  stalled: boolean;
  failure: TransferFailure | null;
}

export interface UploadProgress {
  name: string;
  fraction: number;
  stalled: boolean;
}

export interface TransfersState {
  /** The papers that are whole and checked, by `paperName`, so that no old version is ever found. */
  uris: Record<string, string>;
  /** The others, by `paperName`. */
  downloads: Record<string, DownloadProgress>;
  /** By material id. */
  uploads: Record<string, UploadProgress>;
  /** `offered`: the presenter's paper is in, and the rest takes a while. Entering is for good. */
  entry: 'waiting' | 'offered' | 'entered';
  /** The meeting's key has been missing for longer than it takes a device to pass it on. */
  awaitsKey: boolean;
}

const initialState: TransfersState = {
  uris: {},
  downloads: {},
  uploads: {},
  entry: 'waiting',
  awaitsKey: false,
};

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState,
  reducers: {
    downloadsChanged: (transfers, { payload }: PayloadAction<Omit<TransfersState, 'uploads'>>) => ({
      ...transfers,
      ...payload,
    }),
    uploadChanged: (transfers, { payload }: PayloadAction<[id: string, UploadProgress | null]>) => {
      const [id, progress] = payload;
      if (progress) transfers.uploads[id] = progress;
      else delete transfers.uploads[id];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(vacated, () => initialState);
  },
});

export const { downloadsChanged, uploadChanged } = transfersSlice.actions;

/**
 * Names one version's file. By id, since no path is ever built from a user's name, and with the
 * extension that players need. A first version is named as release 0.2.0 did.
 */
export function paperName({
  id,
  version,
  kind,
}: Pick<Material, 'id' | 'version' | 'kind'>): string {
  return version === 1 ? `${id}.${kind}` : `${id}.${version}.${kind}`;
}

interface State {
  transfers: TransfersState;
  room: RoomState;
}

export const selectMayEnter = ({ transfers }: State): boolean => transfers.entry === 'entered';

export interface PaperState extends DownloadProgress {
  status: 'ready' | 'arriving' | 'failed' | 'withheld' | 'withdrawn';
  fraction: number;
}

const NOT_BEGUN: DownloadProgress = { receivedBytes: 0, stalled: false, failure: null };

/** How this device stands with a paper's current version. Compare results with `shallowEqual`. */
export function selectPaper({ transfers, room }: State, materialId: string): PaperState {
  const material = room.meeting?.materials.find(({ id }) => id === materialId);
  if (!material) {
    const isWithheld = room.meeting?.withheldMaterialIds.includes(materialId);
    return { ...NOT_BEGUN, status: isWithheld ? 'withheld' : 'withdrawn', fraction: 0 };
  }
  const name = paperName(material);
  if (transfers.uris[name]) {
    return { ...NOT_BEGUN, receivedBytes: material.bytes, status: 'ready', fraction: 1 };
  }
  const progress = transfers.downloads[name] ?? NOT_BEGUN;
  const fraction = progress.receivedBytes / material.bytes;
  return { ...progress, status: progress.failure ? 'failed' : 'arriving', fraction };
}
