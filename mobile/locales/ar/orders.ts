import type { Arabic } from '../types';

export const orders: Arabic<'orders'> = {};
