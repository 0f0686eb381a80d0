// What a browser's page has and a phone app has not. The web twin explains each.
import type { Pose } from '@palace/scene/protocol';

export function spaceKeyProps(_onPress: () => void): object {
  return {};
}

export function rememberFocus(): () => void {
  return () => {};
}

export function askBeforeUnload(): () => void {
  return () => {};
}

export function reloadPage(): void {}

export function keepPoseForReload(_spaceId: string, _pose: Pose): void {}

export function takePoseAfterReload(_spaceId: string): Pose | undefined {
  return undefined;
}
