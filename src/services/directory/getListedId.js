/** A directory lists a target without its module letter or DG-ID. */
export function getListedId(targetId) {
  return targetId.replace(/ [A-Z]$|\/\d+$/, '');
}
