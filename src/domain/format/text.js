/** Returns "1 dose" or "3 doses". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items) {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the non-empty parts of a secondary line with middle dots. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `sentences` into a paragraph. */
export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}
