export const PRESSED_SCALE = 0.97;
export const SPRING_CONFIG = { damping: 32, stiffness: 420, mass: 1 } as const;
export const FADE_DURATION_MS = 220;
