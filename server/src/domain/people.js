/** Returns the first word of `name`: all that e-mail and lock screens may show of a patient. */
export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

// At most two words of letters, apostrophes and hyphens, each with an optional final period.
const PLAIN_NAME = /^(\p{L}[\p{L}\p{M}'’-]{0,19}\.?(\s|$)){1,2}/u;

/** Returns the start of `name` that can hold no link, number or sentence, or undefined. */
export function toPlainName(name) {
  return PLAIN_NAME.exec(name.trim().replace(/\s+/g, ' '))?.[0].trim();
}
