import { writeFile } from 'node:fs/promises';

import { Component } from 'react';

/** The native players that are mounted now. */
export const players = [];

export class Video extends Component {
  seek = jest.fn();
  pause = jest.fn();

  componentDidMount() {
    players.push(this);
  }

  componentWillUnmount() {
    players.splice(players.indexOf(this), 1);
  }

  render() {
    return null;
  }
}

let listener;
let sample;
let sampling;

/** The native recorder. It writes `heard` to its file when it is stopped. */
export const recorder = {
  heard: undefined,
  path: undefined,
  setSubscriptionDuration() {},
  addRecordBackListener: added => (listener = added),
  removeRecordBackListener: () => (listener = undefined),
  startRecorder: jest.fn(async path => {
    recorder.path = path;
    sample = { currentPosition: 0 };
    sampling = setInterval(() => listener?.(sample), 400);
  }),
  stopRecorder: jest.fn(() => {
    recorder.fallSilent();
    return writeFile(recorder.path, recorder.heard);
  }),
  reach(seconds) {
    sample = { currentPosition: seconds * 1000, currentMetering: -12 };
    listener(sample);
  },
  /** All that shows of a call on iOS. */
  fallSilent: () => clearInterval(sampling),
};
