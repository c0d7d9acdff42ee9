import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { AlarmSound } from '@/lib/model';

import type { SoundPlayer } from './sound-player';

const SOUND_ASSETS: Record<AlarmSound, number> = {
  bell: require('@/assets/sounds/bell.wav'),
  chime: require('@/assets/sounds/chime.wav'),
  timer: require('@/assets/sounds/timer.wav'),
};

export function createDeviceSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | null = null;

  function stopSound(): void {
    player?.pause();
    player?.remove();
    player?.release();
    player = null;
  }

  return {
    stop: stopSound,
    async play(sound, { loop }) {
      stopSound();
      const nextPlayer = createAudioPlayer(SOUND_ASSETS[sound]);
      player = nextPlayer;
      nextPlayer.loop = loop;
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      // `stop` or another `play` may have released the player during the await.
      if (player === nextPlayer) nextPlayer.play();
    },
  };
}
