import type { ServerMessage, WirePage } from '@paperless/shared';
import type { OpenChannel } from './MeetingChannel';

/**
 * A snapshot holds only the start of a large whiteboard. This asks for the rest one batch at a
 * time, so that the room opens at once and no page turn waits behind more than one batch.
 */
export function withWholeWhiteboard(open: OpenChannel): OpenChannel {
  return (seat, listener) => {
    let unfinished: WirePage[] = [];

    function askForMore(message: ServerMessage): void {
      const others = (pageId: string): WirePage[] => unfinished.filter(({ id }) => id !== pageId);
      if (message.type === 'snapshot' || message.type === 'key') {
        // Without the key no stroke opens, and its arrival starts the whiteboard afresh.
        const awaitsKey = message.meeting.keyCheck !== null && message.wrappedKey === null;
        unfinished = awaitsKey ? [] : message.whiteboard;
      } else if (message.type === 'strokes')
        unfinished = [message.page, ...others(message.page.id)];
      else if (message.type === 'whiteboardPageRemove') unfinished = others(message.pageId);
      else return;
      const page = unfinished.find(({ moreAfter }) => moreAfter !== undefined);
      if (page) channel.send({ type: 'strokes', pageId: page.id, after: page.moreAfter ?? 0 });
    }

    const channel = open(seat, {
      ...listener,
      onMessage(message): void {
        askForMore(message);
        listener.onMessage(message);
      },
    });
    return channel;
  };
}
