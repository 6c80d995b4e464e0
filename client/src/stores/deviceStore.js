import { getHawaiiDate } from '@kakou/core';
import { createStore } from 'zustand/vanilla';

/** Holds the time, Hawaii's date, the connection and whether a screen reader is on. */
export function createDeviceStore({ clock }) {
  function readClock() {
    const now = clock.getNow();
    return { now, today: getHawaiiDate(now) };
  }

  return createStore((set) => ({
    ...readClock(),
    isConnected: true,
    isScreenReaderOn: false,
    setIsScreenReaderOn: (isScreenReaderOn) => set({ isScreenReaderOn }),
    updateTime: () => set(readClock()),
    setIsConnected: (isConnected) => set({ isConnected }),
  }));
}
