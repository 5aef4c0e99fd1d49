import { contours } from "d3-contour";
import type { Vector3 } from "three";
import { type SurfaceMesh, sampleAttribute } from "./mesh";
import type { Stroke } from "./scene";

/** Maps a contour ring in grid coordinates to the polylines that lie on the surface. */
function splitRing({ surface, points }: SurfaceMesh, ring: number[][]): Vector3[][] {
  const polylines: Vector3[][] = [[]];
  for (const [column, row] of ring) {
    const u = (column - 0.5) / surface.uCount;
    const v = (row - 0.5) / surface.vCount;
    const isOnSurface = u >= 0 && u <= 1 && v >= 0 && v <= 1 && surface.containsPoint?.(u, v) !== false;
    if (isOnSurface) polylines[polylines.length - 1].push(sampleAttribute(surface, points, u, v));
    else polylines.push([]);
  }
  return polylines.filter((polyline) => polyline.length > 1);
}

/** Returns the isolines normal.z = 0 of `mesh` as outline strokes. */
export function extractSilhouettes(mesh: SurfaceMesh): Stroke[] {
  const { surface, tangentsU, tangentsV } = mesh;
  const { outline } = surface;
  if (!outline) return [];
  const normalDepths = tangentsU.map(({ x, y }, index) => x * tangentsV[index].y - y * tangentsV[index].x);
  return contours()
    .size([surface.uCount + 1, surface.vCount + 1])
    .contour(normalDepths, 0)
    .coordinates.flat()
    .flatMap((ring) => splitRing(mesh, ring))
    .map((points) => ({ ...outline, points, kind: "outline", surface }));
}
