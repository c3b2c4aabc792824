import type { Arabic } from '../types';

export const account: Arabic<'account'> = {};
