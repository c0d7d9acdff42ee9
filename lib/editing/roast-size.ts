import type { RoastSize } from '../catalog';
import type { Dish } from '../model';

/** `null` for a dish without a weight. */
export function getRoastSize({ weightLb, roastCount = 1 }: Dish): RoastSize | null {
  return weightLb === undefined ? null : { weightLb, roastCount };
}

export function isSameRoastSize(first: RoastSize | null, second: RoastSize | null): boolean {
  return first?.weightLb === second?.weightLb && first?.roastCount === second?.roastCount;
}
