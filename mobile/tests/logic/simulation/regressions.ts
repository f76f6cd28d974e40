import type { Step } from './play';

/** Scripts that once failed, shrunk. Unlike a seed, a script outlives a change of the generator. */
export const REGRESSIONS: Record<string, Step[]> = {
  'a seat whose join was never answered goes with its meeting': [
    ['Host', 'killServer', 0, 0],
    ['Bob', 'leave', 0, 150],
    ['Bob', 'join', 0, 9_000],
  ],
  'an upload that is cancelled leaves no file': [['Eve', 'host', 3, 0]],
  'a draft is given up though the first try after a launch fails': [
    ['Eve', 'loseAnswers', 1, 1],
    ['Eve', 'host', 0, 30],
    ['Eve', 'relaunch', 0, 150],
  ],
  'a kill while a seat is being forgotten leaves no key': [
    ['Bob', 'leave', 0, 34],
    ['Bob', 'relaunch', 0, 150],
  ],
  'a gesture that ends after the room has gone leaves nothing': [['Ann', 'leaveMidGesture', 0, 0]],
  'an undone stroke stays gone when a restarted app repeats its queue': [
    ['Ann', 'goDown', 0, 13_000],
    ['Ann', 'scribble', 23, 2_500],
    ['Ann', 'heal', 0, 0],
    ['Ann', 'wake', 0, 150],
    ['Ann', 'relaunch', 0, 150],
  ],
};
