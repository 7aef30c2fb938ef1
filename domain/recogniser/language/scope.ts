import type { Role } from './grammar';
import type { Token } from './tokens';

/** A later one overrules an earlier one. */
const STANCES = ['claimed', 'wished', 'denied', 'unrelated'] as const;

/**
 * How a speaker stands to what a word names. Only `claimed` things are skills they have.
 * `unrelated` ones say nothing about them: another person's skill, a surname, an employer's perk.
 */
export type Stance = (typeof STANCES)[number];

/** The positions of the words that name one thing. */
type Span = number[];

const HARMLESS_NEGATION =
  /^(?:(?:kein|keine|no|not a) problem|nicht (?:nur|schlecht|schlimm)|not (?:only|just|bad)|(?:dont|not) mind|(?:nichts|nix) (?:aus\b|ausser|gegen)|nothing except)/;
const HARMLESS_AFTER =
  /(?:(?:stoert|stoeren) mich (?:\w+ )?nicht|nicht schlecht|(?:nichts|nix|nothing) (?:ausser|except))$/;
const OTHER_PERSON =
  /^(?:meine?|my) (?:mann|frau|bruder|schwester|vater|mutter|sohn|tochter|freund|freundin|onkel|tante|chef|kollege|husband|wife|brother|sister|father|mother|dad|mum|mom|son|daughter|friend|boss) (?:ist|war|kann|hat|arbeitet|macht|faehrt|spricht|kocht|putzt|passt|kuemmert|is|was|can|has|works|does|drives|speaks|cooks|cleans|looks|takes)\b/;
const NAME_OR_RIDE = /^(?:heisse|name ist?|mit dem (?:bus|taxi))\b/;
const NEW_STATEMENT = /^(?:spreche|arbeite|mache|fahre|koche|putze|gut|sehr|speak|work|drive|like|good)$/;
const EMPLOYERS_OFFER = /^(?:wir bieten|we offer|we provide)\b/;
const GERMAN_WILL = /\b(?:ich will|will ich)\b|^will\b/;

function phraseAt(tokens: Token[], from: number, to: number): string {
  return tokens
    .slice(Math.max(0, from), to)
    .map(({ text }) => text)
    .join(' ');
}

class Sentence {
  readonly stances: Stance[];

  constructor(
    private readonly tokens: Token[],
    private readonly spans: Span[],
  ) {
    this.stances = spans.map(() => 'claimed');
    tokens.forEach((token, at) => this.readMarker(token, at));
  }

  private readMarker({ role, text }: Token, at: number): void {
    const ahead = (): string => phraseAt(this.tokens, at, at + 3);
    if (role === 'wish') {
      if (text !== 'will' || GERMAN_WILL.test(phraseAt(this.tokens, at - 1, at + 2)))
        this.mark(this.wished(at), 'wished');
    } else if (role === 'not' || role === 'none' || role === 'no' || role === 'without') {
      const isHarmless =
        HARMLESS_NEGATION.test(ahead()) || HARMLESS_AFTER.test(phraseAt(this.tokens, at - 3, at + 1));
      if (!isHarmless) this.mark(this.negated(at, role), 'denied');
    } else if (/^(?:meine?|my|heisse|name|mit|wir|we)$/.test(text)) {
      if (OTHER_PERSON.test(ahead())) this.mark(this.following(at + 1), 'unrelated');
      if (NAME_OR_RIDE.test(ahead()))
        this.mark(this.spansWithin(at, this.next(at, ['and', 'comma', 'stop', 'subject'])), 'unrelated');
      if (EMPLOYERS_OFFER.test(ahead())) this.mark(this.spansWithin(at, this.offerEnd(at)), 'unrelated');
    }
  }

  /** "Wir bieten" reaches to the end of its sentence, or as a heading to the next heading. */
  private offerEnd(start: number): number {
    const end = this.next(start, ['stop']);
    if (this.next(start + 1, ['content']) < end) return end;
    const nextHeading = this.tokens.findIndex(({ text }, at) => at > end && text === ':');
    return nextHeading < 0 ? this.tokens.length : nextHeading;
  }

  private wished(at: number): Span[] {
    if (this.role(at + 1) !== 'subject') return this.following(at);
    // "Schweißen möchte ich lernen" against "dann möchte ich schweißen".
    return this.spansWithin(at - 2, at).length > 0 ? this.preceding(at) : this.following(at + 1);
  }

  private negated(at: number, role: Role): Span[] {
    if (role === 'no') return this.preceding(at);
    const following = this.following(at);
    if (role === 'without')
      return this.isOnlyException(at) ? [] : this.listFrom(following, this.next(at, ['content']));
    const endsClause = this.clauseEnd(at) <= this.next(at, ['content']);
    if (role === 'none')
      return endsClause
        ? this.preceding(at).filter((span) => !this.isOnlyException(Math.min(...span) - 1))
        : following;
    const inverted = this.followsVerbAndSubject(at) ? this.preceding(at) : [];
    if (inverted.length > 0) return inverted;
    return following.length > 0 ? following : this.preceding(at);
  }

  /** "Außer Excel kann ich nichts" claims Excel. */
  private isOnlyException(at: number): boolean {
    const clause = phraseAt(this.tokens, at, this.next(at, ['stop', 'comma']));
    return /^(?:ausser|except) .*\b(?:nichts|nix|nothing|keine)\b/.test(clause);
  }

