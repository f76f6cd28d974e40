import { createHash } from 'node:crypto';
import type { Material, MeetingLimits, Refusal } from '@paperless/shared';
import {
  downloadTarget,
  seatOfKey,
  uploadTarget,
  type LiveMeeting,
  type VersionRef,
} from '@paperless/shared/rules';
import { sum } from 'es-toolkit';
import { Refused } from '../errors';
import { chunkLengthsOf, cut, type Body } from './chunking';
import type { FileAddress } from './ports';
import type { Rooms } from './rooms';

/** Who asks for which file. */
export interface FileRequest extends VersionRef {
  meetingId: string;
  keyHash: string;
}

interface File extends FileAddress {
  material: Material;
  chunkLengths: number[];
  limits: MeetingLimits;
  uploaded: boolean;
}

function fileOf(meeting: LiveMeeting, target: Material | Refusal): File {
  if ('code' in target) throw new Refused(target);
  const { id: materialId, version } = target;
  const incoming = meeting.incoming.find(({ material }) => material === target);
  const isListed = meeting.state === 'open' || meeting.uploadedMaterialIds.includes(materialId);
  return {
    meetingId: meeting.id,
    materialId,
    version,
    material: target,
    chunkLengths: chunkLengthsOf(target),
    limits: meeting.limits,
    uploaded: incoming ? incoming.uploaded : isListed,
  };
}

/** Moves files in chunks, so that none is ever whole in memory. Each method throws `Refused`. */
export class Files {
  constructor(private readonly rooms: Rooms) {}

  async putChunk(request: FileRequest, index: number, body: Body): Promise<void> {
    const { chunkLengths, limits } = await this.toUpload(request);
    const length = chunkLengths[index];
    if (length === undefined) throw new Refused('uploadMismatch');
    for await (const chunk of cut(body, [length], limits)) await this.keep(request, index, chunk);
    await this.storedChunks(request);
  }

  async putWhole(asked: FileRequest, body: Body): Promise<void> {
    const { version, chunkLengths, limits } = await this.toUpload(asked);
    const request = { ...asked, version };
    const hash = createHash('sha256');
    let index = 0;
    try {
      for await (const chunk of cut(body, chunkLengths, limits)) {
        hash.update(chunk);
        await this.keep(request, index++, chunk);
      }
    } catch (error) {
      // What came before a cut stays, for the chunk routes to resume from.
      if (index > 0 && error instanceof Refused && !error.cause) await this.discard(request);
      throw error;
    }
    await this.complete(request, hash.digest('hex'));
  }

  /** Also completes a file that has them all, since a crash can come between the two. */
  async storedChunks(request: FileRequest): Promise<number[]> {
    const { chunks } = this.rooms.node;
    const file = await this.toUpload(request);
    const indexes = await chunks.readIndexes(file);
    if (file.uploaded || indexes.length < file.chunkLengths.length) return indexes;
    const hash = createHash('sha256');
    for (const index of file.material.sha256 ? indexes : []) {
      hash.update((await chunks.read(file, index)) ?? '');
    }
    await this.complete(request, hash.digest('hex'));
    return indexes;
  }

  async getChunk(request: FileRequest, index: number): Promise<Buffer> {
    const content = await this.rooms.node.chunks.read(await this.toDownload(request), index);
    if (content) return content;
    // The meeting may just have ended, which is the better answer.
    await this.toDownload(request);
    throw new Refused('unknownMaterial');
  }

  /** Each chunk is checked like a request of its own, so a seat that is lost stops the file. */
  async getWhole(request: FileRequest): Promise<{ bytes: number; chunks: AsyncIterable<Buffer> }> {
    const { version, chunkLengths } = await this.toDownload(request);
    const get = (index: number): Promise<Buffer> => this.getChunk({ ...request, version }, index);
    async function* chunks(): AsyncGenerator<Buffer> {
      for (const index of chunkLengths.keys()) yield await get(index);
    }
    return { bytes: sum(chunkLengths), chunks: chunks() };
  }

  /** Checks again, since a body can take long. A complete file never changes. */
  private async keep(request: FileRequest, index: number, chunk: Buffer): Promise<void> {
    const file = await this.toUpload(request);
    if (!file.uploaded) await this.rooms.node.chunks.write(file, index, chunk);
  }

  private async discard(request: FileRequest): Promise<void> {
    const file = await this.toUpload(request);
    if (!file.uploaded) await this.rooms.node.chunks.discard(file);
  }

  private async complete(request: FileRequest, found: string): Promise<void> {
    const { meetingId, materialId, version, material } = await this.toUpload(request);
    const { bytes, sha256 } = material;
    if (sha256 !== null && sha256 !== found) {
      await this.discard(request);
      throw new Refused('uploadMismatch');
    }
    const command = { type: 'upload', materialId, version, bytes, sha256 } as const;
    try {
      await this.rooms.get(meetingId).submit({ actor: request.keyHash, command });
    } catch (error) {
      // Two last chunks that arrive together each complete the file.
      if (!(await this.toUpload(request)).uploaded) throw error;
    }
  }

  /** Whoever may have sent a listed version can repeat its chunks, as after a lost answer. */
  private async toUpload(request: FileRequest): Promise<File> {
    const { keyHash, version } = request;
    const meeting = await this.live(request);
    const target = uploadTarget(meeting, keyHash, request);
    const senders = [meeting.hostDeviceId, meeting.presenterDeviceId];
    const mayRepeat = version && senders.includes(seatOfKey(meeting, keyHash)?.deviceId ?? '');
    const listed = mayRepeat && 'code' in target && downloadTarget(meeting, keyHash, request);
    return fileOf(meeting, listed && !('code' in listed) ? listed : target);
  }

  private async toDownload(request: FileRequest): Promise<File> {
    const meeting = await this.live(request);
    return fileOf(meeting, downloadTarget(meeting, request.keyHash, request));
  }

  private async live({ meetingId }: FileRequest): Promise<LiveMeeting> {
    const meeting = await this.rooms.get(meetingId).read();
    if (meeting.state === 'ended') throw new Refused('meetingEnded');
    return meeting;
  }
}
