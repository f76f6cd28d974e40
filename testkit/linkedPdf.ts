import {
  degrees,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
  rgb,
  StandardFonts,
  type PDFContext,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

type Entries = Parameters<PDFContext['stream']>[1] & object;

const SIZE = 11;
const LEFT = 72;
const lineAt = (line: number): number => 770 - 24 * line;

/** The colours of three words on page 5, which is cropped and rotated. */
export const TURNED_WORDS = { hit: [255, 0, 0], link: [0, 0, 255], comment: [0, 160, 0] } as const;

function write(page: PDFPage, font: PDFFont, lines: string[], first = 0): void {
  lines.forEach((line, index) =>
    page.drawText(line, { font, size: SIZE, x: LEFT, y: lineAt(first + index) }),
  );
}

function annotate(page: PDFPage, entries: Entries): ReturnType<PDFContext['register']> {
  const { context } = page.doc;
  const ref = context.register(context.obj({ Type: 'Annot', Border: [0, 0, 0], ...entries }));
  page.node.addAnnot(ref);
  return ref;
}

/** In a font that is not embedded, so that reading it takes a character table. */
function writeJapanese(page: PDFPage, lines: string[], first: number): void {
  const { context } = page.doc;
  const BaseFont = 'HeiseiMin-W3';
  const [Registry, Ordering] = [PDFString.of('Adobe'), PDFString.of('Japan1')];
  const descendant = {
    ...{ Type: 'Font', Subtype: 'CIDFontType0', BaseFont },
    CIDSystemInfo: { Registry, Ordering, Supplement: 2 },
    FontDescriptor: { Type: 'FontDescriptor', FontName: BaseFont, Flags: 4 },
  };
  const font = { Type: 'Font', Subtype: 'Type0', BaseFont, Encoding: 'UniJIS-UCS2-H' };
  const ref = context.register(context.obj({ ...font, DescendantFonts: [descendant] }));
  page.node.setFontDictionary(PDFName.of('J'), ref);
  const shown = lines.map((line, index) => {
    const codes = Buffer.from(line, 'utf16le').swap16().toString('hex');
    return `BT /J ${SIZE} Tf ${LEFT} ${lineAt(first + index)} Td <${codes}> Tj ET`;
  });
  page.node.addContentStream(context.register(context.stream(shown.join('\n'))));
}

function addTurnedWords(page: PDFPage, font: PDFFont, linkTo: PDFPage): void {
  page.setCropBox(50, 300, 420, 500);
  page.setRotation(degrees(90));
  const [, link, comment] = (['hit', 'link', 'comment'] as const).map((kind, index) => {
    const word = { hit: 'Sideways', link: 'Onwards', comment: 'Doubtful' }[kind];
    const [x, y, size] = [100 + 80 * index, 650 - 120 * index, 24];
    const [red, green, blue] = TURNED_WORDS[kind];
    page.drawText(word, { font, size, x, y, color: rgb(red / 255, green / 255, blue / 255) });
    return [x, y - 5, x + font.widthOfTextAtSize(word, size), y + 20];
  });
  annotate(page, { Subtype: 'Link', Rect: link, Dest: [linkTo.ref, 'Fit'] });
  const Contents = PDFHexString.fromText('Is this right?');
  annotate(page, { Subtype: 'Square', Rect: comment, Contents });
}

export function addOutline(pdf: PDFDocument, entries: [title: string, action: Entries][]): void {
  const { context } = pdf;
  const Parent = context.nextRef();
  const refs = entries.map(() => context.nextRef());
  entries.forEach(([title, action], index) => {
    const node = { Title: PDFHexString.fromText(title), Parent, Next: refs[index + 1], ...action };
    context.assign(refs[index]!, context.obj(node));
  });
  context.assign(Parent, context.obj({ First: refs[0], Last: refs.at(-1) }));
  pdf.catalog.set(PDFName.of('Outlines'), Parent);
}

/**
 * Eight A4 pages, labelled i, ii, 1, 2, 3 and. The first has a link of each kind, and
 * the file a bookmark of each. Page 3 has a sticky note, page 4 text that is hard to search, and
 * page 8 "closing balance" at its foot.
 */
export async function linkedPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const pages = Array.from({ length: 8 }, () => pdf.addPage([595, 842]));
  const page = (number: number): PDFPage => pages[number - 1]!;
  const set = (key: string, entries: Entries): void =>
    pdf.catalog.set(PDFName.of(key), pdf.context.obj(entries));

  const actions: [string, Entries][] = [
    ['Budget', { Dest: [page(3).ref, 'Fit'] }],
    ['Annex für März', { A: { S: 'GoTo', D: PDFString.of('annex') } }],
    ['Lost chapter', { Dest: PDFString.of('nowhere') }],
    ['Our website', { A: { S: 'URI', URI: PDFString.of('https://board.example/report') } }],
    ['Run a script', { A: { S: 'JavaScript', JS: PDFString.of('app.alert(1)') } }],
    ['Open a file', { A: { S: 'Launch', F: PDFString.of('budget.xlsx') } }],
  ];
  actions.forEach(([title, action], line) => {
    write(page(1), font, [title], line);
    const right = LEFT + font.widthOfTextAtSize(title, SIZE);
    const Rect = [LEFT, lineAt(line) - 4, right, lineAt(line) + 12];
    annotate(page(1), { Subtype: 'Link', Rect, ...action });
  });
  addOutline(pdf, actions);
  set('Names', { Dests: { Names: [PDFString.of('annex'), [page(7).ref, 'XYZ', 72, 200, null]] } });
  set('PageLabels', { Nums: [0, { S: 'r' }, 2, { S: 'D' }, 5, { S: 'D', P: PDFString.of('A-') }] });

  write(page(3), font, ['The budget for the coming year']);
  const note = (author: string, text: string): Entries => ({
    ...{ Subtype: 'Text', Rect: [400, 760, 420, 780] },
    ...{ T: PDFHexString.fromText(author), Contents: PDFHexString.fromText(text) },
  });
  const IRT = annotate(page(3), note('Treasurer', 'Check the <b>total</b> for März.'));
  annotate(page(3), { ...note('Chair', 'Checked.'), IRT });

  write(page(4), font, ['The Café draws on the contingency', 'reserve of the budget.']);
  writeJapanese(page(4), ['本年度の予', '算はｶﾞｲﾄﾞによる'], 3);
  addTurnedWords(page(5), font, page(2));
  write(page(8), font, ['The closing balance is carried forward.'], 29);
  return Buffer.from(await pdf.save());
}

/** A page with a shape on it and no text, as a scan is. */
export async function textlessPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage([595, 842]).drawRectangle({ x: 72, y: 600, width: 300, height: 100 });
  return Buffer.from(await pdf.save());
}
