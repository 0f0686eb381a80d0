const lastTurns = new Map<string, Promise<unknown>>();

/** One at a time under each name. */
export function takeTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastTurns.get(name) ?? Promise.resolve()).then(work);
  const ended: Promise<unknown> = turn
    .catch(() => undefined)
    .then(() => lastTurns.get(name) === ended && lastTurns.delete(name));
  lastTurns.set(name, ended);
  return turn;
}

/** A phone runs the app once, so there is nobody to tell. */
export function joinTabs<News>(
  _name: string,
  _onNews: (news: News) => void,
): { tell: (news: News) => void; leave: () => void } {
  return { tell() {}, leave() {} };
}
