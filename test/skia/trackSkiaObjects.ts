import { Skia } from '@shopify/react-native-skia';

type Method = (this: object, ...args: unknown[]) => unknown;

/** A canvas belongs to its surface or recorder, and the others are plain values. */
const UNOWNED_TYPE_NAMES = ['Canvas', 'Matrix', 'Point', 'Rect', 'RRect'];

const liveObjects = new Map<object, string>();
const wrappedTargets = new WeakSet<object>();

function trackResult(result: unknown): void {
  const typeName = (result as { __typename__?: string } | null)?.__typename__;
  if (!typeName || UNOWNED_TYPE_NAMES.includes(typeName) || liveObjects.has(result!)) return;
  const object = result as { dispose(): void };
  const { dispose } = object;
  liveObjects.set(object, typeName);
  object.dispose = () => {
    liveObjects.delete(object);
    dispose.call(object);
  };
  wrapMethods(Object.getPrototypeOf(object));
}

function wrapMethods(target: object): void {
  if (target === Object.prototype || wrappedTargets.has(target)) return;
  wrappedTargets.add(target);
  for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(target))) {
    if (typeof value !== 'function' || name === 'constructor') continue;
    (target as Record<string, Method>)[name] = function (...args) {
      const result = (value as Method).apply(this, args);
      trackResult(result);
      return result;
    };
  }
}

/**
 * Starts to track each object that Skia returns until it is disposed. Returns a function that
 * lists the type names of those that are not disposed yet.
 */
export function trackSkiaObjects(): () => string[] {
  liveObjects.clear();
  wrapMethods(Skia);
  for (const factory of Object.values(Skia)) {
    if (factory && typeof factory === 'object') wrapMethods(Object.getPrototypeOf(factory));
  }
  return () => [...liveObjects.values()];
}
