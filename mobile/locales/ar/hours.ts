import type { Arabic } from '../types';

export const hours: Arabic<'hours'> = {};
