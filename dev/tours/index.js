// Together the tours reach every screen and state. `npm run screenshots` saves
// each one, and the accessibility test audits each one.
import {tourConnect, tourConnectFailures} from './connect';
import {tourDirectory} from './directory';
import {tourEmptyAccount} from './emptyAccount';
import {tourHeard} from './heard';
import {tourLogbook} from './logbook';
import {tourNets} from './nets';
import {tourOnboarding} from './onboarding';
import {tourReports, tourSettings} from './settings';

export const TOURS = {
  onboarding: tourOnboarding,
  empty: tourEmptyAccount,
  connect: tourConnect,
  failures: tourConnectFailures,
  directory: tourDirectory,
  heard: tourHeard,
  nets: tourNets,
  logbook: tourLogbook,
  settings: tourSettings,
  reports: tourReports,
};
