import { quantity, thousandths, type Decimal } from '@/core/decimal';
import type { StockMovement } from '@/core/records';

export interface MovementWithLevel extends StockMovement {
  levelAfter: Decimal;
}

/**
 * `movements` must be the product's newest, newest first. Levels are derived backwards from `currentLevel`,
 * so a page needs no older history.
 */
export function addRunningLevels(
  movements: readonly StockMovement[],
  currentLevel: Decimal,
): MovementWithLevel[] {
  let level = thousandths(currentLevel);
  return movements.map((movement) => {
    const levelAfter = quantity(level);
    level -= thousandths(movement.qtyDelta);
    return { ...movement, levelAfter };
  });
}
