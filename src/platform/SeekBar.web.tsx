import type { ReactElement } from 'react';

import type { SeekBarProps } from './sound-types';

const BAR = { width: '100%', height: 48, margin: 0, cursor: 'pointer' };

/** The browser's own slider, which the arrow keys and screen readers can work. */
export function SeekBar({
  label,
  valueText,
  position,
  seconds,
  colour,
  onSeek,
}: SeekBarProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={seconds}
      step="any"
      value={position}
      onChange={event => onSeek(event.currentTarget.valueAsNumber)}
      style={{ ...BAR, accentColor: colour }}
    />
  );
}
