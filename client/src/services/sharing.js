import { Share } from 'react-native';

export const sharing = {
  /** Opens the system share sheet. Also resolves if the visitor dismisses it. */
  async shareText(text) {
    await Share.share({ message: text });
  },
};
