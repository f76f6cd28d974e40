import type { PageSize } from '@paperless/shared';
import { createFile, MP4BoxBuffer, type Movie, type Track } from 'mp4box';

type Mp4Findings =
  | { verdict: 'ready' | 'uncommonVideo'; durationMs: number; pageSizes?: PageSize[] }
  | { verdict: 'cutShort' | 'wrongContent' | 'damaged' };

const BOX_HEADER = 8;
/** H.264 in its Baseline, Main or High profile, with AAC or MP3: what every tablet plays. */
const COMMON_CODEC = /^(avc[13]\.(42|4d|64)|mp4a)/i;

/** The types of the top-level boxes, or null unless their lengths add up to the file's. */
function topLevelBoxes(content: Uint8Array): Set<string> | null {
  const view = new DataView(content.buffer, content.byteOffset, content.length);
  const types = new Set<string>();
  let offset = 0;
  while (offset + BOX_HEADER <= content.length) {
    types.add(String.fromCharCode(...content.subarray(offset + 4, offset + BOX_HEADER)));
    // A length of 0 means "to the end", and 1 that a 64-bit length follows.
    let length = view.getUint32(offset) || content.length - offset;
    if (length === 1 && offset + 2 * BOX_HEADER <= content.length) {
      length = view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12);
    }
    if (length < BOX_HEADER) return null;
    offset += length;
  }
  return offset === content.length ? types : null;
}

function readMovie(content: Uint8Array): Movie | null {
  try {
    const file = createFile();
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(content.slice().buffer, 0), true);
    return file.getInfo();
  } catch {
    return null;
  }
}

/** A phone stores upright video on its side, with a quarter turn in the track's matrix. */
function shownSizes(track: Track | undefined): PageSize[] | undefined {
  if (!track?.track_width || !track.track_height) return undefined;
  const { track_width: width, track_height: height, matrix } = track;
  return [matrix[0] === 0 ? [height, width] : [width, height]];
}

export function inspectMp4(content: Uint8Array): Mp4Findings {
  const boxes = topLevelBoxes(content);
  if (!boxes?.has('mdat')) return { verdict: 'cutShort' };
  // A HEIC photo is made of the same boxes.
  if (!boxes.has('moov')) return { verdict: boxes.has('meta') ? 'wrongContent' : 'cutShort' };

  const movie = readMovie(content);
  const tracks = movie?.hasMoov ? [...movie.videoTracks, ...movie.audioTracks] : [];
  // From the samples, since a fragmented file's header states no duration.
  const seconds = Math.max(...tracks.map((track) => track.samples_duration / track.timescale));
  if (!Number.isFinite(seconds) || seconds <= 0) return { verdict: 'damaged' };
  return {
    verdict: tracks.every(({ codec }) => COMMON_CODEC.test(codec)) ? 'ready' : 'uncommonVideo',
    durationMs: Math.round(1000 * seconds),
    pageSizes: shownSizes(movie?.videoTracks[0]),
  };
}
