import { expose, transfer } from 'comlink';
import type { Bytes, CipherWork } from '../cipher';
import { nobleCipher } from './nobleCipher';

const handBack = (bytes: Bytes): Bytes => transfer(bytes, [bytes.buffer]);

expose({
  seal: (...given) => nobleCipher.seal(...given).then(handBack),
  open: (...given) => nobleCipher.open(...given).then(handBack),
} satisfies CipherWork);
postMessage('running');
