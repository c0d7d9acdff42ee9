import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import type { AlarmSound } from '@/lib/model';
import { ringingAlarmsAtom } from '@/store/alarms/ringer';

import { useServices } from './use-services';
import { useToast } from './use-toast';

/** Two of the four phrases in each sound file. */
const PREVIEW_DURATION_MS = 5000;

type SoundPreview = { playingSound: AlarmSound | null; playPreview(sound: AlarmSound): void; stopPreview(): void };

export function useSoundPreview(): SoundPreview {
  const store = useStore();
  const { soundPlayer } = useServices();
  const { showToast } = useToast();
  const [playingSound, setPlayingSound] = useState<AlarmSound | null>(null);

  useEffect(() => {
    if (playingSound === null) return;
    const alarmsAtStart = store.get(ringingAlarmsAtom);
    soundPlayer
      .play(playingSound, { loop: false })
      .catch(() => showToast({ message: 'The sound can’t play right now. Try again in a moment.' }));
    const timer = setTimeout(() => setPlayingSound(null), PREVIEW_DURATION_MS);
    return () => {
      clearTimeout(timer);
      // An alarm that began during the preview has taken the player over.
      const alarms = store.get(ringingAlarmsAtom);
      if (!alarms.some((ringing) => ringing.source === 'app' && !alarmsAtStart.includes(ringing))) soundPlayer.stop();
    };
  }, [playingSound, showToast, soundPlayer, store]);

  return { playingSound, playPreview: setPlayingSound, stopPreview: () => setPlayingSound(null) };
}
