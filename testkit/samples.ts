import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  PDFDocument,
  StandardFonts,
  degrees,
  rgb,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { repositoryRoot } from './repository';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface SamplePage {
  /** In points; A4 portrait unless given. */
  size?: [width: number, height: number];
  cropBox?: Box;
  rotate?: 0 | 90 | 180 | 270;
}

export interface SamplePdfOptions {
  /** A number of A4 pages, or each page's shape. */
  pages?: number | SamplePage[];
  /** Printed on every page and stored uncompressed, so that a search of raw bytes finds it. */
  text?: string;
  /** The exact size of the file. */
  bytes?: number;
}

/** Squares on every page: their centres from the visible top left before /Rotate, from 0 to 1. */
export const SAMPLE_MARKS = {
  red: { x: 0.1, y: 0.1, rgb: [255, 0, 0] },
  green: { x: 0.9, y: 0.1, rgb: [0, 255, 0] },
  blue: { x: 0.1, y: 0.9, rgb: [0, 0, 255] },
  magenta: { x: 0.9, y: 0.9, rgb: [255, 0, 255] },
} as const;

/** A mark's side, as a share of the page's shorter side. */
const SAMPLE_MARK_SIZE = 0.1;

const A4: [number, number] = [595, 842];

function drawPage(page: PDFPage, font: PDFFont, number: number, text: string): void {
  const { x, y, width, height } = page.getCropBox();
  const shorter = Math.min(width, height);
  const side = shorter * SAMPLE_MARK_SIZE;
  for (const mark of Object.values(SAMPLE_MARKS)) {
    page.drawRectangle({
      x: x + mark.x * width - side / 2,
      y: y + (1 - mark.y) * height - side / 2,
      width: side,
      height: side,
      color: rgb(mark.rgb[0] / 255, mark.rgb[1] / 255, mark.rgb[2] / 255),
    });
  }
  const centred = (line: string, size: number, level: number): void => {
    const left = x + (width - font.widthOfTextAtSize(line, size)) / 2;
    page.drawText(line, { font, size, x: left, y: y + level * height - size / 3 });
  };
  centred(String(number), shorter / 2, 0.5);
  centred(text, shorter / 25, 0.2);
}

async function writePdf(pages: SamplePage[], text: string, padding: number): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  pages.forEach(({ size = A4, cropBox, rotate = 0 }, index) => {
    const page = pdf.addPage(size);
    if (cropBox) page.setCropBox(cropBox.x, cropBox.y, cropBox.width, cropBox.height);
    page.setRotation(degrees(rotate));
    drawPage(page, font, index + 1, text);
  });
  pdf.context.register(pdf.context.stream(text + ' '.repeat(padding)));
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** A PDF with a large number and four coloured marks on each page. Equal options give equal bytes. */
export async function samplePdf(options: SamplePdfOptions = {}): Promise<Buffer> {
  const { pages = 3, text = 'Sample', bytes } = options;
  const shapes = typeof pages === 'number' ? Array.from({ length: pages }, () => ({})) : pages;
  const plain = await writePdf(shapes, text, 0);
  if (bytes === undefined) return plain;
  if (bytes < plain.length) throw new Error(`These pages need at least ${plain.length} bytes.`);

  // Padding lengthens the file's own offsets by a few digits; final line ends make up the rest.
  const padded = await writePdf(shapes, text, Math.max(0, bytes - plain.length - 16));
  return Buffer.concat([padded, Buffer.alloc(bytes - padded.length, '\n')]);
}

/**
 * A 320×180 H.264 and AAC video that shows its own time in seconds, made with:
 *
 *     ffmpeg -f lavfi -i testsrc=size=320x180:rate=10:duration=20
 *       -f lavfi -i sine=frequency=440:duration=20:sample_rate=16000
 *       -c:v libx264 -profile:v baseline -pix_fmt yuv420p -g 10 -crf 34
 *       -c:a aac -b:a 12k -movflags +faststart test-pattern.mp4
 */
export function sampleMp4(): Buffer {
  return readFileSync(join(repositoryRoot, 'testkit/media/test-pattern.mp4'));
}
