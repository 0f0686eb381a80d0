/** One at a time under each name, in all tabs together. A tab that closes gives up its turn. */
export async function takeTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request(name, work);
}

export function joinTabs<News>(
  name: string,
  onNews: (news: News) => void,
): { tell: (news: News) => void; leave: () => void } {
  let channel: BroadcastChannel | null = new BroadcastChannel(name);
  channel.onmessage = ({ data }) => onNews(data);
  return {
    tell: news => channel?.postMessage(news),
    leave() {
      channel?.close();
      channel = null;
    },
  };
}
