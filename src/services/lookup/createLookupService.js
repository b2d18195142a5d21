import {getBaseCallsign} from '../../utils/callsign';
import {getGridDistanceKm} from '../../utils/gridSquare';
import {findCountry, loadCountryFiles} from './findCountry';

const MAX_CACHE_SIZE = 2000;

/** Callsign and DMR ID look-ups. Neither rejects: each falls back to what is known offline. */
export function createLookupService({callFunction, getProfile}) {
  const responsesByRequest = new Map();

  /** Failures are not cached. */
  function callCached(name, request) {
    const key = JSON.stringify(request);
    if (!responsesByRequest.has(key)) {
      if (responsesByRequest.size === MAX_CACHE_SIZE) {
        responsesByRequest.clear();
      }
      const response = callFunction(name, request);
      responsesByRequest.set(key, response);
      response.catch(() => responsesByRequest.delete(key));
    }
    return responsesByRequest.get(key);
  }

  const getCountry = callsign => findCountry(callsign).country ?? null;

  return {
    getCountry,
    /** Blocks the thread once, so it is called before audio starts. */
    loadCountries: loadCountryFiles,
    lookUpDmrId: dmrId => callCached('lookUpDmrId', {dmrId}).catch(() => null),

    async lookUpCallsign(text) {
      const callsign = getBaseCallsign(text);
      let station = null;
      let errorCode = null;
      try {
        station = await callCached('lookUpCallsign', {callsign});
      } catch (error) {
        errorCode = error.code;
      }
      const country = getCountry(text);
      // F/HB9XYZ is not at the home address that the look-up gives.
      const home = country === getCountry(callsign) ? station : null;
      const grid = home?.grid ?? null;
      return {
        callsign,
        name: station?.name ?? null,
        grid,
        country: country ?? home?.country ?? null,
        location: home?.location ?? null,
        distanceKm: getGridDistanceKm(getProfile().gridSquare, grid),
        source: station?.source ?? null,
        errorCode,
      };
    },
  };
}
