export {deleteAccount, saveProfile} from './handlers/account.js';
export {
  getDirectory,
  getDirectoryPage,
  resolveAllStarNode,
} from './handlers/directory.js';
export {uploadContacts} from './handlers/logbook.js';
export {lookUpCallsign, lookUpDmrId} from './handlers/lookup.js';
export {listNets} from './handlers/nets.js';
export {listM17Stations, reportM17Stations} from './handlers/positions.js';
export {closeReport, listReports, replyToReport} from './handlers/reports.js';
