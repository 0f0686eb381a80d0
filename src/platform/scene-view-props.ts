import type { SceneCommand, SceneEvent } from '@palace/scene/protocol';
import type { Ref } from 'react';

export interface ScenePort {
  send(command: SceneCommand): void;
}

export interface SceneViewProps {
  ref: Ref<ScenePort>;
  onEvent: (event: SceneEvent) => void;
}
