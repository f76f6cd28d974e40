export type Bytes = Uint8Array<ArrayBuffer>;

/** AES-256-GCM. Sealed bytes are a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface CipherWork {
  seal(key: Uint8Array, plain: Bytes, context: Uint8Array): Promise<Bytes>;
  /** Rejects if a byte, the key or the context differs. */
  open(key: Uint8Array, sealed: Bytes, context: Uint8Array): Promise<Bytes>;
}

export interface Cipher extends CipherWork {
  /** Ends any thread that has seen a key or a paper, until one is next needed. */
  release?(): void;
}
