/** Joins the non-empty `sentences` into a paragraph. */
export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}
