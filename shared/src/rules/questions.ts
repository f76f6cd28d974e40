import { LIMITS } from '../limits';
import type { Question } from '../model';
import { accept, refuse, type MeetingEvent, type RoomRule } from './decision';
import type { LiveMeeting } from './meeting';

function tellAuthorAndPresenter(meeting: LiveMeeting, question: Question): MeetingEvent[] {
  const readers = new Set([question.deviceId, meeting.presenterDeviceId]);
  return [...readers].map((only) => ({ only, message: { type: 'question', question } }));
}

export const askQuestion: RoomRule<'question'> = (meeting, { questionId, text }, seat, now) => {
  if (meeting.questions.some(({ id }) => id === questionId)) return refuse(meeting, 'idTaken');
  if (meeting.questions.length >= LIMITS.questionsPerMeeting)
    return refuse(meeting, 'tooManyQuestions');
  const question: Question = {
    id: questionId,
    deviceId: seat.deviceId,
    authorName: seat.displayName,
    text,
    state: 'new',
    createdAt: now,
  };
  const questions = [...meeting.questions, question];
  return accept({ ...meeting, questions }, ...tellAuthorAndPresenter(meeting, question));
};

export const markAnswered: RoomRule<'questionAnswered'> = (meeting, { questionId }) => {
  const asked = meeting.questions.find(({ id }) => id === questionId);
  if (!asked) return refuse(meeting, 'unknownQuestion');
  const answered: Question = { ...asked, state: 'answered' };
  const questions = meeting.questions.map((question) => (question === asked ? answered : question));
  return accept({ ...meeting, questions }, ...tellAuthorAndPresenter(meeting, answered));
};
