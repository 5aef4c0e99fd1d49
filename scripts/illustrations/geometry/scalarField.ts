import { type Box3, MathUtils, type Vector2Like } from "three";

const TEXELS_PER_UNIT = 2;

export function computeSegmentDistance(x: number, y: number, start: Vector2Like, end: Vector2Like): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = ((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy || 1);
  const t = projection < 0 ? 0 : Math.min(projection, 1);
  const offsetX = x - start.x - t * dx;
  const offsetY = y - start.y - t * dy;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** A 2D grid of values over the x and y extent of `bounds`. */
export class ScalarField {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly values: Float32Array;
  private readonly left: number;
  private readonly top: number;

  constructor(bounds: Box3, initialValue: number = 0) {
    this.left = bounds.min.x;
    this.top = bounds.min.y;
    this.columnCount = Math.ceil((bounds.max.x - this.left) * TEXELS_PER_UNIT) + 1;
    this.rowCount = Math.ceil((bounds.max.y - this.top) * TEXELS_PER_UNIT) + 1;
    this.values = new Float32Array(this.columnCount * this.rowCount).fill(initialValue);
  }

  getValue(x: number, y: number): number {
    return this.values[this.getIndex(x, y)];
  }

  /** Sets the texels inside `polygon` to 1, by the even-odd rule. */
  fillPolygon(polygon: Vector2Like[]): void {
    for (let row = 0; row < this.rowCount; row++) {
      const y = this.top + row / TEXELS_PER_UNIT;
      const crossings: number[] = [];
      let start = polygon[polygon.length - 1];
      for (const end of polygon) {
        if (start.y <= y !== end.y <= y) crossings.push(MathUtils.mapLinear(y, start.y, end.y, start.x, end.x));
        start = end;
      }
      crossings.sort((first, second) => first - second);
      for (let index = 0; index < crossings.length; index += 2) {
        this.values.fill(1, this.getIndex(crossings[index], y), this.getIndex(crossings[index + 1], y) + 1);
      }
    }
  }

  /** Lowers each texel within `range` of the segment to its signed distance from a capsule of `radius`. */
  mergeCapsuleDistance(start: Vector2Like, end: Vector2Like, radius: number, range: number): void {
    const firstColumn = this.getColumn(Math.min(start.x, end.x) - range);
    const lastColumn = this.getColumn(Math.max(start.x, end.x) + range);
    const lastRow = this.getRow(Math.max(start.y, end.y) + range);
    for (let row = this.getRow(Math.min(start.y, end.y) - range); row <= lastRow; row++) {
      const y = this.top + row / TEXELS_PER_UNIT;
      for (let column = firstColumn; column <= lastColumn; column++) {
        const distance = computeSegmentDistance(this.left + column / TEXELS_PER_UNIT, y, start, end) - radius;
        const index = row * this.columnCount + column;
        if (distance < this.values[index]) this.values[index] = distance;
      }
    }
  }

  private getColumn(x: number): number {
    return MathUtils.clamp(Math.round((x - this.left) * TEXELS_PER_UNIT), 0, this.columnCount - 1);
  }

  private getRow(y: number): number {
    return MathUtils.clamp(Math.round((y - this.top) * TEXELS_PER_UNIT), 0, this.rowCount - 1);
  }

  private getIndex(x: number, y: number): number {
    return this.getRow(y) * this.columnCount + this.getColumn(x);
  }
}
