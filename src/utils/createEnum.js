/** Returns a frozen object that maps each of `names` to itself. */
export function createEnum(...names) {
  return Object.freeze(Object.fromEntries(names.map(name => [name, name])));
}
