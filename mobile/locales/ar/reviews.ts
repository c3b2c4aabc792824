import type { Arabic } from '../types';

export const reviews: Arabic<'reviews'> = {};
