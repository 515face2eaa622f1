import { createStore, type StoreApi } from 'zustand/vanilla';

import { appendReplyText, EMPTY_REPLY_LOG, type ReplyLog } from '@/lib/replyLog';
import type { Services } from '@/services/Services';

import type { ConnectionStore } from './connection';

export interface MonitorState extends ReplyLog {
  clearLines: () => void;
}

export type MonitorStore = StoreApi<MonitorState>;

export function createMonitorStore(
  { roverLink }: Services,
  connection: ConnectionStore,
): MonitorStore {
  const store = createStore<MonitorState>((set) => ({
    ...EMPTY_REPLY_LOG,
    clearLines: () => set(EMPTY_REPLY_LOG),
  }));

  roverLink.onData((text) => store.setState((log) => appendReplyText(log, text, new Date())));

  connection.subscribe(({ state, lastDevice }, previous) => {
    if (lastDevice?.address !== previous.lastDevice?.address) store.getState().clearLines();
    // Text from a new link does not continue a line that the previous link left unfinished.
    else if (state !== previous.state) store.setState({ isLastLineOpen: false });
  });
  return store;
}
