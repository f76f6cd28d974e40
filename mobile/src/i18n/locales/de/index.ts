import clerk from './clerk.json';
import common from './common.json';
import door from './door.json';
import ending from './ending.json';
import failures from './failures.json';
import find from './find.json';
import home from './home.json';
import host from './host.json';
import join from './join.json';
import library from './library.json';
import offline from './offline.json';
import papers from './papers.json';
import room from './room.json';
import tools from './tools.json';
import transfers from './transfers.json';
import viewer from './viewer.json';

export const de = {
  common,
  failures,
  home,
  library,
  host,
  join,
  door,
  offline,
  viewer,
  find,
  room,
  papers,
  tools,
  transfers,
  ending,
  clerk,
};
