import { create } from 'zustand';

/** After deleting the account, a last page says so in place of Welcome. */
export const useFarewell = create(() => ({ isShown: false }));