  /** What a marker reaches to its right, up to the first thing that is affirmed again. */
  private following(at: number): Span[] {
    const end = this.clauseEnd(at);
    const spans = this.spansWithin(at, end);
    const affirmed = spans.findIndex((span, index) => {
      const after = Math.max(...span) + 1;
      if (/^(?:ja|schon|yes|geht)$/.test(this.tokens[after]?.text ?? '')) return true;
      const opensNextClause =
        after === end && this.role(after) === 'auxiliary' && this.role(after + 1) === 'subject';
      const hasDegree = /^(?:bisschen|etwas|gut|little)$/.test(
        this.tokens[Math.min(...span) - 1]?.text ?? '',
      );
      return index > 0 && (opensNextClause || hasDegree || this.role(after) === 'yes');
    });
    return affirmed < 0 ? spans : spans.slice(0, affirmed);
  }

  /** Dictation has no punctuation, so a new subject or auxiliary ends a clause too. */
  private clauseEnd(marker: number): number {
    let hasContent = false;
    for (let at = marker + 1; ; at++) {
      const role = this.role(at);
      if (role === 'stop' || role === 'subject' || (role === 'auxiliary' && hasContent)) return at;
      if (role === 'and' && !(hasContent && this.continuesAfterAnd(marker, at))) return at;
      if (role === 'comma' && !(hasContent && this.continuesWithOr(at))) return at;
      hasContent ||= role === 'content';
    }
  }

  /** "Kein" is said anew for each thing, except after a preposition: "keine Erfahrung mit Excel und Word". */
  private continuesAfterAnd(marker: number, and: number): boolean {
    if (NEW_STATEMENT.test(this.tokens[and + 1]?.text ?? '')) return false;
    const isAfterKein = this.tokens[and]?.text === 'und' && this.tokens[marker]?.text.startsWith('kein');
    return !isAfterKein || this.next(marker, ['link', 'place']) < and;
  }

  private continuesWithOr(comma: number): boolean {
    const end = this.next(comma, ['and', 'stop', 'subject', 'auxiliary', 'filler']);
    return /^(?:oder|or|nor|noch)$/.test(this.tokens[end]?.text ?? '');
  }

  /** What a marker at the end of its clause refers to: "Kasse nicht", "Excel und Word kann ich nicht". */
  private preceding(marker: number): Span[] {
    let hasVerb = false;
    for (let at = marker - 1; at >= 0; at--) {
      const nearest = this.spansWithin(at - 1, at + 1);
      if (nearest.length > 0) return hasVerb ? (this.openingList(at) ?? nearest) : nearest;
      const role: Role = this.isFiniteVerb(at) && !hasVerb ? 'auxiliary' : this.role(at);
      if (role === 'stop' || role === 'comma' || role === 'and' || role === 'content') break;
      if (role === 'subject' && (hasVerb || this.tokens[at]?.text === 'i')) break;
      hasVerb ||= role === 'auxiliary';
    }
    return [];
  }

  private isFiniteVerb(at: number): boolean {
    return (
      this.role(at) === 'content' && /^(?!weiss )\w+ (?:ich|mir)$/.test(phraseAt(this.tokens, at, at + 2))
    );
  }

  /** The list that ends here, if its clause begins with it. */
  private openingList(end: number): Span[] | undefined {
    let at = end;
    while (['content', 'and', 'link', 'place'].includes(this.role(at))) at--;
    return ['stop', 'comma'].includes(this.role(at)) ? this.spansWithin(at, end + 1) : undefined;
  }

  /** The things listed from a position on: "ohne Schein Stapler gefahren" denies the licence only. */
  private listFrom(spans: Span[], start: number): Span[] {
    const end = spans.findIndex(
      (span) => !span.includes(start) && this.role(Math.min(...span) - 1) !== 'and',
    );
    return end < 0 ? spans : spans.slice(0, end);
  }

  private followsVerbAndSubject(marker: number): boolean {
    let at = marker - 1;
    while (this.role(at) === 'filler') at--;
    return this.role(at) === 'subject' && this.role(at - 1) === 'auxiliary';
  }

  private spansWithin(after: number, before: number): Span[] {
    return this.spans
      .filter((span) => span.some((at) => at > after && at < before))
      .sort((a, b) => Math.min(...a) - Math.min(...b));
  }

  private next(after: number, roles: Role[]): number {
    let at = after + 1;
    while (at < this.tokens.length && !roles.includes(this.role(at))) at++;
    return at;
  }

  private role(at: number): Role {
    return this.tokens[at]?.role ?? 'stop';
  }

  private mark(spans: Span[], stance: Stance): void {
    for (const span of spans) {
      const index = this.spans.indexOf(span);
      if (STANCES.indexOf(stance) > STANCES.indexOf(this.stances[index] ?? 'claimed'))
        this.stances[index] = stance;
    }
  }
}

/** Tells for each of the things that a text names whether it is claimed, wished for or denied. */
export function stancesOf<Thing>(
  tokens: Token[],
  things: Thing[],
  spanOf: (thing: Thing) => Span,
): (thing: Thing) => Stance {
  const { stances } = new Sentence(tokens, things.map(spanOf));
  return (thing) => stances[things.indexOf(thing)] ?? 'claimed';
}
