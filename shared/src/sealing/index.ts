export {
  channelKeyContext,
  isConfidential,
  keyHashOf,
  openClientFrame,
  openCredentials,
  openServerFrame,
  sealCredentials,
  sealFrame,
  type Bearer,
} from './confidences';
export {
  conversionOf,
  convertAgenda,
  convertEvent,
  convertInfo,
  convertMaterial,
  convertVote,
  opener,
  sealer,
  type ContentKeys,
} from './fields';
export { keyCheckOf, meetingKeyContext, newKey, recordKeyOf } from './keys';
export { wrappingOn, type KeyPair, type Wrapping } from './wrapping';
