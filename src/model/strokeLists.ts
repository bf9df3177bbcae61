import type { Stroke } from './records';

/** Lists that grew from one another by appending only, so that each is a prefix of the longer ones. */
interface AppendChain {
  maxLength: number;
}

// Spares the renderer and autosave a comparison of every stroke after each new one.
const chainByList = new WeakMap<readonly Stroke[], AppendChain>();

export function appendStrokes(strokes: readonly Stroke[], added: readonly Stroke[]): Stroke[] {
  let chain = chainByList.get(strokes);
  // After an undo, the longer lists of the chain continue with other strokes than `added`.
  if (chain?.maxLength !== strokes.length) {
    chain = { maxLength: strokes.length };
    chainByList.set(strokes, chain);
  }
  const result = strokes.concat(added);
  chain.maxLength = result.length;
  chainByList.set(result, chain);
  return result;
}

/** The number of leading strokes that are the same objects in both lists. */
export function countCommonPrefix(first: readonly Stroke[], second: readonly Stroke[]): number {
  const maxCount = Math.min(first.length, second.length);
  const chain = chainByList.get(first);
  if (first === second || (chain && chain === chainByList.get(second))) return maxCount;
  let count = 0;
  while (count < maxCount && first[count] === second[count]) count += 1;
  return count;
}
