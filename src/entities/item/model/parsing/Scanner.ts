/** Consumes a text from its start, one pattern at a time. */
export class Scanner {
  remainder: string;

  constructor(text: string) {
    this.remainder = text;
  }

  /** Returns the text that the start-anchored `pattern` consumed, or ''. */
  consumePattern(pattern: RegExp): string {
    const text = pattern.exec(this.remainder)?.[0] ?? '';
    this.remainder = this.remainder.slice(text.length);
    return text;
  }
}
