import { getBrushPasses, getPassWidthPt, type BrushPass } from '../../model/brushPasses';
import { getPaintedLayers } from '../../model/disc';
import { getUniformWidthPt } from '../../model/outline';
import type { Layer, Stroke, Transform } from '../../model/records';
import { getSymmetryTransforms } from '../../model/symmetry';
import { countStrokes } from '../../rendering/scene';
import { createSliceScheduler } from '../createSliceScheduler';
import type { TaskOptions } from '../ExportJob';

export interface VectorPath {
  readonly points: Int16Array;
  /** The pass whose envelope is filled; null for a centerline, which is stroked. */
  readonly envelopePass: BrushPass | null;
}

export interface VectorPass {
  readonly pathIndex: number;
  readonly hex: string;
  readonly opacity: number;
  /** Null if the path is filled. */
  readonly strokeWidthPt: number | null;
}

/** The passes of one geometry in one brush and color, in draw order. */
export type VectorSymbol = readonly VectorPass[];

export interface VectorStroke {
  readonly symbolIndex: number;
  readonly transform: Transform;
  readonly symmetryTransforms: readonly Transform[];
}

/** A drawing in which each path and each symbol is defined once, however many copies use it. */
export interface VectorScene {
  readonly paths: readonly VectorPath[];
  readonly symbols: readonly VectorSymbol[];
  /** In draw order. */
  readonly strokes: readonly VectorStroke[];
}

/** A list that holds one item per key. */
class KeyedList<Item> {
  readonly items: Item[] = [];
  private readonly indexByKey = new Map<string, number>();

  getOrAddIndex(key: string, createItem: () => Item): number {
    if (!this.indexByKey.has(key)) this.indexByKey.set(key, this.items.push(createItem()) - 1);
    return this.indexByKey.get(key)!;
  }
}

export async function buildVectorScene(
  layers: readonly Layer[],
  options: TaskOptions,
): Promise<VectorScene> {
  const yieldIfDue = createSliceScheduler(options);
  const paintedLayers = getPaintedLayers(layers);
  const strokeCount = countStrokes(paintedLayers);
  const paths = new KeyedList<VectorPath>();
  const symbols = new KeyedList<VectorSymbol>();
  const strokes: VectorStroke[] = [];

  for (const layer of paintedLayers) {
    const symmetryTransforms = getSymmetryTransforms(layer);
    for (const stroke of layer.strokes) {
      const key = `${stroke.geometry.id} ${stroke.brush} ${stroke.colorIndex}`;
      const symbolIndex = symbols.getOrAddIndex(key, () => createSymbol(stroke, paths));
      strokes.push({ symbolIndex, transform: stroke.transform, symmetryTransforms });
      await yieldIfDue(strokes.length / strokeCount);
    }
  }
  return { paths: paths.items, symbols: symbols.items, strokes };
}

function createSymbol(stroke: Stroke, paths: KeyedList<VectorPath>): VectorSymbol {
  const { id, points } = stroke.geometry;
  const uniformWidthPt = getUniformWidthPt(points);
  return getBrushPasses(stroke).map((pass) => {
    const envelopePass = uniformWidthPt === null ? pass : null;
    const key = envelopePass ? `${id} ${pass.widthScale} ${pass.spreadPt}` : id;
    return {
      pathIndex: paths.getOrAddIndex(key, () => ({ points, envelopePass })),
      hex: pass.hex,
      opacity: pass.opacity,
      strokeWidthPt: uniformWidthPt === null ? null : getPassWidthPt(pass, uniformWidthPt),
    };
  });
}
