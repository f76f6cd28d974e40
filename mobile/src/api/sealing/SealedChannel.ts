import {
  CLOSE_CODES,
  type ClientMessage,
  type ServerMessage,
  type ServerMessageOf,
} from '@paperless/shared';
import {
  channelKeyContext,
  conversionOf,
  convertEvent,
  isConfidential,
  opener,
  openServerFrame,
  sealer,
  sealFrame,
} from '@paperless/shared/sealing';
import type { ChannelListener, MeetingChannel, OpenChannel } from '../MeetingChannel';
import type { SeatAddress } from '../meetings';
import type { Keyring } from './Keyring';

type Step = () => Promise<void> | void;

/** A connection as the rest of the app sees it: sealed on the way out, and opened on the way in. */
export class SealedChannel implements MeetingChannel {
  private readonly inner: MeetingChannel;
  /** What has arrived while a key is being unwrapped, in order. Otherwise empty. */
  private readonly steps: Step[] = [];
  /** Commands with content, from before the meeting's key was here. */
  private readonly held: ClientMessage[] = [];
  private channelKey: Uint8Array | null = null;
  private deviceId = '';
  private isSealed = false;
  private closed = false;

  constructor(
    open: OpenChannel,
    private readonly keyring: Keyring,
    private readonly damagedText: () => string,
    private readonly seat: SeatAddress,
    private readonly listener: ChannelListener,
  ) {
    this.inner = open(seat, {
      onOpen: () => listener.onOpen(),
      onMessage: (message) => this.inTurn(() => this.receive(message)),
      onClose: (code) => this.inTurn(() => listener.onClose(code)),
    });
  }

  send(message: ClientMessage): void {
    if (this.closed) return;
    if (message.type === 'hello') this.deviceId = message.deviceId;
    const convert = this.isSealed && conversionOf(message);
    if (convert) {
      const keys = this.keyring.contentKeys(this.seat);
      if (keys.meetingKey) this.inner.send(convert(sealer(keys)));
      else this.held.push(message);
    } else if (this.channelKey && isConfidential(message)) {
      this.inner.send(sealFrame(this.channelKey, 'server', message));
    } else this.inner.send(message);
  }

  close(): void {
    this.closed = true;
    this.inner.close();
  }

  /** Not a promise chain, so that a page turn is passed on in the task in which it arrives. */
  private inTurn(step: Step): void {
    if (this.steps.push(step) === 1) void this.takeSteps();
  }

  private async takeSteps(): Promise<void> {
    for (let step = this.steps[0]; step && !this.closed; step = this.steps[0]) {
      try {
        const pending = step();
        if (pending) await pending.catch(() => this.hangUp());
      } finally {
        this.steps.shift();
      }
    }
  }

  /** A new connection brings everything again. */
  private hangUp(): void {
    if (this.closed) return;
    this.close();
    this.listener.onClose(CLOSE_CODES.dropped);
  }

  private receive(message: ServerMessage): Promise<void> | void {
    switch (message.type) {
      case 'channelKey':
        return this.takeChannelKey(message.wrappedKey);
      case 'sealed': {
        const opened = this.channelKey && openServerFrame(this.channelKey, message.box);
        return opened ? this.receive(opened) : this.hangUp();
      }
      case 'snapshot':
      case 'key':
        this.isSealed = message.meeting.keyCheck !== null;
        return this.isSealed ? this.takeContent(message) : this.listener.onMessage(message);
      case 'keyRequest':
        return this.shareKey(message.publicKey);
      case 'viewstate':
        return this.listener.onMessage(message);
      default:
        return this.passOn(message);
    }
  }

  private passOn(message: ServerMessage): void {
    const codec = this.isSealed && opener(this.keyring.contentKeys(this.seat), this.damagedText);
    this.listener.onMessage(codec ? convertEvent(codec, message) : message);
  }

  private async takeChannelKey(wrappedKey: string): Promise<void> {
    this.channelKey = await this.keyring.unwrap(
      this.seat,
      channelKeyContext(this.seat.meetingId),
      wrappedKey,
    );
  }

  private async takeContent(content: ServerMessageOf<'snapshot' | 'key'>): Promise<void> {
    const { keyring, seat } = this;
    const { wrappedKey, meeting } = content;
    const hasKey =
      keyring.contentKeys(seat).meetingKey !== null ||
      (wrappedKey !== null && (await keyring.accept(seat, wrappedKey, meeting.keyCheck ?? '')));
    if (this.closed) return;
    if (wrappedKey && !hasKey) this.send({ type: 'keyReject', wrappedKey });
    if (meeting.hostDeviceId === this.deviceId)
      await keyring.keepRecordKey(seat).catch(() => undefined);
    if (this.closed) return;
    this.passOn({ ...content, wrappedKey: hasKey ? wrappedKey : null });
    if (content.type === 'snapshot')
      for (const publicKey of content.keyRequests) this.shareKey(publicKey);
    for (const command of this.held.splice(0)) this.send(command);
  }

  /** If this fails, the server asks another holder. */
  private shareKey(publicKey: string): void {
    if (this.closed) return;
    const { meetingKey } = this.keyring.contentKeys(this.seat);
    if (!meetingKey) return;
    this.keyring.wrapFor(this.seat, publicKey, meetingKey).then(
      (wrappedKey) => this.send({ type: 'keyWrap', publicKey, wrappedKey }),
      () => undefined,
    );
  }
}
