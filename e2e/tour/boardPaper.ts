import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

const INK = rgb(0.07, 0.09, 0.15);
const GREY = rgb(0.36, 0.4, 0.46);
const TEAL = rgb(0.05, 0.46, 0.43);
const SPENDING = { Schools: 14.2, Roads: 9.6, Housing: 7.8, Parks: 4.1, Libraries: 2.7 };

/** Twelve slides that look like a real paper, for pictures of the app. */
export async function boardPaper() {
  const paper = await PDFDocument.create();
  const regular = await paper.embedFont(StandardFonts.Helvetica);
  const bold = await paper.embedFont(StandardFonts.HelveticaBold);
  for (let number = 1; number <= 12; number += 1) {
    const page = paper.addPage([842, 560]);
    const write = (text: string, x: number, y: number, size = 15, font = regular, color = INK) =>
      page.drawText(text, { x, y, size, font, color });
    write('FINANCE COMMITTEE', 64, 494, 12, bold, TEAL);
    write('Proposed capital budget', 64, 452, 32, bold);
    write(
      '38.4 million in all. Schools and roads take nearly two thirds.',
      64,
      420,
      16,
      regular,
      GREY,
    );
    Object.entries(SPENDING).forEach(([name, millions], row) => {
      const y = 336 - 56 * row;
      write(name, 64, y + 11);
      page.drawRectangle({
        x: 160,
        y,
        width: 38 * millions,
        height: 32,
        color: TEAL,
        opacity: 1 - 0.15 * row,
      });
      write(`${millions} m`, 172 + 38 * millions, y + 11, 15, bold);
    });
    write(`For decision  |  Page ${number}`, 64, 48, 11, regular, GREY);
  }
  return Buffer.from(await paper.save());
}
