import { expect, test } from 'vitest';
import { openingView, WHITEBOARD_ID, type Material } from '../src';
import { downloadTarget, heldVersions, pulseOf, withPulse } from '../src/rules';
import { paper, table } from './support/table';

function withPapers(...options: Parameters<typeof table>) {
  const meeting = table(...options);
  const upload = (actor: string, { id, version }: Material) =>
    meeting.act(actor, { type: 'upload', materialId: id, version, bytes: 1, sha256: 'hash' });
  const handOut = (material: Material, actor = 'host') =>
    meeting.act(actor, { type: 'materialDeclare', material }) ?? upload(actor, material);
  const listed = (deviceId = 'lee') =>
    meeting.seenBy(deviceId).meeting.materials.map(({ id, version }) => `${id}${version}`);
  return { ...meeting, upload, handOut, listed };
}

test('a paper replaced twice at once ends on the last version, and on its last page', () => {
  const { act, upload, handOut, listed, live } = withPapers();
  act('host', { type: 'viewstate', view: { ...openingView('file'), page: 9 } });
  const late = pulseOf(live());
  act('host', { type: 'materialDeclare', material: paper('file', { version: 2 }) });
  expect(listed()).toEqual(['file1']);
  handOut(paper('file', { version: 3, pageCount: 4 }));
  expect(upload('host', paper('file', { version: 2 }))).toBe('unknownMaterial');
  expect(handOut(paper('file', { version: 2 }))).toBe('idTaken');
  expect(heldVersions(live())).toMatchObject([{ version: 3 }]);
  expect(withPulse(live(), late)).toMatchObject({ view: { page: 4 } });
});

test('withdrawing the paper on screen shows the next one, and at last the whiteboard', () => {
  const { act, handOut, live, told } = withPapers();
  handOut(paper('late'));
  act('host', { type: 'materialWithdraw', materialId: 'file' });
  expect(told('lee')).toMatchObject([{ type: 'materials' }, { view: { materialId: 'late' } }]);
  act('host', { type: 'materialWithdraw', materialId: 'late' });
  expect(live().view.materialId).toBe(WHITEBOARD_ID);
});

test("a guest presenter's paper goes out only once the organiser accepts it", () => {
  const { act, handOver, handOut, listed } = withPapers();
  expect(handOut(paper('own'), 'kim')).toBe('presenterOnly');
  handOver('kim');
  expect(handOut(paper('file', { version: 2 }), 'kim')).toBe('hostOnly');
  handOut(paper('own'), 'kim');
  expect(listed()).toEqual(['file1']);
  act('host', { type: 'materialAccept', materialId: 'own' });
  act('host', { type: 'materialOrder', materialIds: ['own'] });
  expect(listed()).toEqual(['own1', 'file1']);
});

test("papers on their way count towards the meeting's own limits", () => {
  const { act, handOut } = withPapers({ limits: { files: 2, fileBytes: 5 } });
  expect(handOut(paper('big', { bytes: 6 }))).toBe('fileTooLarge');
  act('host', { type: 'materialDeclare', material: paper('second') });
  expect(handOut(paper('third'))).toBe('tooManyFiles');
  expect(handOut(paper('file', { version: 2 }))).toBeUndefined();
});

test('a withheld paper stays unnamed and refused, through a new version and a new seat', () => {
  const { act, knock, handOut, listed, live, told } = withPapers();
  act('host', { type: 'materialWithhold', materialId: 'file', deviceIds: ['lee', 'host'] });
  expect(told('lee')).toMatchObject([
    { materials: [], withheldMaterialIds: ['file'], withholdings: {} },
  ]);
  handOut(paper('file', { version: 2 }));
  act('lee', { type: 'leave' });
  knock('lee', 'lee2');
  expect(['host', 'kim', 'lee'].map(listed)).toEqual([['file2'], ['file2'], []]);
  expect(downloadTarget(live(), 'lee2', { materialId: 'file' })).toMatchObject({
    code: 'withheld',
  });
});

test('one undo takes all of a long line, and only an empty page can be removed', () => {
  const { act, live } = table();
  const draw = (id: string, continues?: string, pageId = 'm') =>
    act('kim', {
      type: 'stroke',
      page: 1,
      pageId,
      stroke: { id, continues, color: '#000000', width: 0.01, points: [[0, 0]] },
    });
  draw('a');
  draw('b');
  draw('c', 'b');
  act('kim', { type: 'undo', page: 1, strokeId: 'c' });
  act('kim', { type: 'whiteboardPage', pageId: 'second' });
  expect(act('lee', { type: 'whiteboardPageRemove', pageId: 'm' })).toBe('pageInUse');
  act('lee', { type: 'whiteboardPageRemove', pageId: 'second' });
  expect(live()).toMatchObject({ whiteboard: [{ strokes: [{ id: 'a' }] }], ink: { points: 1 } });
  draw('drawn offline', undefined, 'second');
  expect(live().whiteboard[1].strokes).toHaveLength(1);
});
