import {
  PDFArray,
  PDFContext,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFObjectParser,
  PDFRawStream,
  PDFRef,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/hashes/utils.js';
import { PIECE_BYTES } from '../files/byteSource';
import { inflate } from './inflate';
import { demand, FlawFound } from './inspection';
import {
  MOST_OBJECTS,
  MOST_TEXT_BYTES,
  type Extent,
  type PdfScan,
  type WrittenObject,
} from './pdfScan';
import { textOf, type Reader } from './Reader';

/** Parsing one object cannot be interrupted. */
const MOST_OBJECT_BYTES = 2 * PIECE_BYTES;
const MOST_PACKED_BYTES = 16 * PIECE_BYTES;

export type StreamObject = WrittenObject & { stream: Extent };

export function hasStream(object: WrittenObject): object is StreamObject {
  return object.stream !== undefined;
}

function bytesOf(text: string): Uint8Array {
  const content = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) content[index] = text.charCodeAt(index);
  return content;
}

/**
 * A PDF's objects by number, each parsed only when it is asked for. pdf-lib is given single
 * objects and never the file, since it allocates and loops as far as a file declares.
 */
export class PdfObjects {
  readonly written = new Map<number, WrittenObject>();
  isEncrypted = false;
  private readonly context = PDFContext.create();
  private readonly trailer = PDFDict.withContext(this.context);
  private unpackedBytes = 0;

  private constructor(private readonly reader: Reader) {}

  static async from(reader: Reader, scan: PdfScan): Promise<PdfObjects> {
    const objects = new PdfObjects(reader);
    await objects.take(scan);
    return objects;
  }

  parse(text: string): PDFObject {
    const content = bytesOf(text.slice(0, MOST_OBJECT_BYTES));
    return PDFObjectParser.forBytes(content, this.context).parseObject();
  }

  resolve(value: PDFObject | undefined): PDFObject | undefined {
    if (!(value instanceof PDFRef)) return value;
    const object = this.written.get(value.objectNumber);
    return object && this.parse(object.text);
  }

  entry(dictionary: PDFObject | undefined, key: string): PDFObject | undefined {
    return dictionary instanceof PDFDict
      ? this.resolve(dictionary.get(PDFName.of(key)))
      : undefined;
  }

  number(value: PDFObject | undefined): number | undefined {
    const resolved = this.resolve(value);
    return resolved instanceof PDFNumber ? resolved.asNumber() : undefined;
  }

  /** The items of an array, or else the value alone. References among them stay unresolved. */
  list(dictionary: PDFObject | undefined, key: string): PDFObject[] {
    const value = dictionary instanceof PDFDict ? dictionary.get(PDFName.of(key)) : undefined;
    const resolved = this.resolve(value);
    if (resolved instanceof PDFArray) return resolved.asArray();
    return value ? [value] : [];
  }

  filters(dictionary: PDFObject): string[] {
    return this.list(dictionary, 'Filter').map((filter) => String(this.resolve(filter)));
  }

  get catalog(): PDFObject | undefined {
    return this.entry(this.trailer, 'Root');
  }

  private async take({ objects, trailers }: PdfScan): Promise<void> {
    for (const object of objects) this.written.set(object.number, object);
    for (const text of trailers) {
      this.takeTrailer(this.parse(text));
      await this.reader.tick();
    }
    const packs = objects.filter(hasStream).filter(({ text }) => /\/ObjStm\b/.test(text));
    const contents = await this.readPacks(packs);
    // Again, now with the packed objects in their places.
    for (const object of objects) {
      this.written.set(object.number, object);
      const content = contents.get(object);
      if (content) await this.unpack(this.parse(object.text), content);
    }
  }

  private takeTrailer(trailer: PDFObject): void {
    demand(trailer instanceof PDFDict);
    const counts = ['Size', 'Index', 'W'].flatMap((key) => this.list(trailer, key));
    const most = Math.max(MOST_OBJECTS, this.reader.bytes);
    demand(counts.every((count) => (this.number(count) ?? 0) <= most));
    for (const [key, value] of trailer.entries()) this.trailer.set(key, value);
  }

