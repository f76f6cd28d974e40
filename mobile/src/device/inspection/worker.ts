import { expose, releaseProxy, type Remote } from 'comlink';
import type { ByteSource } from '../files/byteSource';
import { inspect } from './inspect';
import type { Inspection } from './inspection';

export type InspectRemotely = (bytes: number, read: ByteSource['read']) => Promise<Inspection>;

expose((bytes: number, read: Remote<ByteSource['read']>) =>
  inspect({ bytes, read: (offset, length) => read(offset, length) }).finally(() =>
    read[releaseProxy](),
  ),
);
postMessage('running');
