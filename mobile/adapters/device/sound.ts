import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import type { SoundAdapter } from '@/adapters/sound';
import { SOUND_FILES, type SoundName } from '@/constants/sounds';

const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'duckOthers' } as const;
const VIBRATION_PATTERN_MS = [0, 700, 1100];
const ALARM_RESUME_INTERVAL_MS = 3000;

interface Playback {
  /** Starts or resumes the sound, unless it has been stopped. */
  play(): void;
  /** Releases the player, because expo-audio resumes a paused one in the foreground. */
  stop(): void;
}

function createPlayback(name: SoundName, { isLooping }: { isLooping: boolean }): Playback {
  const player = createAudioPlayer(SOUND_FILES[name]);
  let isStopped = false;

  const playback: Playback = {
    play() {
      if (isStopped || player.playing) return;
      setAudioModeAsync(AUDIO_MODE)
        // iOS can refuse the audio mode during a call, and the sound is still worth attempting.
        .finally(() => {
          if (!isStopped) player.play();
        })
        .catch((error: unknown) => console.warn(`Cannot play the sound with name=${name}`, error));
    },
    stop() {
      if (!isStopped) {
        isStopped = true;
        player.pause();
        player.remove();
        player.release();
      }
    },
  };

  player.loop = isLooping;
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish && !isLooping) playback.stop();
  });
  return playback;
}

let latestPlayback: Playback | undefined;

export const deviceSound: SoundAdapter = {
  startAlarm() {
    const playback = createPlayback('newOrder', { isLooping: true });
    playback.play();
    // expo-audio stays paused after a speaker disconnects or another app takes the audio focus.
    const resumeInterval = setInterval(playback.play, ALARM_RESUME_INTERVAL_MS);
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => {
      clearInterval(resumeInterval);
      playback.stop();
      Vibration.cancel();
    };
  },

  playSound(name) {
    latestPlayback?.stop();
    latestPlayback = createPlayback(name, { isLooping: false });
    latestPlayback.play();
  },
};
