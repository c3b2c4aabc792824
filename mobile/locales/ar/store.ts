import type { Arabic } from '../types';

export const store: Arabic<'store'> = {};
