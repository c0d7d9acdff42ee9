export { getCapacity, getStepAppliance } from './appliances';
export { buildPlan } from './build-plan';
export { encodeLayout, getPlannedDurationMin, layOutDinner, type DishLayout, type TimedStep } from './layout';
export { findOvenBand } from './oven-plan';
export { canShareOven, getDialTempF, getPreheatMin, getRampMin, hasTemperatureConflict } from './oven-rules';
export { getHold, getWaitPoints, isHeatedStep, isHotHold } from './waits';
