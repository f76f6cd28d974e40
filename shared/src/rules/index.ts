export { farewellFor, type Farewell } from './connections';
export { decide, SERVER_ACTOR, type Command } from './decide';
export { reaches, type Decision, type MeetingEvent } from './decision';
export { createDraft, hostKeyHashOf } from './lifecycle';
export { seatOfKey } from './meeting';
export type { Connection, EndedMeeting, LiveMeeting, Meeting, Seat } from './meeting';
export { receiptsOf } from './receipts';
export { nextDeadline } from './timers';
export { admissionOf, listingOf, snapshotFor, statusOf } from './visibility';
