import type { AlarmSound } from '@/lib/model';

/** Plays one alarm sound at a time inside the app, also on a muted phone. */
export type SoundPlayer = {
  play(sound: AlarmSound, options: { loop: boolean }): Promise<void>;
  stop(): void;
};
