/** Returns the first word of `name`: all that e-mail and lock screens may show of a patient. */
export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}
