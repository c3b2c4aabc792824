import type { Arabic } from '../types';

export const orderDetail: Arabic<'orderDetail'> = {};
