import type { Geometry, Stroke, Transform } from '../model/records';

/** A stroke as it is stored: flat, and without its id and geometry. */
export type StrokeFields = Transform & Pick<Stroke, 'brush' | 'colorIndex' | 'groupId'>;

export function getStrokeFields({ transform, brush, colorIndex, groupId }: Stroke): StrokeFields {
  const { isReflected, scale, rotationDeg, dx, dy } = transform;
  return { isReflected, scale, rotationDeg, dx, dy, brush, colorIndex, groupId };
}

export function restoreStroke(id: string, geometry: Geometry, fields: StrokeFields): Stroke {
  const { isReflected, scale, rotationDeg, dx, dy, brush, colorIndex, groupId } = fields;
  const transform = { isReflected, scale, rotationDeg, dx, dy };
  return { id, geometry, transform, brush, colorIndex, groupId };
}
