import { TIMINGS } from '@paperless/shared';
import { expect } from '@playwright/test';
import type { FaultProxy } from '../../testkit/faultProxy';
import { sampleMp4 } from '../../testkit/samples';
import { hostMeeting, type ScriptedDevice } from '../../testkit/scriptedDevice';
import type { TestServer } from '../../testkit/server';
import { breakMethod, holdNotes } from './faults';
import type { Guide } from './guide';

export async function meetTrouble(
  guide: Guide,
  server: TestServer,
  proxy: FaultProxy,
  chair: ScriptedDevice,
) {
  const { page } = guide;
  const mendClock = await breakMethod(page, 'Intl.DateTimeFormat', 'format');
  await guide.press('tools.questions.title');
  await guide.stop('crash', guide.text('ending.crash.title'));
  await guide.sheet('crash-leave', 'common.leave');
  await mendClock();
  await guide.press('ending.crash.back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await guide.dismiss();

  proxy.inject({ kind: 'cut' });
  await guide.stop('reconnecting', guide.text('join.reconnecting'));
  await guide.sheet('ballot-offline', 'tools.vote.show');
  proxy.heal();
  const mendNotes = await breakMethod(page, 'IDBObjectStore', 'put');
  await guide.press('tools.textNote.title');
  await page.getByRole('textbox').fill('Ask about the tunnel.');
  await guide.dismiss();
  await guide.stop('notes-unsaved', guide.text('room.notesUnsaved'));
  await mendNotes();
  await expect(guide.text('join.reconnecting')).toBeHidden();
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(guide.text('join.replaced.title')).toBeVisible();
  await second.close();
  await guide.stop('replaced', guide.text('join.replaced.title'));
  await guide.press('join.replaced.resume');
  await expect(page.getByRole('dialog')).toBeVisible();
  await guide.dismiss();

  await expect(page.locator('canvas[data-quality=sharp]').first()).toBeVisible();
  await chair.disconnect();
  await server.advanceClock(TIMINGS.hostAbsence - TIMINGS.endingWarning + 1_000);
  await guide.stop('organiser-away', guide.textAround('room.ending.hostAbsent', 'time'));

  const release = await holdNotes(page);
  await server.advanceClock(TIMINGS.endingWarning);
  await guide.stop('erasing', guide.text('ending.erasing'));
  const mendStorage = await breakMethod(page, 'IDBObjectStore', 'delete');
  await release();
  await guide.stop('erase-failed', guide.text('ending.failed.title'));
  await mendStorage();
  await guide.stop('ended', guide.text('ending.title.ended'));
}

export async function loseSeat(guide: Guide, server: TestServer, proxy: FaultProxy) {
  const { page } = guide;
  const files = [{ name: 'Site visit.mp4', content: sampleMp4() }];
  const chair = await hostMeeting(server.url, { title: 'Planning board', files });
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await guide.press('ending.home');
  await guide.press('home.join');
  await page.getByText('Planning board').click();
  await expect(page.getByText('0:00 / 0:20')).toBeVisible();
  chair.show({ videoPlaying: true });
  await guide.stop('video-needs-tap', guide.button('viewer.watch'));

  proxy.inject({ kind: 'cut' });
  await expect(guide.text('join.reconnecting')).toBeVisible();
  await page.evaluate((ms) => {
    const { now } = Date;
    Date.now = () => now() + ms;
    dispatchEvent(new Event('online'));
  }, TIMINGS.materialExpiry);
  await guide.stop('expired', guide.text('join.downloading.expired'));
  const { attendees } = await chair.connect();
  await chair.perform({ type: 'remove', deviceId: attendees[1]!.deviceId });
  proxy.heal();
  await guide.stop('removed', guide.text('ending.title.removed'));
}
