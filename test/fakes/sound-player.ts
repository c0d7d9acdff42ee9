import type { AlarmSound } from '@/lib/model';
import type { SoundPlayer } from '@/services/alarms/sound-player';

type FakeSoundPlayer = SoundPlayer & {
  played: { sound: AlarmSound; loop: boolean }[];
  isPlaying(): boolean;
};

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const played: FakeSoundPlayer['played'] = [];
  let isPlaying = false;
  return {
    played,
    isPlaying: () => isPlaying,
    async play(sound, { loop }) {
      played.push({ sound, loop });
      isPlaying = true;
    },
    stop() {
      isPlaying = false;
    },
  };
}
