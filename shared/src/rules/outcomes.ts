// What can happen to a meeting. The journal stores these, so a change here is a change of format.
import type { Choice, Question, ViewState } from '../model';
import type { ServerMessageOf } from '../protocol';
import type {
  Applicant,
  BoardStroke,
  EndedMeeting,
  FormerSeat,
  LiveMeeting,
  Papers,
  Seat,
  VoteRecord,
  WrongPassword,
} from './meeting';

export type OfferOutcome = ServerMessageOf<'handOverAnswer'>['outcome'];

export type LiveOutcome =
  | { type: 'draftFileArrived'; materialId: string }
  | { type: 'opened' }
  | { type: 'papersChanged'; papers: Partial<Papers> }
  | { type: 'passwordMissed'; wrong: WrongPassword; forgetsBefore: number }
  | { type: 'doorSet'; askToAdmit: boolean }
  | { type: 'applicantsChanged'; changed: Applicant[]; goneDeviceIds: string[] }
  | { type: 'seated'; seat: Seat }
  | { type: 'seatChanged'; deviceId: string; change: Partial<Seat> }
  | { type: 'unseated'; former: FormerSeat; forgetsKeyHash?: string }
  | { type: 'commandApplied'; deviceId: string; commandId: string }
  | { type: 'resumed'; socketsSurvived: boolean }
  | { type: 'termStarted'; seq: number }
  | { type: 'viewShown'; view: ViewState; byDeviceId?: string }
  | { type: 'stayedActive' }
  | { type: 'syncForced' }
  | { type: 'highlighted'; highlight: NonNullable<LiveMeeting['highlight']> }
  | { type: 'agendaItemChosen'; agendaItem: number | null }
  | { type: 'pageAdded'; pageId: string }
  | { type: 'pageRemoved'; pageId: string }
  | { type: 'strokeDrawn'; page: number; stroke: BoardStroke }
  | { type: 'strokeUndone'; page: number; strokeId: string; points: number }
  | { type: 'voteOpened'; vote: VoteRecord }
  | { type: 'ballotSet'; deviceId: string; choice: Choice | null }
  | { type: 'voteClosed'; result: NonNullable<VoteRecord['result']> }
  | { type: 'voteWithdrawn'; voteId: string }
  | { type: 'votingSet'; deviceId: string; voting: boolean }
  | { type: 'questionAsked'; question: Question }
  | { type: 'questionAnswered'; questionId: string }
  | { type: 'roleOffered'; offer: NonNullable<LiveMeeting['offer']> }
  | { type: 'offerClosed'; toDeviceId: string; outcome: OfferOutcome }
  | { type: 'rolePassed'; toDeviceId: string }
  | { type: 'breakSet'; until: number }
  | { type: 'countdownSet'; countdown: LiveMeeting['countdown'] };

export type Outcome =
  | LiveOutcome
  | { type: 'ended'; remains: EndedMeeting }
  | { type: 'erasureConfirmed'; keyHash: string; erasedAt: number }
  | { type: 'remainsChanged'; change: Partial<EndedMeeting> };

/** Whether a pulse carries all of these, so that they can be relayed without a commit. */
export function fitsPulse(outcomes: Outcome[]): boolean {
  return outcomes.every(({ type }) => type === 'viewShown' || type === 'stayedActive');
}
