/** Receives failures that the visitor has been told about, or that have no caller to reach. */
export const errorReporter = {
  reportError(error) {
    console.warn(error);
  },
};
