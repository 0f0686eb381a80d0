import { VOICE_MAX_SECONDS } from '@palace/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { PickedFile } from '@/platform/files';
import { startRecording, watchDenial } from '@/platform/microphone';
import type { Recording } from '@/platform/sound-types';

import { useScreenOn } from './use-screen-on';
import { useTurnToSound } from './use-turn-to-sound';

/** Stopping takes a moment, and the take must stay within the limit. */
const LAST_SECOND = VOICE_MAX_SECONDS - 0.5;
const SHORTEST_SECONDS = 0.5;
const QUIET_DB = -55;
const LOUD_DB = -12;

export interface Meter {
  seconds: number;
  /** From 0 to 1, the newest last. */
  levels: number[];
}

const AT_REST: Meter = { seconds: 0, levels: Array(24).fill(0) };

const levelOf = (decibels: number): number =>
  Math.min(1, Math.max(0, (decibels - QUIET_DB) / (LOUD_DB - QUIET_DB)));

export interface Recorder {
  phase: 'idle' | 'starting' | 'recording';
  /** Why there is no take, or why it ended by itself. */
  note?: 'denied' | 'unavailable' | 'tooShort' | 'atLimit' | 'interrupted';
  /** A store, so that ten samples a second redraw only the meter. */
  meter: StoreApi<Meter>;
  start: () => void;
  stop: () => void;
}

/** With `onSoFar`, nothing that was said is given up: leaving ends the take as Stop does. */
export function useRecorder(
  onTake: (take: PickedFile) => void,
  onSoFar?: (take: PickedFile) => void,
): Recorder {
  const [phase, setPhase] = useState<Recorder['phase']>('idle');
  const [note, setNote] = useState<Recorder['note']>();
  const [meter] = useState(() => createStore(() => AT_REST));
  const recording = useRef<Recording>(undefined);
  const isGone = useRef(false);
  const { takeTurn } = useTurnToSound();
  useScreenOn(phase === 'recording');

  useEffect(() => watchDenial(isDenied => setNote(isDenied ? 'denied' : undefined)), []);

  async function finish(reason?: Recorder['note']): Promise<void> {
    const running = recording.current;
    if (!running) return;
    recording.current = undefined;
    const take = await running.stop().catch(() => undefined);
    setPhase('idle');
    if (!take) return setNote('unavailable');
    if (!take.bytes || (take.seconds ?? 0) < SHORTEST_SECONDS) return setNote('tooShort');
    setNote(reason);
    onTake(take);
  }

  const handleGone = useEffectEvent(() => {
    if (onSoFar) void finish();
    else recording.current?.stop().catch(() => {});
  });
  useEffect(() => {
    isGone.current = false;
    return () => {
      isGone.current = true;
      handleGone();
    };
  }, []);

  async function start(): Promise<void> {
    takeTurn();
    setPhase('starting');
    setNote(undefined);
    meter.setState(AT_REST);
    const started = await startRecording({
      onSample(seconds, decibels) {
        meter.setState(({ levels }) => ({
          seconds,
          levels: [...levels.slice(1), levelOf(decibels)],
        }));
        if (seconds >= LAST_SECOND) void finish('atLimit');
      },
      onInterrupted: () => finish('interrupted'),
      onSoFar,
    });
    if (typeof started === 'string') {
      setNote(started);
      return setPhase('idle');
    }
    recording.current = started;
    if (isGone.current) await finish();
    else setPhase('recording');
  }

  return { phase, note, meter, start, stop: () => finish() };
}
