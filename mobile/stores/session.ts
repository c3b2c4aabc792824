import { create } from 'zustand';

interface Session {
  token: string;
  userId: string;
}

/** Written only by `services/session`. */
export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));
