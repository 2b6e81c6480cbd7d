import type { Position } from '@switchback/core';

const STEPS_PER_DEGREE = 1e7;

/** Every node's position in 16 bytes, found by binary search. */
export class NodeTable {
  #ids = new Float64Array(1024);
  #coordinates = new Int32Array(2048);
  #size = 0;
  #sorted = true;

  add(id: number, lon: number, lat: number): void {
    if (this.#size === this.#ids.length) this.#rearrange(this.#size * 2, (i) => i);
    if (this.#size > 0 && id < this.#ids[this.#size - 1]!) this.#sorted = false;
    this.#ids[this.#size] = id;
    this.#coordinates[2 * this.#size] = Math.round(lon * STEPS_PER_DEGREE);
    this.#coordinates[2 * this.#size + 1] = Math.round(lat * STEPS_PER_DEGREE);
    this.#size++;
  }

  #rearrange(capacity: number, sourceOf: (i: number) => number): void {
    const ids = new Float64Array(capacity);
    const coordinates = new Int32Array(2 * capacity);
    for (let i = 0; i < this.#size; i++) {
      const source = sourceOf(i);
      ids[i] = this.#ids[source]!;
      coordinates[2 * i] = this.#coordinates[2 * source]!;
      coordinates[2 * i + 1] = this.#coordinates[2 * source + 1]!;
    }
    this.#ids = ids;
    this.#coordinates = coordinates;
  }

  /** Undefined for a node that the extract lacks. */
  positionOf(id: number): Position | undefined {
    if (!this.#sorted) {
      const order = Uint32Array.from({ length: this.#size }, (_, i) => i).sort(
        (a, b) => this.#ids[a]! - this.#ids[b]!,
      );
      this.#rearrange(this.#size, (i) => order[i]!);
      this.#sorted = true;
    }
    let low = 0;
    for (let high = this.#size - 1; low < high;) {
      const middle = (low + high) >>> 1;
      if (this.#ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    if (this.#ids[low] !== id) return undefined;
    return [
      this.#coordinates[2 * low]! / STEPS_PER_DEGREE,
      this.#coordinates[2 * low + 1]! / STEPS_PER_DEGREE,
    ];
  }
}
