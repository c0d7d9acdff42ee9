import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';

import type { AlarmSound } from '@/lib/model';

import type { SoundPlayer } from './sound-player';

const SOUND_ASSETS: Record<AlarmSound, number> = {
  bell: require('@/assets/sounds/bell.wav'),
  chime: require('@/assets/sounds/chime.wav'),
  timer: require('@/assets/sounds/timer.wav'),
};

/**
 * Activates and deactivates the audio session itself. On iOS, expo-audio would deactivate it shortly after a pause
 * unless another sound is already playing, which silences a replacement that is still loading.
 */
export function createDeviceSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | null = null;

  function releasePlayer(): void {
    player?.pause();
    player?.remove();
    player?.release();
    player = null;
  }

  return {
    stop() {
      if (!player) return;
      releasePlayer();
      // Restores the volume of other apps. iOS reports an error if output was still running, and deactivates anyway.
      setIsAudioActiveAsync(false).catch(() => undefined);
    },
    async play(sound, { loop }) {
      releasePlayer();
      const nextPlayer = createAudioPlayer(SOUND_ASSETS[sound], { keepAudioSessionActive: true });
      player = nextPlayer;
      nextPlayer.loop = loop;
      await Promise.all([
        setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
        setIsAudioActiveAsync(true),
      ]);
      // `stop` or another `play` may have released the player during the await.
      if (player === nextPlayer) nextPlayer.play();
    },
  };
}
