// A random prefix per launch and a counter: a merge creates up to 50,000 ids in one call.
const LAUNCH_PREFIX = Date.now().toString(36) + Math.random().toString(36).slice(2, 7);
let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `${LAUNCH_PREFIX}-${idCount.toString(36)}`;
}
