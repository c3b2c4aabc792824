import type { AlertPermission, PushAdapter } from '@/adapters/push';
import type { SoundAdapter } from '@/adapters/sound';
import { SOUND_FILES, type SoundName } from '@/constants/sounds';

import { PREVIEW_STORAGE_KEYS } from './storageKeys';
import { fakePush } from '../fakePush';

async function grantPermission(): Promise<void> {
  localStorage.removeItem(PREVIEW_STORAGE_KEYS.alertPermission);
}

export const previewPush: PushAdapter = {
  ...fakePush,
  getPermission: async () =>
    (localStorage.getItem(PREVIEW_STORAGE_KEYS.alertPermission) ?? 'granted') as AlertPermission,
  requestPermission: grantPermission,
  openSettings: grantPermission,
};

function playAudio(name: SoundName): HTMLAudioElement {
  const audio = new Audio(SOUND_FILES[name]);
  // A browser refuses to play before the first click on the page.
  audio.play().catch(console.info);
  return audio;
}

/** The `data-alarm` attribute of the body shows end-to-end tests that the alarm is on. */
export const previewSound: SoundAdapter = {
  startAlarm() {
    const audio = playAudio('newOrder');
    audio.loop = true;
    document.body.toggleAttribute('data-alarm', true);
    return () => {
      audio.pause();
      document.body.toggleAttribute('data-alarm', false);
    };
  },
  playSound: playAudio,
};
