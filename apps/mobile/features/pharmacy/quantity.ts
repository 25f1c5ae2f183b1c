/** Equal to the resolution of the dose triggers in the pharmacy migration. */
const STEPS_PER_UNIT = 600;

/** Adds without floating-point drift, so that three thirds make one. Stops at zero. */
export function addQuantity(quantity: number, quantityDelta: number): number {
  return Math.max(0, Math.round((quantity + quantityDelta) * STEPS_PER_UNIT)) / STEPS_PER_UNIT;
}
