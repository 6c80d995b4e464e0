import { getHawaiiDate } from '@kakou/core';
import { createStore } from 'zustand/vanilla';

/** Holds what changes without the visitor's input: the time, Hawaii's date and the connection. */
export function createDeviceStore({ clock }) {
  function readClock() {
    const now = clock.getNow();
    return { now, today: getHawaiiDate(now) };
  }

  return createStore((set) => ({
    ...readClock(),
    isConnected: true,
    updateTime: () => set(readClock()),
    setIsConnected: (isConnected) => set({ isConnected }),
  }));
}
