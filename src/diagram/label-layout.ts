import { getOverlapArea, type Rect } from "./geometry";

// Cost per square point of overlap. Leaving the viewport costs the same as a reserved rectangle.
const RESERVED_WEIGHT = 1000;
const PENALIZED_WEIGHT = 1;

/** Greedy collision avoidance for the labels within `viewport`. */
export function createLabelLayout(viewport: Rect) {
  const obstacles: { rect: Rect; weight: number }[] = [];

  function getCost(candidate: Rect): number {
    const clippedArea = candidate.width * candidate.height - getOverlapArea(candidate, viewport);
    let cost = clippedArea * RESERVED_WEIGHT;
    for (const { rect, weight } of obstacles) cost += getOverlapArea(candidate, rect) * weight;
    return Math.round(cost);
  }

  /** Adds an obstacle that labels must not overlap. */
  function reserveRect(rect: Rect) {
    obstacles.push({ rect, weight: RESERVED_WEIGHT });
  }

  /** Adds an obstacle that labels may overlap if no candidate is free. */
  function penalizeRect(rect: Rect) {
    obstacles.push({ rect, weight: PENALIZED_WEIGHT });
  }

  /** Reserves and returns the lowest-cost of `candidates`. Ties go to the lowest index. */
  function allocateRect(candidates: readonly Rect[]): Rect {
    let best = { rect: viewport, cost: Infinity };
    for (const rect of candidates) {
      const cost = getCost(rect);
      if (cost < best.cost) best = { rect, cost };
      if (cost === 0) break;
    }
    reserveRect(best.rect);
    return best.rect;
  }

  return { reserveRect, penalizeRect, allocateRect };
}

export type LabelLayout = ReturnType<typeof createLabelLayout>;
