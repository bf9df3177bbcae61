import { slicePoints } from '../../model/geometry';
import { traceCenterline, traceEnvelope, type PathSink } from '../../model/outline';
import { VALUES_PER_POINT, type Layer } from '../../model/records';
import { composeTransforms, getMatrix } from '../../model/transform';
import { concatenateBytes } from '../concatenateBytes';
import { createSliceScheduler } from '../createSliceScheduler';
import { createStageOptions, type TaskOptions } from '../ExportJob';
import {
  buildVectorScene,
  type VectorPath,
  type VectorScene,
  type VectorSymbol,
} from './buildVectorScene';
import { assertWithinVectorLimit } from './vectorLimit';
import { encodeText, type VectorSyntax } from './VectorSyntax';

const CHUNK_VALUE_COUNT = 200 * VALUES_PER_POINT;

export interface SerializedPath {
  readonly commands: Uint8Array;
  readonly isFilled: boolean;
}

export interface SerializedLayers {
  readonly paths: readonly SerializedPath[];
  readonly symbols: readonly VectorSymbol[];
  /** One symbol reference for each copy of each stroke, in draw order. */
  readonly instances: Uint8Array;
}

/** Writes the bulk of a vector file in time slices. It traces the same outlines as the screen. */
export async function serializeLayers(
  layers: readonly Layer[],
  syntax: VectorSyntax,
  options: TaskOptions,
): Promise<SerializedLayers> {
  const scene = await buildVectorScene(layers, createStageOptions(options, 0, 0.1));
  assertWithinVectorLimit(scene);
  const paths = await serializePaths(scene, syntax, createStageOptions(options, 0.1, 0.8));
  const instances = await serializeInstances(scene, syntax, createStageOptions(options, 0.8, 1));
  return { paths, symbols: scene.symbols, instances };
}

async function serializePaths(
  { paths }: VectorScene,
  syntax: VectorSyntax,
  options: TaskOptions,
): Promise<SerializedPath[]> {
  const yieldIfDue = createSliceScheduler(options);
  const serializedPaths: SerializedPath[] = [];
  for (const [index, path] of paths.entries()) {
    const chunks: Uint8Array[] = [];
    for (let offset = 0; offset < path.points.length; offset += CHUNK_VALUE_COUNT) {
      chunks.push(encodeText(formatPathChunk(path, offset, syntax)));
      await yieldIfDue((index + offset / path.points.length) / paths.length);
    }
    const isFilled = path.envelopePass !== null;
    serializedPaths.push({ commands: concatenateBytes(chunks), isFilled });
  }
  return serializedPaths;
}

/** A chunk is a subpath that starts on the last point of the previous one, so their union has no gap. */
function formatPathChunk(path: VectorPath, offset: number, syntax: VectorSyntax): string {
  const points = slicePoints(path.points, offset, offset + CHUNK_VALUE_COUNT);
  const commands: string[] = [];
  const sink: PathSink = {
    moveTo: (x, y) => commands.push(syntax.formatMoveTo(x, y)),
    lineTo: (x, y) => commands.push(syntax.formatLineTo(x, y)),
    addCircle: (x, y, radius) => commands.push(syntax.formatCircle(x, y, radius)),
    close: () => commands.push(syntax.closeCommand),
  };
  if (path.envelopePass) traceEnvelope(points, path.envelopePass, sink);
  else traceCenterline(points, sink);
  return commands.join('');
}

async function serializeInstances(
  { strokes }: VectorScene,
  syntax: VectorSyntax,
  options: TaskOptions,
): Promise<Uint8Array> {
  const yieldIfDue = createSliceScheduler(options);
  const chunks: Uint8Array[] = [];
  for (const { symbolIndex, transform, symmetryTransforms } of strokes) {
    const instances = symmetryTransforms.map((symmetry) =>
      syntax.formatInstance(symbolIndex, getMatrix(composeTransforms(symmetry, transform))),
    );
    chunks.push(encodeText(instances.join('')));
    await yieldIfDue(chunks.length / strokes.length);
  }
  return concatenateBytes(chunks);
}
