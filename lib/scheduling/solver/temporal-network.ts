// A simple temporal network. Every block holds the latest shift that the constraints allow, so adding a constraint
// only ever moves blocks earlier.

/** Consecutive steps of a dish that move together, because the dish cannot wait between them. */
export type Block = {
  /** `null` on the fixed block, which holds everything that cannot move. */
  dishId: string | null;
  /** Distance from the times in the layout that the network was built from. */
  shiftMs: number;
  minShiftMs: number;
  /** The constraints that have this block as their `anchor`. */
  constraints: Constraint[];
  /** The constraint that last lowered `shiftMs`. */
  cause: Constraint | null;
};

/** Requires `target.shiftMs <= anchor.shiftMs + slackMs`. `depth` is the search decision that added it, if any. */
export type Constraint = { anchor: Block; target: Block; slackMs: number; depth: number | null };

/** An instant that moves with `block`. `time` is its value at a shift of 0. */
export type TimePoint = { block: Block; time: number };

type BlockState = Pick<Block, 'shiftMs' | 'cause'> & { block: Block };

/** An added constraint. `violation` is the constraint at which propagation found the network inconsistent. */
type Addition = { constraint: Constraint; previousStates: BlockState[]; violation: Constraint | null };

export function createFixedBlock(): Block {
  return { dishId: null, shiftMs: 0, minShiftMs: 0, constraints: [], cause: null };
}

export function createBlock(dishId: string): Block {
  return { dishId, shiftMs: Infinity, minShiftMs: -Infinity, constraints: [], cause: null };
}

export function getTime({ block, time }: TimePoint): number {
  return time + block.shiftMs;
}

/** Requires `later − earlier >= minGapMs`. A negative `minGapMs` limits how far `earlier` may follow `later`. */
export function createOrdering(
  earlier: TimePoint,
  later: TimePoint,
  minGapMs = 0,
  depth: number | null = null
): Constraint {
  return { anchor: later.block, target: earlier.block, slackMs: later.time - earlier.time - minGapMs, depth };
}

function propagateConstraint(constraint: Constraint, addition: Addition): void {
  const { anchor, target, slackMs } = constraint;
  const shiftMs = anchor.shiftMs + slackMs;
  if (shiftMs >= target.shiftMs) return;
  const closesNegativeCycle = target === addition.constraint.anchor;
  if (closesNegativeCycle || shiftMs < target.minShiftMs) {
    addition.violation = constraint;
    return;
  }
  addition.previousStates.push({ block: target, shiftMs: target.shiftMs, cause: target.cause });
  target.shiftMs = shiftMs;
  target.cause = constraint;
  for (const next of target.constraints) {
    propagateConstraint(next, addition);
    if (addition.violation) return;
  }
}

export function addConstraint(constraint: Constraint): Addition {
  const addition: Addition = { constraint, previousStates: [], violation: null };
  constraint.anchor.constraints.push(constraint);
  propagateConstraint(constraint, addition);
  return addition;
}

/** Additions must be reverted in the reverse order of their creation. */
export function revertAddition({ constraint, previousStates }: Addition): void {
  constraint.anchor.constraints.pop();
  for (let state = previousStates.pop(); state; state = previousStates.pop()) {
    state.block.shiftMs = state.shiftMs;
    state.block.cause = state.cause;
  }
}

/** The chain or cycle of constraints that leads to `violation`. Valid only until its addition is reverted. */
export function explainViolation(violation: Constraint): Constraint[] {
  const chain: Constraint[] = [];
  for (let link: Constraint | null = violation; link && !chain.includes(link); link = link.anchor.cause)
    chain.push(link);
  return chain;
}
