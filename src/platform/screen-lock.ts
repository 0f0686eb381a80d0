import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

let holders = 0;

/** Keeps the screen from locking by itself, until the result is called. */
export function holdScreenOn(): () => void {
  holders += 1;
  activateKeepAwake();
  return () => {
    holders -= 1;
    if (holders === 0) deactivateKeepAwake();
  };
}
