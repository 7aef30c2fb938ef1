/** Adds up weights by key. Ties keep the order of first mention. */
export class Tally<Key> {
  private readonly weights = new Map<Key, number>();
  total = 0;

  add(key: Key, weight: number): void {
    this.weights.set(key, this.of(key) + weight);
    this.total += weight;
  }

  of(key: Key): number {
    return this.weights.get(key) ?? 0;
  }

  forEach(visit: (key: Key, weight: number) => void): void {
    this.weights.forEach((weight, key) => visit(key, weight));
  }

  forEachShare(visit: (key: Key, share: number) => void): void {
    this.weights.forEach((weight, key) => visit(key, weight / this.total));
  }

  ranked(): Key[] {
    return [...this.weights].sort((a, b) => b[1] - a[1]).map((entry) => entry[0]);
  }
}
