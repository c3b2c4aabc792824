import type { SoundName } from '@/constants/sounds';

/** Every sound plays in silent mode too. */
export interface SoundAdapter {
  /** Loops the new-order sound with vibration. Returns the function that stops both. */
  startAlarm(): () => void;
  playSound(name: SoundName): void;
}
