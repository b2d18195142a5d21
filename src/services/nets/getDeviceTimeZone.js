import moment from 'moment-timezone';

/** The IANA name of the device's zone. moment.tz.guess alone reports UTC as Africa/Abidjan. */
export function getDeviceTimeZone() {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  return timeZone && moment.tz.zone(timeZone) ? timeZone : moment.tz.guess();
}
