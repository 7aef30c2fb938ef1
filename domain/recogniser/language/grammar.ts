import { wordList } from './spelling';

const WORDS_BY_ROLE = {
  stop: `aber sondern jedoch doch dafuer nur allerdings trotzdem obwohl weil denn dass stattdessen
    but however only though although because instead just`,
  comma: ',',
  and: 'und oder sowie bzw u and or nor plus',
  subject: 'ich ick isch wir du sie man i ive we you',
  auxiliary: `kann kannst koennen konnte habe hab hast hat haben hatte hatten bin bist ist sind war waren
    darf durfte muss musste tu tue tun werde wurde kenne kenn hob ho ha ham han hend ko kon kan cha can could have has had is are was were do does did
    know`,
  not: 'nicht nich net ned nit noed nie niemals ungern kaum schlecht not never dont didnt doesnt cant cannot couldnt havent hasnt wont wasnt isnt hardly',
  none: 'kein keine keinen keinem keiner keinerlei koa koan kei keen keene nix nichts weder null hasse no neither nothing none zero hate',
  no: 'nein nee noe nope lernen fehlt fehlen verloren entzogen abgelaufen',
  without: 'ohne ausser ausgenommen without except',
  wish: 'moechte moechten will wollte wuerde wuerd waere interessiere interested want wanna would wish hope',
  yes: 'ja schon gut geht super perfekt fliessend ok okay yes good well fine fluent fluently',
  place: 'im in ins bei beim auf aufm aufs am an at on',
  link: `der die das den dem des ein eine einen einem einer eines ne nen ans von vom mit mitm mitn fuer zu zur zum nach aus
    um ueber per als the a of for with to from by as up out off into`,
  filler: `auch noch sehr so ganz gar ueberhaupt leider wirklich eigentlich echt viel viele oft immer mal
    bisschen bissl etwas wenig gern gerne mich mir dir ihnen mein meine meinen meinem meiner dann da dort frueher
    zwei drei vier fuenf sechs sieben acht neun zehn zwanzig monate zuletzt vorher lang lange jahrelang jahr jahre jahren seit bisher eher richtig besonders halt eben also mehr alles alle
    ihn ihm ihre ihren uns unser unsere unseren sich selbst jeden taeglich manchmal hauptsaechlich danach
    morgens mittags abends lieber
    erfahrung erfahrungen ahnung kenntnisse gelernt anfangen gesucht wanted very really much some bit little lot lots any my
    their me them him her his our then every daily mostly mainly sometimes usually too often always ever yet been years year experience quite all
    two three four five six seven eight nine ten twelve twenty each peoples jede ihr`,
};

/** What a word does in a sentence. Everything that carries meaning of its own is `content`. */
export type Role = keyof typeof WORDS_BY_ROLE | 'content';

const ROLES = new Map(
  Object.entries(WORDS_BY_ROLE).flatMap(([role, words]) =>
    wordList(words).map((word): [string, Role] => [word, role as Role]),
  ),
);

export function roleOf(word: string): Role {
  return ROLES.get(word) ?? 'content';
}

export const VERB_PARTICLES = wordList(
  `zusammen entgegen zurueck weiter heraus herum bereit drauf dran nach fest durch raus rein hoch voll los rum
  bei ein aus auf vor her hin mit weg ab an um zu`,
);
