import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';

import { createDeviceSoundPlayer } from './device-sound-player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() })),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('@/assets/sounds/bell.wav', () => 1);
jest.mock('@/assets/sounds/chime.wav', () => 2);
jest.mock('@/assets/sounds/timer.wav', () => 3);

beforeEach(() => jest.clearAllMocks());

test('a sound that follows a stop leaves the audio session active', async () => {
  const soundPlayer = createDeviceSoundPlayer();
  await soundPlayer.play('bell', { loop: true });
  soundPlayer.stop();
  await soundPlayer.play('chime', { loop: true });
  expect(setIsAudioActiveAsync.mock.calls.flat()).toEqual([true, false, true]);
});

test('expo-audio does not deactivate the session by itself', async () => {
  await createDeviceSoundPlayer().play('bell', { loop: true });
  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
});

test('a sound that is stopped before it starts never plays', async () => {
  const soundPlayer = createDeviceSoundPlayer();
  const playback = soundPlayer.play('bell', { loop: true });
  soundPlayer.stop();
  await playback;
  expect(createAudioPlayer.mock.results[0].value.play).not.toHaveBeenCalled();
});
