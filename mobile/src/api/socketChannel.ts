import { serverMessageSchema, type ServerMessage } from '@paperless/shared';
import { withKnownCode } from './failure';
import type { OpenChannel } from './MeetingChannel';
import { meetingUrl } from './meetings';

/** A frame that is not of this protocol version is passed over. */
function parseFrame(data: unknown): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(withKnownCode(JSON.parse(String(data))));
  } catch {
    return undefined;
  }
}

export const openSocketChannel: OpenChannel = (meeting, listener) => {
  const socket = new WebSocket(`${meetingUrl(meeting).replace(/^http/, 'ws')}/socket`);
  socket.onopen = (): void => listener.onOpen();
  socket.onclose = ({ code }): void => listener.onClose(code);
  // Every error is followed by a close.
  socket.onerror = (): void => undefined;
  socket.onmessage = ({ data }): void => {
    const message = parseFrame(data);
    if (message) listener.onMessage(message);
  };
  return {
    send: (message) => socket.send(JSON.stringify(message)),
    close(): void {
      socket.onmessage = socket.onclose = null;
      // Android ignores close() while connecting.
      socket.onopen = (): void => socket.close();
      socket.close();
    },
  };
};
