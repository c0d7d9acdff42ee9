// Follows expo-notifications 57: its JavaScript API, SchedulerModule.swift and ExpoSchedulingDelegate.kt.
import { createListeners } from '@/services/listeners';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { HIGH: 6 };
export const AndroidAudioUsage = { ALARM: 4 };

const BUNDLED_SOUNDS = ['default', 'defaultCritical', 'bell.wav', 'chime.wav', 'timer.wav'];

function createState(permissions) {
  return {
    permissions,
    requests: new Map(),
    channels: new Map(),
    categories: new Map(),
    presented: [],
    handler: null,
    lastResponse: null,
    responseListeners: createListeners(),
  };
}

export const mockState = createState(null);

export function resetMock(permissions) {
  Object.assign(mockState, createState(permissions));
}

/** The library accepts a request without permission, and replaces a request with the same identifier. */
export async function scheduleNotificationAsync(request) {
  if (request.trigger.type !== 'date') throw new TypeError('The `trigger` object you provided is invalid.');
  if (!BUNDLED_SOUNDS.includes(request.content.sound))
    throw new Error(`Sound ${request.content.sound} is not bundled.`);
  mockState.requests.set(request.identifier, request);
  return request.identifier;
}

export async function dismissNotificationAsync(identifier) {
  mockState.presented = mockState.presented.filter(({ request }) => request.identifier !== identifier);
}

export const getPermissionsAsync = async () => mockState.permissions;
export const getAllScheduledNotificationsAsync = async () => [...mockState.requests.values()];
export const cancelScheduledNotificationAsync = async (identifier) => void mockState.requests.delete(identifier);
export const getPresentedNotificationsAsync = async () => mockState.presented;
export const setNotificationChannelAsync = async (id, channel) => void mockState.channels.set(id, channel);
export const setNotificationCategoryAsync = async (id, actions) => void mockState.categories.set(id, actions);
export const setNotificationHandler = (handler) => void (mockState.handler = handler);
export const getLastNotificationResponse = () => mockState.lastResponse;
export const clearLastNotificationResponse = () => void (mockState.lastResponse = null);
export const addNotificationResponseReceivedListener = (listener) => ({
  remove: mockState.responseListeners.subscribe(listener),
});
