import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { ScriptedDevice } from '../../testkit/scriptedDevice';
import { findInPapers } from './finding';
import type { Guide } from './guide';

export async function attendMeeting(guide: Guide, chair: ScriptedDevice) {
  const { page } = guide;
  await guide.stop('following', page.locator('canvas[data-quality=sharp]'));
  await guide.sheet('note-index-empty', 'tools.noteIndex.title');
  await guide.press('tools.textNote.title');
  await page.getByRole('textbox').fill('Ask about the bridge.');
  await guide.stop('text-note', page.getByTestId('text-note'));
  await guide.press('tools.textNote.done');
  await guide.press('viewer.fitWidth');
  await guide.press('tools.pen.title');
  await guide.stop('fit-width-pen', guide.button('viewer.eraser'));
  await guide.press('tools.pen.title');
  await guide.press('viewer.hideTools');
  await guide.stop('tools-hidden', guide.button('viewer.showTools'));
  await guide.press('viewer.showTools');
  await guide.press('viewer.fitWidth');
  await guide.sheet('note-index', 'tools.noteIndex.title');
  await guide.press('tools.questions.title');
  await page.getByRole('textbox').fill('Does the figure for roads include the bridge?');
  await guide.press('tools.questions.send');
  await guide.stop('ask', page.getByTestId('question-row'));
  await guide.dismiss();
  await guide.sheet('leave', 'common.leave');
  await findInPapers(guide, chair);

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
