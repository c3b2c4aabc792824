import type { Arabic } from '../types';

export const alerts: Arabic<'alerts'> = {};
