import { randomUUID } from 'node:crypto';
import { WHITEBOARD_ID, type Point } from '@paperless/shared';
import { joinMeeting, type ScriptedDevice } from './scriptedDevice';

const COLORS = ['#111827', '#2563eb', '#16a34a'];
const POINTS = 20;

async function draw(device: ScriptedDevice, index: number, count: number): Promise<void> {
  const [x, y] = [(index * 0.618) % 0.9, 0.02 + (0.96 * index) / count];
  const points = Array.from({ length: POINTS }, (_, step): Point => [
    x + step * 0.005,
    y + 0.01 * Math.sin(step + index),
  ]);
  const color = COLORS[index % COLORS.length] ?? '#000000';
  const stroke = { id: randomUUID(), color, width: 0.003, points };
  await device.perform({ type: 'stroke', page: 1, stroke });
}

/**
 * Shows the whiteboard and covers its first page with strokes. The server paces each socket, so a
 * device in each of the free `seats` draws.
 */
export async function scribble(presenter: ScriptedDevice, count: number, seats = 4): Promise<void> {
  presenter.show({ materialId: WHITEBOARD_ID });
  const work = Array.from({ length: seats }, async (_, first) => {
    const device = await joinMeeting(presenter.serverUrl, presenter.meetingId);
    for (let index = first; index < count; index += seats) await draw(device, index, count);
    await device.leave();
  });
  await Promise.all(work);
}
