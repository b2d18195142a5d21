/** An environment variable of the same name overrides each of these. */
export const PROVIDER_URLS = {
  ALLSTAR_NODES_URL: 'https://allmondb.allstarlink.org/allmondb.php',
  ECHOLINK_LOGINS_URL: 'https://www.echolink.org/logins.jsp',
  BRANDMEISTER_TALKGROUPS_URL: 'https://api.brandmeister.network/v2/talkgroup',
  BRANDMEISTER_MASTERS_URL: 'https://api.brandmeister.network/v2/master',
  TGIF_TALKGROUPS_URL: 'https://api.tgif.network/dmr/talkgroups/json',
  FREEDMR_TALKGROUPS_URL: 'https://console.freedmr.uk/talkgroups/',
  M17_HOSTS_URL: 'https://m17-project.github.io/hostfiles/M17Hosts.json',
  XLX_REFLECTORS_URL: 'http://xlxapi.rlx.lu/api.php?do=GetReflectorList',
  PISTAR_URL: 'https://www.pistar.uk/downloads',
  DVREF_URL: 'https://dvref.com/api/v2',
  CALLOOK_URL: 'https://callook.info',
  HAMDB_URL: 'https://api.hamdb.org/v1',
  RADIOID_URL: 'https://radioid.net/api/dmr/user/',
  QRZ_LOGBOOK_URL: 'https://logbook.qrz.com/api',
};

/** Reads the environment, which Firebase fills from functions/.env. */
export function getSetting(name) {
  return process.env[name] || PROVIDER_URLS[name];
}
