const channel = new BroadcastChannel('user');

/** Tells the other tabs, which share this one's cookie and cache, who is signed in now. */
export function announceUser(userId: string | null): void {
  channel.postMessage(userId);
}

export function watchAnnouncedUser(onChange: (userId: string | null) => void): void {
  channel.addEventListener('message', ({ data }) => onChange(data));
}
