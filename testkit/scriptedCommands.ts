import { randomUUID } from 'node:crypto';
import type { Point, RoomCommand } from '@paperless/shared';

type CommandOf<Type> = Extract<RoomCommand, { type: Type }>;

export function stroke(length = 2): CommandOf<'stroke'> {
  const points = Array.from({ length }, (): Point => [Math.random(), Math.random()]);
  return {
    type: 'stroke',
    page: 1,
    stroke: { id: randomUUID(), color: '#2563eb', width: 0.01, points },
  };
}

export function question(text = 'Why?'): CommandOf<'question'> {
  return { type: 'question', questionId: randomUUID(), text };
}
