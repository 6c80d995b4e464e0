/** A source could not be read. `kind` is 'dead', 'disallowed' (by robots.txt) or 'unreadable'. */
export class SourceError extends Error {
  constructor(kind, message, options) {
    super(message, options);
    this.name = 'SourceError';
    this.kind = kind;
  }
}
