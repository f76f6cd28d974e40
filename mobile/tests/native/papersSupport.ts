import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHUNK_BYTES } from '@paperless/shared';
import { samplePdf } from '../../../testkit/samples';
import { sourceOf } from '../../src/device/files/byteSource';
import { runApp, Tablet, until } from './support';

export const LARGE_FILES = { env: { MAX_FILE_MB: '20' } };

/** A PDF whose text is its `marker`, with noise in its padding so that no two chunks are alike. */
export async function paper(name: string, { pages = 5, marker = name, chunks = 1 } = {}) {
  const bytes = (chunks - 1) * CHUNK_BYTES + 20_000;
  const content = await samplePdf({ pages, text: marker, bytes });
  for (let index = 1; index < chunks; index++) content.write(randomUUID(), index * CHUNK_BYTES);
  return { name, kind: 'pdf' as const, pageCount: pages, content, source: sourceOf(content) };
}

export function chunkPath(index: number | string, materialId = '') {
  return { path: new RegExp(`${materialId}/versions/\\d+/chunks/${index}$`) };
}

/** The app without its screens. */
export async function headless(tablet: Tablet) {
  const { meetings, store } = await runApp(tablet);
  return {
    tablet,
    meetings,
    state: () => store.getState(),
    get attendance() {
      return meetings.attendance!;
    },
    online: () => until(() => expect(store.getState().connection.status).toBe('online')),
  };
}

export async function hostOnTablet(serverUrl: string, files, onProgress = () => {}) {
  const chair = await headless(new Tablet({ serverUrl }));
  const plan = { title: 'Budget', agenda: [], password: null, files };
  await chair.meetings.prepare(plan, { signal: new AbortController().signal, onProgress });
  await chair.meetings.begin();
  await chair.online();
  const { id: meetingId, materials } = chair.state().room.meeting!;
  return Object.assign(chair, { meetingId, ids: materials.map(({ id }) => id) });
}

/** Whole and unfinished papers in the tablet's meeting folder. */
export function paperFiles({ disk }: Tablet) {
  return disk.filesIn(disk.cache).filter((file) => /\.(pdf|mp4)/.test(file));
}

export function expectPapers(tablet: Tablet, papers: { content: Buffer }[]) {
  return until(() => {
    const names = paperFiles(tablet);
    expect(names.map((name) => name.slice(-4))).toEqual(papers.map(() => '.pdf'));
    const held = names.map((name) => readFileSync(join(tablet.disk.cache, name)));
    expect(papers.filter(({ content }) => !held.some((one) => one.equals(content))).length).toBe(0);
  });
}
