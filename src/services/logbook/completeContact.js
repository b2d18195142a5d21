import uuid from 'react-native-uuid';
import {getGridDistanceKm} from '../../utils/gridSquare';
import {omitEmptyFields} from '../../utils/omitEmptyFields';
import {findCountry} from '../lookup/findCountry';

// uuid.v4 concatenates 20 parts, which V8 retains as a tree several times the
// size of the text. toLowerCase returns a flat string.
const generateId = () => uuid.v4().toLowerCase();

/**
 * Returns a contact made of `fields`, its id and what follows from them: country
 * and distance. `homeGrid` stands in for a missing `stationGrid`.
 */
export function completeContact(fields, homeGrid) {
  const contact = omitEmptyFields(fields);
  contact.id ??= generateId();
  if (!contact.dxccCode || !contact.country) {
    const {country, dxccCode} = findCountry(contact.callsign);
    // An imported code outranks today's prefix table.
    if (dxccCode && dxccCode === (contact.dxccCode ?? dxccCode)) {
      contact.dxccCode = dxccCode;
      contact.country ??= country;
    }
  }
  const distanceKm = getGridDistanceKm(
    contact.stationGrid ?? homeGrid,
    contact.grid,
  );
  if (distanceKm !== null) {
    // Rounded down, so that 499.96 km does not earn the 500 km badge.
    contact.distanceKm ??= Math.floor(distanceKm * 10) / 10;
  }
  return contact;
}