  private async readPacks(packs: StreamObject[]): Promise<Map<WrittenObject, Uint8Array>> {
    const contents = new Map<WrittenObject, Uint8Array>();
    let total = 0;
    for (const pack of packs) {
      const { start, end } = pack.stream;
      const declared = this.number(this.entry(this.parse(pack.text), 'Length')) ?? 0;
      // A cipher needs the exact length, without the line end that follows it.
      const length = Math.abs(end - start - declared) <= 2 ? declared : end - start;
      demand((total += length) <= MOST_PACKED_BYTES, 'unfinished');
      contents.set(pack, (await this.reader.read(start, length)).slice());
    }
    const encryption = this.entry(this.trailer, 'Encrypt');
    this.isEncrypted = encryption instanceof PDFDict;
    return encryption instanceof PDFDict ? this.decrypt(encryption, contents) : contents;
  }

  /** pdf-lib decrypts only whole documents, so it is given one of nothing but these streams. */
  private async decrypt(
    encryption: PDFDict,
    contents: Map<WrittenObject, Uint8Array>,
  ): Promise<Map<WrittenObject, Uint8Array>> {
    for (const [key, value] of encryption.entries()) {
      encryption.set(key, this.resolve(value) ?? value);
    }
    const id = String(this.entry(this.trailer, 'ID') ?? '[<><>]');
    const plain = new Map<WrittenObject, Uint8Array>();
    const streams = [...contents].flatMap(([{ number, generation }, content]) => [
      bytesOf(`${number} ${generation} obj <</Length ${content.length}>> stream\r\n`),
      content,
      bytesOf('\nendstream endobj\n'),
    ]);
    const document = concatBytes(
      bytesOf('%PDF-1.7\n1 0 obj null endobj\n'),
      ...streams,
      bytesOf(`trailer <</Encrypt ${String(encryption)} /ID ${id}>>`),
    );
    // The empty password opens a file that only restricts printing or editing.
    const { context } = await PDFDocument.load(document, {
      password: '',
      updateMetadata: false,
    }).catch((error: unknown) => {
      throw new FlawFound(/password/i.test(String(error)) ? 'needsPassword' : 'damaged');
    });
    for (const pack of contents.keys()) {
      const stream = context.lookup(PDFRef.of(pack.number, pack.generation));
      if (stream instanceof PDFRawStream) plain.set(pack, stream.contents);
    }
    return plain;
  }

  private async unpack(dictionary: PDFObject, content: Uint8Array): Promise<void> {
    const filters = this.filters(dictionary);
    demand(filters.length === 0 || String(filters) === '/FlateDecode');
    const parts: string[] = [];
    for await (const piece of filters.length > 0 ? inflate(this.reader, [content]) : [content]) {
      demand((this.unpackedBytes += piece.length) <= MOST_TEXT_BYTES, 'unfinished');
      parts.push(textOf(piece));
    }
    const text = parts.join('');
    const first = this.number(this.entry(dictionary, 'First')) ?? 0;
    demand(first <= Math.min(text.length, MOST_OBJECT_BYTES));
    const index = (text.slice(0, first).match(/\d+/g) ?? []).map(Number);
    const count = this.number(this.entry(dictionary, 'N')) ?? 0;
    demand(2 * count <= index.length);
    for (let place = 0; place < count; place += 1) {
      const [number = 0, start = 0, , next = Infinity] = index.slice(2 * place, 2 * place + 4);
      const end = next > start ? next : Infinity;
      this.written.set(number, {
        number,
        generation: 0,
        text: text.slice(first + start, first + end),
      });
      demand(this.written.size < MOST_OBJECTS, 'unfinished');
      await this.reader.tick();
    }
  }
}
