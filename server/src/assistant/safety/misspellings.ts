/** A word with one letter dropped, doubled or swapped with the next. The first letter is kept. */
function slipsOf(word: string): string[] {
  return Array.from(word.slice(1), (letter, offset) => {
    const before = word.slice(0, offset + 1);
    const after = word.slice(offset + 2);
    return [
      before + after,
      before + letter + letter + after,
      before + after.charAt(0) + letter + after.slice(1),
    ];
  }).flat();
}

/**
 * Mends slips of the thumb in the given space-separated words. A changed letter is left alone, since it so often
 * makes another word: swollen and stollen, douleur and couleur, duele and huele.
 */
export function spellingMender(words: string): (key: string) => string {
  const meant = new Map(
    words.split(' ').flatMap((word) => slipsOf(word).map((slip) => [slip, word] as const)),
  );
  // Without its last letter a word is often right already: hurts, hurt.
  for (const word of words.split(' ')) meant.delete(word.slice(0, -1));
  return (key) =>
    key.replace(/([a-z])\1{2,}/g, '$1').replace(/[a-z]{4,}/g, (word) => meant.get(word) ?? word);
}
