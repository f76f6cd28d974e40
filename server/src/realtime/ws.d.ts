import 'ws';

// `ws` exports its framer, but @types/ws leaves it out.
declare module 'ws' {
  const Sender: { frame: (data: Buffer, options: object) => Buffer[] };
}
