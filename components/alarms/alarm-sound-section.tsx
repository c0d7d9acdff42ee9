import type { ReactElement } from 'react';

import { useAlarmStatus } from '@/hooks/use-alarm-status';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useSoundPreview } from '@/hooks/use-sound-preview';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { ALARM_SOUNDS, type AlarmSound } from '@/lib/model';

import { IconButton } from '../icon-button';
import { ListRow } from '../list-row';
import { RowGroup } from '../row-group';
import { Section } from '../section-heading';
import { RadioRow } from '../toggle-rows';
import { getAlarmCopy } from './alarm-copy';
import { AlarmReadinessSheet } from './alarm-readiness-sheet';

const SOUND_COPY: Record<AlarmSound, { name: string; description: string }> = {
  bell: { name: 'Dinner bell', description: 'Bright and clear' },
  chime: { name: 'Chime', description: 'Soft, rising notes' },
  timer: { name: 'Kitchen timer', description: 'For a noisy kitchen' },
};

export function AlarmSoundSection(): ReactElement {
  const { alarmSound } = useSettings();
  const updateSettings = useUpdateSettings();
  const { playingSound, playPreview, stopPreview } = useSoundPreview();
  const status = useAlarmStatus();
  const sheet = useSheet();
  const statusCopy = status && getAlarmCopy(status);

  function selectSound(sound: AlarmSound): void {
    updateSettings({ alarmSound: sound });
    playPreview(sound);
  }

  return (
    <Section title="Alarm sound">
      <RowGroup>
        {ALARM_SOUNDS.map((sound) => {
          const { name, description } = SOUND_COPY[sound];
          const isPlaying = sound === playingSound;
          return (
            <RadioRow
              key={sound}
              title={name}
              subtitle={description}
              isSelected={sound === alarmSound}
              onPress={() => selectSound(sound)}
              action={
                <IconButton
                  icon={isPlaying ? 'pause' : 'play'}
                  iconSize={20}
                  color="accent"
                  accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
                  onPress={() => (isPlaying ? stopPreview() : playPreview(sound))}
                />
              }
            />
          );
        })}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={statusCopy?.icon ?? 'bell'}
          tone={statusCopy?.tone === 'danger' ? 'warning' : statusCopy?.tone}
          title="Check your alarms"
          subtitle={statusCopy?.title}
          onPress={() => sheet.open()}
        />
      </RowGroup>
      <AlarmReadinessSheet controller={sheet} />
    </Section>
  );
}
