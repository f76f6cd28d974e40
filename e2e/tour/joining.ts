import { TIMINGS } from '@paperless/shared';
import { expect } from '@playwright/test';
import type { FaultProxy } from '../../testkit/faultProxy';
import { sampleMp4 } from '../../testkit/samples';
import { hostMeeting, joinMeeting } from '../../testkit/scriptedDevice';
import type { TestServer } from '../../testkit/server';
import { boardPaper } from './boardPaper';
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
  await guide.stop('join-waiting', page.getByTestId('door-state'));
  await guide.dismiss();
  await guide.stop('join-list', page.getByText(title));
  proxy.inject({ kind: 'cut' }, { path: '/meetings' });
  await guide.press('common.refresh');
  await guide.stop('join-stale', guide.text('join.list.stale'));
  proxy.heal();

  await page.getByText('Finance committee').click();
  const password = page.getByRole('dialog').locator('input');
  const enter = async (typed: string) => {
    await password.fill(typed);
    await password.press('Enter');
  };
  await enter('guess');
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await guide.stop('wrong-password', guide.text('join.password.wrong', { triesLeft: 2 }));
  await enter('guess');
  await expect(guide.text('join.password.wrong', { triesLeft: 1 })).toBeVisible();
  await enter('guess');
  await guide.stop('locked', guide.textAround('join.password.locked', 'seconds'));
  await guide.dismiss();
  await server.advanceClock(TIMINGS.passwordLock);
  await page.goto(`/join/${chair.meetingId}`);
  await guide.stop('invited-name', page.getByTestId('invited-name'));
  await page.getByTestId('invited-name').press('Enter');
  await expect(password).toHaveAttribute('type', 'password');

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
