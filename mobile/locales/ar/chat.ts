import type { Arabic } from '../types';

export const chat: Arabic<'chat'> = {};
