import * as z from 'zod';
import type { Bytes } from '../device/cipher';
import { Failure } from './failure';
import { bearer, request, requestNoContent } from './http';
import { meetingUrl, type SeatAddress } from './meetings';

export interface VersionAddress {
  id: string;
  version: number;
}

export interface Transfer {
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

function chunksUrl(seat: SeatAddress, { id, version }: VersionAddress): string {
  return `${meetingUrl(seat)}/materials/${id}/versions/${version}/chunks`;
}

/** The routes that move papers. None has a time limit: the caller watches their progress. */
export const chunksApi = {
  stored(seat: SeatAddress, paper: VersionAddress, signal: AbortSignal): Promise<number[]> {
    const headers = bearer(seat.seatKey);
    return request(z.int().array(), { url: chunksUrl(seat, paper), headers, signal, timeout: 0 });
  },

  upload(
    seat: SeatAddress,
    paper: VersionAddress,
    { index, content }: { index: number; content: Bytes },
    { signal, onProgress }: Transfer,
  ): Promise<void> {
    return requestNoContent({
      method: 'PUT',
      url: `${chunksUrl(seat, paper)}/${index}`,
      headers: { ...bearer(seat.seatKey), 'Content-Type': 'application/octet-stream' },
      // A copy, because axios sends the whole buffer behind a view.
      data: new Uint8Array(content).buffer,
      timeout: 0,
      signal,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
  },

  /** With `fetch`, since on a tablet axios would decode every chunk from base64 in JavaScript. */
  async download(
    seat: SeatAddress,
    paper: VersionAddress,
    { index, bytes }: { index: number; bytes: number },
    { signal, onProgress }: Transfer,
  ): Promise<Bytes> {
    const url = `${chunksUrl(seat, paper)}/${index}`;
    const response = await fetch(url, { headers: bearer(seat.seatKey), signal });
    const reader = response.ok && response.body?.getReader();
    if (!reader) throw new Failure('strangeAnswer');
    const content = new Uint8Array(bytes);
    let received = 0;
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
      // Throws once the answer outgrows the chunk.
      content.set(piece.value, received);
      onProgress((received += piece.value.length));
    }
    if (received < bytes) throw new Failure('strangeAnswer');
    return content;
  },
};

export type ChunksApi = typeof chunksApi;
