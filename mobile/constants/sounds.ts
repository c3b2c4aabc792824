export const SOUND_FILES = {
  newOrder: require('@/assets/sounds/new_order.wav'),
  overdue: require('@/assets/sounds/overdue.wav'),
  update: require('@/assets/sounds/update.wav'),
};

export type SoundName = keyof typeof SOUND_FILES;
