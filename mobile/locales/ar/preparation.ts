import type { Arabic } from '../types';

export const preparation: Arabic<'preparation'> = {};
