import { randomUUID } from 'node:crypto';
import { TIMINGS } from '@paperless/shared';
import { expect } from '@playwright/test';
import type { FaultProxy } from '../../testkit/faultProxy';
import { sampleMp4 } from '../../testkit/samples';
import { hostMeeting, joinMeeting, type ScriptedDevice } from '../../testkit/scriptedDevice';
import type { TestServer } from '../../testkit/server';
import { boardPaper } from './boardPaper';
import { breakMethod, holdNotes } from './faults';
import type { Guide } from './guide';

/** Returns the chair of the meeting that was joined. */
export async function findMeeting(guide: Guide, server: TestServer, proxy: FaultProxy) {
  const { page } = guide;
  await expect(guide.button('home.join')).toBeVisible();
  proxy.inject({ kind: 'cut' }, { path: '/meetings' });
  await guide.press('home.join');
  await guide.stop('join-failed', guide.text('join.list.failed'));
  proxy.heal();
  await guide.press('common.refresh');
  await guide.stop('join-empty', guide.text('join.list.empty'));

  const files = [
    { name: 'Capital budget.pdf', content: await boardPaper(), pageCount: 12 },
    { name: 'Audit.pdf', content: Buffer.from('%PDF-1.7 damaged'), pageCount: 1 },
    { name: 'Site visit.mp4', content: sampleMp4().subarray(0, 40) },
  ];
  const chair = await hostMeeting(server.url, {
    title: 'Finance committee',
    password: 'budget',
    files,
  });
  const title = 'Joint working group on school transport, road safety and the winter timetable';
  const full = await hostMeeting(server.url, { title, name: 'Clerk to the council' });
  for (let seat = 1; seat < 5; seat += 1) await joinMeeting(server.url, full.meetingId);
  await guide.press('common.refresh');
  await page.getByText(title).click();
  await guide.stop('join-list', page.getByTestId('toast'));

  await page.getByText('Finance committee').click();
  const password = page.getByRole('dialog').locator('input');
  const enter = async (typed: string) => {
    await password.fill(typed);
    await password.press('Enter');
  };
  await enter('guess');
  await guide.stop('wrong-password', guide.text('join.password.wrong', { triesLeft: 2 }));
  await enter('guess');
  await expect(guide.text('join.password.wrong', { triesLeft: 1 })).toBeVisible();
  await enter('guess');
  await guide.stop('locked', guide.textAround('join.password.locked', 'seconds'));
  await guide.dismiss();
  await server.advanceClock(TIMINGS.passwordLock);
  await page.reload();
  await guide.press('home.join');
  await page.getByText('Finance committee').click();

  const paper = { path: `/materials/${chair.snapshot.meeting.materials[0]!.id}` };
  const resume = proxy.inject({ kind: 'stall', afterBytes: 3_000 }, paper);
  await enter('budget');
  await guide.stop('downloading', guide.text('join.downloading.done'));
  resume();
  await expect(page.getByTestId('pane-left')).toBeVisible();
  proxy.inject({ kind: 'cut' }, paper);
  await page.reload();
  await guide.stop('download-failed', guide.button('common.retry'));
  proxy.heal();
  await guide.press('common.retry');
  return chair;
}

export async function attendMeeting(guide: Guide, chair: ScriptedDevice) {
  const { page } = guide;
  await guide.stop('following', page.locator('canvas[data-quality=sharp]'));
  await guide.sheet('note-index-empty', 'tools.noteIndex.title');
  await guide.press('tools.textNote.title');
  await page.getByRole('textbox').fill('Ask about the bridge.');
  await guide.stop('text-note');
  await guide.dismiss();
  await guide.sheet('note-index', 'tools.noteIndex.title');
  await guide.press('tools.questions.title');
  await page.getByRole('textbox').fill('Does the figure for roads include the bridge?');
  await guide.press('tools.questions.send');
  await guide.stop('ask', page.getByTestId('question-row'));
  await guide.dismiss();
  await guide.sheet('leave', 'common.leave');

  await page.getByRole('tab', { name: 'Site visit.mp4' }).click();
  await guide.stop('cannot-play', guide.text('viewer.cannotPlay'));
  await page.getByRole('tab', { name: 'Audit.pdf' }).click();
  await expect(guide.text('viewer.cannotOpen')).toBeVisible();
  const materialId = chair.snapshot.meeting.materials[0]!.id;
  const rect = { x: 0.1, y: 0.3, w: 0.8, h: 0.2 };
  await chair.perform({
    type: 'highlight',
    highlight: { id: randomUUID(), materialId, page: 1, rect },
  });
  await guide.stop('cannot-open-pointing', guide.button('room.show'));
  await page.getByTestId('sync-badge').click();

  const { attendees } = await chair.connect();
  await chair.perform({ type: 'handOver', toDeviceId: attendees[1]!.deviceId });
  await guide.stop('hand-over-offer');
  await guide.dismiss();
  await chair.perform({
    type: 'voteOpen',
    voteId: randomUUID(),
    subject: 'Adopt the capital budget',
  });
  await guide.press('tools.vote.for');
  await guide.stop(
    'ballot',
    guide.text('tools.vote.recorded', { choice: guide.say('tools.vote.for') }),
  );
  await guide.dismiss();
}

export async function meetTrouble(
  guide: Guide,
  server: TestServer,
  proxy: FaultProxy,
  chair: ScriptedDevice,
) {
  const { page } = guide;
  const mendClock = await breakMethod(page, 'Date.prototype.toLocaleTimeString');
  await guide.press('tools.questions.title');
  await guide.stop('crash', guide.text('ending.crash.title'));
  await guide.sheet('crash-leave', 'common.leave');
  await mendClock();
  await guide.press('ending.crash.back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await guide.dismiss();

  proxy.inject({ kind: 'cut' });
  await guide.stop('reconnecting', guide.text('join.reconnecting'));
  proxy.heal();
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(guide.text('join.replaced.title')).toBeVisible();
  await second.close();
  await guide.stop('replaced', guide.text('join.replaced.title'));
  await guide.press('join.replaced.resume');
  await expect(page.getByRole('dialog')).toBeVisible();
  await guide.dismiss();

  await expect(page.locator('canvas[data-quality=sharp]')).toBeVisible();
  await chair.disconnect();
  await server.advanceClock(TIMINGS.hostAbsence - TIMINGS.endingWarning + 1_000);
  await guide.stop('organiser-away', guide.textAround('room.ending.hostAbsent', 'time'));

  const release = await holdNotes(page);
  const mendStorage = await breakMethod(page, 'IDBObjectStore.prototype.delete');
  await server.advanceClock(TIMINGS.endingWarning);
  await guide.stop('erasing', guide.text('ending.erasing'));
  await release();
  await guide.stop('erase-failed', guide.text('ending.failed.title'));
  await mendStorage();
  await guide.stop('ended', guide.text('ending.title.ended'));
}
