export {deleteAccount, saveProfile} from './handlers/account.js';
export {closeReport, listReports, replyToReport} from './handlers/reports.js';
