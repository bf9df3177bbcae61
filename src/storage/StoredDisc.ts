import type { Geometry, Layer } from '../model/records';
import type { SqlStatement } from '../services/DatabaseService';
import type { DiscRow, LayerRow } from './tables';

export interface StoredGeometry {
  readonly geometry: Geometry;
  readonly referenceCount: number;
}

/** What the database holds of one disc. A save writes only the differences from it. */
export interface StoredDisc {
  /** Null if the row does not exist or is invalid. */
  discRow: DiscRow | null;
  layerRowById: ReadonlyMap<string, LayerRow>;
  layers: readonly Layer[];
  readonly strokePositionById: Map<string, number>;
  readonly geometryById: Map<string, StoredGeometry>;
  /** Quarantines the invalid rows that a load found; runs with the next save. */
  repairs: readonly SqlStatement[];
}

/** The statements of a pending write. */
export interface WritePlan {
  readonly statements: readonly SqlStatement[];
  /** Call after the transaction has committed. Until then, a new plan repeats the changes. */
  markCommitted(): void;
}

/** Returns the state of a disc that has never been saved. */
export function createStoredDisc(): StoredDisc {
  return {
    discRow: null,
    layerRowById: new Map(),
    layers: [],
    strokePositionById: new Map(),
    geometryById: new Map(),
    repairs: [],
  };
}
