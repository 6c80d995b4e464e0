import { randomUUID } from 'expo-crypto';

export const ids = {
  createUuid() {
    return randomUUID();
  },
};
