import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { deviceSound } from '@/adapters/device/sound';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
  })),
}));

async function waitForPlayer() {
  await jest.advanceTimersByTimeAsync(0);
  return jest.mocked(createAudioPlayer).mock.results.at(-1)!.value;
}

test('the alarm loops in silent mode, with vibration', async () => {
  deviceSound.startAlarm();
  const player = await waitForPlayer();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('stopping twice releases the player once and ends the vibration', async () => {
  const stopAlarm = deviceSound.startAlarm();
  const player = await waitForPlayer();

  stopAlarm();
  stopAlarm();

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(Vibration.cancel).toHaveBeenCalled();
});

test('an alarm that is stopped before the audio mode is set never plays', async () => {
  deviceSound.startAlarm()();

  expect((await waitForPlayer()).play).not.toHaveBeenCalled();
});

test.each([
  ['releases a single sound', () => deviceSound.playSound('overdue'), 1],
  ['keeps the alarm', () => deviceSound.startAlarm(), 0],
])('the end of the file %s', async (_description, startSound, expectedReleaseCount) => {
  startSound();
  const player = await waitForPlayer();

  player.addListener.mock.lastCall[1]({ didJustFinish: true });

  expect(player.release).toHaveBeenCalledTimes(expectedReleaseCount);
});

test.each([
  ['resumes an alarm that the system paused', false, 2],
  ['does not restart a playing alarm', true, 1],
])('the periodic check %s', async (_description, isPlaying, expectedPlayCount) => {
  deviceSound.startAlarm();
  const player = await waitForPlayer();
  player.playing = isPlaying;

  await jest.advanceTimersByTimeAsync(3000);

  expect(player.play).toHaveBeenCalledTimes(expectedPlayCount);
});
