import { yieldToEventLoop } from '../model/timeSlices';

const ITEMS_PER_SLICE = 250;

/** Lets input and rendering run between slices of a long list. A short list never yields. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += 1) {
    if (index > 0 && index % ITEMS_PER_SLICE === 0) {
      await yieldToEventLoop();
    }
    visitItem(items[index]!);
  }
}
