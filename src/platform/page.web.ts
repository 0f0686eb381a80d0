import type { Pose } from '@palace/scene/protocol';

const POSE_KEY = 'last-pose';

/** react-native-web presses only buttons with the space bar, not switches and radios. */
export function spaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** Returns a function that puts the keyboard's focus back where it is now. */
export function rememberFocus(): () => void {
  const focused = document.activeElement;
  return () => focused instanceof HTMLElement && focused.focus();
}

/** Has the browser ask before the tab is closed or reloaded, until the result is called. */
export function askBeforeUnload(): () => void {
  const handleUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}

/** A script that failed to load is fetched again only by a new page. */
export function reloadPage(): void {
  location.reload();
}

export function keepPoseForReload(spaceId: string, pose: Pose): void {
  sessionStorage.setItem(POSE_KEY, JSON.stringify({ spaceId, pose }));
}

const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
const wasWalking = load?.type === 'reload' && /\/(rooms|palaces)\//.test(location.pathname);
let beforeReload: { spaceId: string; pose: Pose } | null = wasWalking
  ? JSON.parse(sessionStorage.getItem(POSE_KEY) ?? 'null')
  : null;

/** Where the visitor stood in this space before the page was reloaded. It answers once. */
export function takePoseAfterReload(spaceId: string): Pose | undefined {
  const pose = beforeReload?.spaceId === spaceId ? beforeReload.pose : undefined;
  beforeReload = null;
  return pose;
}
