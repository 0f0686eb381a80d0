import { create } from 'zustand';

/**
 * An iPhone has one audio session. Any mounted player, even a paused one, turns it back to
 * playback whenever it changes, so players leave it alone while the microphone has it.
 */
export const useMicrophoneHasSession = create(() => false);
