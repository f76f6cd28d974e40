import { LIMITS } from '../limits';
import { accept, refuse, type Rule } from './verdict';

export const askQuestion: Rule<'question'> = (meeting, { questionId: id, text }, seat, now) => {
  if (meeting.questions.some((question) => question.id === id)) return refuse('idTaken');
  if (meeting.questions.length >= LIMITS.questionsPerMeeting) return refuse('tooManyQuestions');
  const { deviceId, displayName: authorName } = seat;
  return accept({
    type: 'questionAsked',
    question: { id, deviceId, authorName, text, state: 'new', createdAt: now },
  });
};

export const markAnswered: Rule<'questionAnswered'> = (meeting, { questionId }) =>
  meeting.questions.some(({ id }) => id === questionId)
    ? accept({ type: 'questionAnswered', questionId })
    : refuse('unknownQuestion');
