import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import type { SoundAdapter } from '@/adapters/sound';
import { SOUND_FILES, type SoundName } from '@/constants/sounds';

const VIBRATION_PATTERN_MS = [0, 700, 1100];

/**
 * Returns the function that stops the playback. Stopping releases the player, because expo-audio
 * resumes a merely paused one when the app returns to the foreground.
 */
function startPlayback(name: SoundName, { isLooping }: { isLooping: boolean }): () => void {
  const player = createAudioPlayer(SOUND_FILES[name]);
  let isStopped = false;

  function stopPlayback(): void {
    if (!isStopped) {
      isStopped = true;
      player.pause();
      player.remove();
      player.release();
    }
  }

  player.loop = isLooping;
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish && !isLooping) stopPlayback();
  });
  // iOS can refuse the audio mode during a call, and the sound is still worth attempting.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).finally(
    () => {
      if (!isStopped) player.play();
    },
  );
  return stopPlayback;
}

let stopLatestSound: (() => void) | undefined;

export const deviceSound: SoundAdapter = {
  startAlarm() {
    const stopPlayback = startPlayback('newOrder', { isLooping: true });
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => {
      stopPlayback();
      Vibration.cancel();
    };
  },

  playSound(name) {
    stopLatestSound?.();
    stopLatestSound = startPlayback(name, { isLooping: false });
  },
};
