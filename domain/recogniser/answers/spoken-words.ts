import { plainSpelling } from '../spelling';

/** An answer's words as they were typed, which patterns in plain spelling can cut. */
export class SpokenWords {
  private readonly plain: string;

  constructor(readonly words: string[]) {
    this.plain = words.map((word) => plainSpelling(word).replace(/[\s.,!?:;…،؟]/g, '')).join(' ');
  }

  static of(text: string): SpokenWords {
    return new SpokenWords(text.normalize('NFC').match(/[^\s,!?:;…،؟]+[,:]?/g) ?? []);
  }

  has(pattern: RegExp): boolean {
    return pattern.test(this.plain);
  }

  /** Those after the first place where the pattern stands. */
  after(pattern: RegExp): SpokenWords | undefined {
    const found = pattern.exec(this.plain);
    return found
      ? new SpokenWords(this.words.slice(this.countUpTo(found.index + found[0].length)))
      : undefined;
  }

  before(pattern: RegExp): SpokenWords {
    const found = pattern.exec(this.plain);
    return found ? new SpokenWords(this.words.slice(0, this.countUpTo(found.index))) : this;
  }

  /** Without any run of these at its start. */
  without(...patterns: RegExp[]): SpokenWords {
    const leading = patterns.find((pattern) => pattern.exec(this.plain)?.index === 0);
    return (leading && this.after(leading)?.without(...patterns)) || this;
  }

  private countUpTo(index: number): number {
    return index === 0 ? 0 : this.plain.slice(0, index).split(' ').length;
  }
}
