const MAX_SENTENCE_COUNT = 50;

/** Formats `sentences` as the paragraphs of a dialog. */
export function joinSentences(sentences: readonly string[]): string {
  const omittedCount = sentences.length - MAX_SENTENCE_COUNT;
  const summary = omittedCount > 0 ? [`And ${omittedCount} more like these.`] : [];
  return [...sentences.slice(0, MAX_SENTENCE_COUNT), ...summary].join('\n\n');
}
