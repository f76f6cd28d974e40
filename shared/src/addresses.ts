import ipaddr from 'ipaddr.js';

const PRIVATE_KINDS = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** The only IP addresses with which the server and the tablet app speak plain HTTP. */
export function isPrivate(address: string): boolean {
  return ipaddr.isValid(address) && PRIVATE_KINDS.includes(ipaddr.process(address).range());
}
