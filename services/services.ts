import type { CreateId } from '@/lib/model';

import type { AlarmScheduler } from './alarms/alarm-scheduler';
import type { SoundPlayer } from './alarms/sound-player';
import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { KeepAwake } from './keep-awake';
import type { KeyValueStorage } from './key-value-storage';
import type { Lifecycle } from './lifecycle';
import type { Locale } from './locale';
import type { Network } from './network';
import type { PlanShare } from './plan-share/plan-share';
import type { ShareSheet } from './share-sheet/share-sheet';
import type { Surfaces } from './surfaces/surfaces';
import type { TextFiles } from './text-files/text-files';

/** Everything that the app needs from the device. An entry point creates one of these and passes it to `Root`. */
export type Services = {
  alarmScheduler: AlarmScheduler;
  billing: Billing;
  clock: Clock;
  createId: CreateId;
  dateTimePicker: DateTimePicker;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  locale: Locale;
  network: Network;
  planShare: PlanShare;
  shareSheet: ShareSheet;
  soundPlayer: SoundPlayer;
  storage: KeyValueStorage;
  surfaces: Surfaces;
  textFiles: TextFiles;
};
