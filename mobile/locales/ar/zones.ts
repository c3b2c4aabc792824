import type { Arabic } from '../types';

export const zones: Arabic<'zones'> = {};
