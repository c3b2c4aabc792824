import type { Arabic } from '../types';

export const finance: Arabic<'finance'> = {};
