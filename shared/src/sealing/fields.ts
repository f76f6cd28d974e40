// Which fields are sealed under the meeting's key, and to what each one is bound.
import { utf8ToBytes } from '@noble/ciphers/utils.js';
import type { Manifest, MeetingInfo } from '../http';
import {
  inkSchema,
  SEALED_PREFIX,
  type Material,
  type Question,
  type Vote,
  type WirePage,
  type WireStroke,
} from '../model';
import type { ClientMessage, ServerMessage } from '../protocol';
import { openBox, parsedJson, sealBox } from './box';

type Field = 'name' | 'agenda' | 'subject' | 'question' | 'stroke';
type Drawn = Extract<ClientMessage, { type: 'stroke' }>['stroke'];

/** Turns each field into its sealed form, or back. `place` tells it from the others of its kind. */
export interface FieldCodec {
  text(field: Field, place: string, text: string): string;
  stroke(stroke: Drawn): Drawn;
}

export interface ContentKeys {
  meetingId: string;
  /** Null after the end, when only vote subjects can still be read. */
  meetingKey: Uint8Array | null;
  recordKey: Uint8Array | null;
}

function lockOf(keys: ContentKeys, field: Field, place: string): [Uint8Array | null, string] {
  return [
    field === 'subject' ? keys.recordKey : keys.meetingKey,
    `${field} ${keys.meetingId} ${place}`,
  ];
}

export function sealer(keys: ContentKeys): FieldCodec {
  function seal(field: Field, place: string, text: string): string {
    const [key, context] = lockOf(keys, field, place);
    if (!key) throw new Error('Nothing is sent before the key is here.');
    return sealBox(key, context, utf8ToBytes(text));
  }
  return {
    text: (field, place, text) => SEALED_PREFIX + seal(field, place, text),
    stroke(stroke): Drawn {
      if ('sealed' in stroke) return stroke;
      const { color, width, points, ...head } = stroke;
      const sealed = seal('stroke', head.id, JSON.stringify({ color, width, points }));
      return { ...head, pointCount: points.length, sealed };
    },
  };
}

/**
 * Text is empty until its key is here, and `damaged` if it does not open. Such a stroke stays
 * sealed. What a script without the key sent was never sealed, and passes as it is.
 */
export function opener(keys: ContentKeys, damaged: () => string): FieldCodec {
  return {
    text(field, place, text): string {
      if (!text.startsWith(SEALED_PREFIX)) return text;
      const [key, context] = lockOf(keys, field, place);
      return key ? (openBox(key, context, text.slice(SEALED_PREFIX.length)) ?? damaged()) : '';
    },
    stroke(stroke): Drawn {
      const [key, context] = lockOf(keys, 'stroke', stroke.id);
      if (!key || !('sealed' in stroke)) return stroke;
      const { sealed, pointCount: _, ...head } = stroke;
      const { data: ink } = inkSchema.safeParse(parsedJson(openBox(key, context, sealed)));
      return ink ? { ...head, ...ink } : stroke;
    },
  };
}

export function convertMaterial(codec: FieldCodec, material: Material): Material {
  return {
    ...material,
    name: codec.text('name', `${material.id} ${material.version}`, material.name),
  };
}

export function convertAgenda(codec: FieldCodec, agenda: string[]): string[] {
  return agenda.map((item, index) => codec.text('agenda', `${index} ${agenda.length}`, item));
}

export function convertVote(codec: FieldCodec, vote: Vote): Vote {
  return { ...vote, subject: codec.text('subject', vote.id, vote.subject) };
}

function convertQuestion(codec: FieldCodec, question: Question): Question {
  return { ...question, text: codec.text('question', question.id, question.text) };
}

function convertStroke(codec: FieldCodec, stroke: WireStroke): WireStroke {
  return { ...codec.stroke(stroke), authorDeviceId: stroke.authorDeviceId };
}

function convertPage(codec: FieldCodec, page: WirePage): WirePage {
  return { ...page, strokes: page.strokes.map((stroke) => convertStroke(codec, stroke)) };
}

function convertManifest<Holder extends Manifest>(codec: FieldCodec, holder: Holder): Holder {
  return {
    ...holder,
    materials: holder.materials.map((material) => convertMaterial(codec, material)),
    incoming: holder.incoming.map((one) => ({
      ...one,
      material: convertMaterial(codec, one.material),
    })),
  };
}

export function convertInfo(codec: FieldCodec, info: MeetingInfo): MeetingInfo {
  return { ...convertManifest(codec, info), agenda: convertAgenda(codec, info.agenda) };
}

/** Null if the command has nothing to seal. */
export function conversionOf(
  command: ClientMessage,
): ((codec: FieldCodec) => ClientMessage) | null {
  switch (command.type) {
    case 'stroke':
      return (codec) => ({ ...command, stroke: codec.stroke(command.stroke) });
    case 'voteOpen':
      return (codec) => ({
        ...command,
        subject: codec.text('subject', command.voteId, command.subject),
      });
    case 'question':
      return (codec) => ({
        ...command,
        text: codec.text('question', command.questionId, command.text),
      });
    case 'materialDeclare':
      return (codec) => ({ ...command, material: convertMaterial(codec, command.material) });
    default:
      return null;
  }
}

export function convertEvent(codec: FieldCodec, event: ServerMessage): ServerMessage {
  switch (event.type) {
    case 'snapshot':
    case 'key':
      return {
        ...event,
        meeting: convertInfo(codec, event.meeting),
        whiteboard: event.whiteboard.map((page) => convertPage(codec, page)),
        votes: event.votes.map((vote) => convertVote(codec, vote)),
        questions: event.questions.map((question) => convertQuestion(codec, question)),
      };
    case 'materials':
      return convertManifest(codec, event);
    case 'stroke':
      return { ...event, stroke: convertStroke(codec, event.stroke) };
    case 'strokes':
      return { ...event, page: convertPage(codec, event.page) };
    case 'voteOpen':
    case 'voteClose':
      return { ...event, vote: convertVote(codec, event.vote) };
    case 'question':
      return { ...event, question: convertQuestion(codec, event.question) };
    case 'inbox':
      return {
        ...event,
        questions: event.questions.map((question) => convertQuestion(codec, question)),
      };
    default:
      return event;
  }
}
