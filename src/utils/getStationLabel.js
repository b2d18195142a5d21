/** Returns the callsign, else the talker alias, else the DMR ID, else null. */
export function getStationLabel({callsign, alias, dmrId}) {
  return callsign ?? alias ?? dmrId?.toString() ?? null;
}
