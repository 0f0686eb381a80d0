const THIS_COMPUTER = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])[:/]/;
const HOME_NETWORK =
  /^https?:\/\/((10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|[\w.-]+\.local)[:/]/;

/** From where a link can be opened, unless that is anywhere. */
export function reachOf(link: string): 'computer' | 'home' | undefined {
  if (THIS_COMPUTER.test(link)) return 'computer';
  return HOME_NETWORK.test(link) ? 'home' : undefined;
}
