import type { Arabic } from '../types';

export const products: Arabic<'products'> = {};
