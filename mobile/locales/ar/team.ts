import type { Arabic } from '../types';

export const team: Arabic<'team'> = {};
