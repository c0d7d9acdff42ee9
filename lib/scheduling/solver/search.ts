import { findNextConflict, type Conflict, type ConflictModel } from './conflicts';
import type { HotWait } from './dish-constraints';
import {
  addConstraint,
  createOrdering,
  explainViolation,
  getTime,
  revertAddition,
  type Block,
  type Constraint,
} from './temporal-network';

export type SearchSpace = { blocks: Block[]; conflictModel: ConflictModel; hotWaits: HotWait[] };

export type SearchLimits = {
  /** Nodes to spend on finding the first schedule. */
  maxNodeCount: number;
  /** Further nodes to spend on lowering its hot waiting. */
  improvementNodeCount: number;
};

type SearchResult = {
  /** The shifts of `blocks` in the best schedule; `null` if none was found. */
  shiftsMs: number[] | null;
  /** How often each dish took part in a conflict that no ordering resolved. */
  failureCounts: Map<string, number>;
  nodeCount: number;
};

type Branch = { constraint: Constraint; hotWaitMs: number; displacementMs: number };

/** The cost of the current shifts. */
export function getHotWaitMs(hotWaits: HotWait[]): number {
  let totalMs = 0;
  for (const { from, until, weight } of hotWaits) totalMs += weight * Math.max(0, getTime(until) - getTime(from));
  return totalMs;
}

/**
 * The consistent ways to resolve `conflict`, least hot waiting first. The decisions that rule out the other ways are
 * added to `culpritDepths`. Ordering an activity before itself shortens a heated wait to nothing.
 */
function listBranches(
  conflict: Conflict,
  depth: number,
  hotWaits: HotWait[],
  culpritDepths: Set<number | null>
): Branch[] {
  const branches: Branch[] = [];
  for (const earlier of conflict.activities) {
    for (const later of conflict.activities) {
      const constraint = createOrdering(earlier.until, later.from, conflict.gapMs, depth);
      if (constraint.anchor === constraint.target) continue;
      const addition = addConstraint(constraint);
      if (addition.violation) {
        for (const link of explainViolation(addition.violation)) culpritDepths.add(link.depth);
      } else {
        let displacementMs = 0;
        for (const state of addition.previousStates) displacementMs += state.shiftMs - state.block.shiftMs;
        branches.push({ constraint, hotWaitMs: getHotWaitMs(hotWaits), displacementMs });
      }
      revertAddition(addition);
    }
  }
  return branches.sort((a, b) => a.hotWaitMs - b.hotWaitMs || a.displacementMs - b.displacementMs);
}

/**
 * Depth-first search that resolves one conflict per level by ordering two of its activities. It backjumps past
 * decisions that did not cause a dead end, and after the first schedule it continues as branch and bound.
 */
export function searchSchedule({ blocks, conflictModel, hotWaits }: SearchSpace, limits: SearchLimits): SearchResult {
  const result: SearchResult = { shiftsMs: null, failureCounts: new Map(), nodeCount: 0 };
  let nodeLimit = limits.maxNodeCount;
  let bestHotWaitMs = Infinity;

  function recordSchedule(): void {
    if (!result.shiftsMs) nodeLimit = result.nodeCount + limits.improvementNodeCount;
    result.shiftsMs = blocks.map((block) => block.shiftMs);
    bestHotWaitMs = getHotWaitMs(hotWaits);
  }

  function recordFailure({ activities }: Conflict): void {
    for (const { from, until } of activities) {
      const dishId = from.block.dishId ?? until.block.dishId;
      if (dishId !== null) result.failureCounts.set(dishId, (result.failureCounts.get(dishId) ?? 0) + 1);
    }
  }

  /** Returns the depths of the decisions that make this node a dead end. */
  function visitNode(depth: number): Set<number | null> {
    result.nodeCount += 1;
    const culpritDepths = new Set<number | null>();
    const conflict = findNextConflict(conflictModel);
    if (!conflict) {
      recordSchedule();
      return culpritDepths;
    }
    for (const { constraint, hotWaitMs } of listBranches(conflict, depth, hotWaits, culpritDepths)) {
      if (result.nodeCount >= nodeLimit || hotWaitMs >= bestHotWaitMs) break;
      const addition = addConstraint(constraint);
      const childCulpritDepths = visitNode(depth + 1);
      revertAddition(addition);
      if (!result.shiftsMs && !childCulpritDepths.has(depth)) return childCulpritDepths;
      for (const culpritDepth of childCulpritDepths) if (culpritDepth !== depth) culpritDepths.add(culpritDepth);
    }
    recordFailure(conflict);
    return culpritDepths;
  }

  visitNode(0);
  return result;
}
