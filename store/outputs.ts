import { startAlarmReconciler } from './alarms/reconciler';
import { startAlarmResponses } from './alarms/responses';
import { startAlarmRinger } from './alarms/ringer';
import type { AppStore } from './app-store';
import { startEntitlementUpdates } from './entitlement';
import { startLocaleUpdates } from './locale';
import { startSharing } from './sharing/subscriber';
import { startSurfacePublisher } from './surfaces/publisher';

/** Keeps something outside the store in step with it, until the returned function is called. */
type StartSubscriber = (store: AppStore) => () => void;

const SUBSCRIBERS: StartSubscriber[] = [
  startEntitlementUpdates,
  startLocaleUpdates,
  startSharing,
  startAlarmReconciler,
  startAlarmRinger,
  startAlarmResponses,
  startSurfacePublisher,
];

export function startOutputs(store: AppStore): () => void {
  const stopFunctions = SUBSCRIBERS.map((startSubscriber) => startSubscriber(store));
  return () => stopFunctions.forEach((stopSubscriber) => stopSubscriber());
}
