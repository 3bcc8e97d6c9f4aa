/** Matches an accessibility label whose first comma-separated parts are `name`. */
export function createLabelPattern(name: string | RegExp) {
  return typeof name === 'string'
    ? new RegExp(`^${RegExp.escape(name)}(, |$)`)
    : name;
}
