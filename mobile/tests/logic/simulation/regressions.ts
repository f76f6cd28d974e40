import type { Step } from './play';

/** Scripts that once failed, shrunk. Unlike a seed, a script outlives a change of the generator. */
export const REGRESSIONS: Record<string, Step[]> = {
  'a seat whose join was never answered goes with its meeting': [
    ['Host', 'killServer', 0, 0],
    ['Bob', 'leave', 0, 150],
    ['Bob', 'join', 0, 9_000],
  ],
  'an upload that is cancelled as it finishes leaves no file': [
    ['Ann', 'leave', 0, 150],
    ['Ann', 'slow', 0, 0],
    ['Ann', 'host', 39, 191],
    ['Ann', 'join', 0, 0],
  ],
  'a download that lands after the erasure leaves no folder': [
    ['Ann', 'leave', 0, 150],
    ['Ann', 'slow', 1, 0],
    ['Ann', 'join', 0, 1_400],
    ['Ann', 'leave', 0, 0],
  ],
  'a join that races the recovery of its seat takes no seat for nobody': [
    ['Host', 'killServer', 0, 0],
    ['Ann', 'leave', 0, 150],
    ['Ann', 'join', 0, 150],
    ['Ann', 'kill', 0, 0],
    ['Host', 'restartServer', 0, 0],
    ['Ann', 'slow', 1, 0],
    ['Ann', 'relaunch', 0, 150],
    ['Ann', 'join', 0, 0],
  ],
  'a draft is given up though the first try after a launch fails': [
    ['Eve', 'loseAnswers', 1, 1],
    ['Eve', 'host', 0, 30],
    ['Eve', 'relaunch', 0, 150],
  ],
  'a kill while a seat is being forgotten leaves no key': [
    ['Bob', 'leave', 0, 34],
    ['Bob', 'relaunch', 0, 150],
  ],
  'a gesture that ends after the room has gone leaves nothing': [['Ann', 'leaveMidGesture', 30, 0]],
  'a paper that is purged while it is handed out is taken back': [
    ['Host', 'handOut', 0, 0],
    ['Host', 'purge', 0, 0],
  ],
  'a presenter who turns to a paper as it is withdrawn takes the room along': [
    ['Dee', 'withdrawPaper', 45, 2_500],
    ['Dee', 'present', 13, 3],
    ['Dee', 'handOver', 33, 30],
    ['Ann', 'handOut', 11, 30],
    ['Host', 'withdrawPaper', 39, 1],
    ['Host', 'present', 43, 7],
  ],
  'a restarted app does not repeat a ballot from its cache': [
    ['Host', 'toggleVote', 0, 9_000],
    ['Ann', 'vote', 0, 30],
    ['Ann', 'vote', 1, 30],
    ['Ann', 'scribble', 23, 150],
    ['Ann', 'relaunch', 0, 150],
  ],
  'an undone stroke stays gone when a restarted app repeats its queue': [
    ['Ann', 'goDown', 0, 13_000],
    ['Ann', 'scribble', 23, 2_500],
    ['Ann', 'heal', 0, 0],
    ['Ann', 'wake', 0, 150],
    ['Ann', 'relaunch', 0, 150],
  ],
};
