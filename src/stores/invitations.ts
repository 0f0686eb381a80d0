import { create } from 'zustand';

/** The invitation that was last on screen. While it is unanswered, its reader has put it off. */
export const useLastInvitation = create<{ id?: string }>(() => ({}));
