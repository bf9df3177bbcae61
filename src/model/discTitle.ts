export const MAX_TITLE_LENGTH = 60;

/** Returns `text` as one trimmed line of at most `MAX_TITLE_LENGTH` code points. */
export function normalizeTitle(text: string): string {
  const line = text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
  // A code point is at most two UTF-16 units, so this bounds the work on a huge input.
  const codePoints = Array.from(line.slice(0, 2 * MAX_TITLE_LENGTH));
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('').trimEnd();
}

/** Returns "Disc n" with n above every number in `existingTitles`. */
export function createDefaultTitle(existingTitles: readonly string[]): string {
  const numbers = existingTitles.map((title) => Number(/^Disc (\d{1,6})$/.exec(title)?.[1] ?? 0));
  return `Disc ${Math.max(0, ...numbers) + 1}`;
}

/** Returns `title`, or "title (2)", "title (3)" and so on if it is in `existingTitles`. */
export function createUniqueTitle(title: string, existingTitles: readonly string[]): string {
  const usedTitles = new Set(existingTitles);
  let uniqueTitle = title;
  for (let number = 2; usedTitles.has(uniqueTitle); number += 1) {
    uniqueTitle = `${title} (${number})`;
  }
  return uniqueTitle;
}
