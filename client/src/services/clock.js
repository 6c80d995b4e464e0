export const clock = {
  getNow() {
    return new Date();
  },
};
