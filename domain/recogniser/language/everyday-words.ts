import { wordList } from './spelling';

/** Names of skills that are also everyday words. They count only in a text about work, or all alone. */
export const AMBIGUOUS_WORDS = new Set(
  wordList(`warten gewartet word office outlook zoom python java telefon computer pc roboter robot drehen
  gedreht packen gepackt streichen gestrichen messen wiegen empfang werbung zoll einkauf budget suppen torten
  teig waesche garderobe massage jagd kran bagger traktor lkw transporter grill buffet sushi cocktails tapete
  polish till truck reports soup sauce dough juice plastic sales reservation wig lan mig flex ameise service pflege
  handel absatz verwaltung heizung holz metall blech akten geschirr rechnung rechnungen werkzeuge laptop
  lebensmittel bekleidung umzug chemie mathe rechnen reiben senken kehren mischen malen kleben beschwerden
  schicht transport ausbau entwurf schild schilder pflanzen einkaeufe tippen drucken pressen heften fuegen
  trocknen kanten schmelzen packe sortieren emails waschen loehne gehaelter calendar calendars pick wellness
  dement texten abschlusspruefung pfand kitten croissants knoedel spaetzle strudel krankenversicherung
  krankengeld newsletter rohrbruch reception complaints mietvertrag computerprobleme internetprobleme
  salate cappuccino espresso heizkoerper rasieren rasiert hecken promotion regale ausfahren dishes shelves
  rasen deko silikon tresor elektro stemmen gardens brakes`),
);

/** Things that everyone handles now and then. One of them, or one's own, is no work: "ich habe ein Foto gemacht". */
export const PRIVATE_THINGS = new Set(
  wordList(`foto bild video flug reise runde angebot bestellung mail email brief termin fehler daten adresse
  passwort rechnung formular antrag photo picture flight trip order letter appointment data details address
  password bill bills form homework`),
);

/** Goods that stand for selling them, but only in a text that names nothing else: "Schuhe", not "Schuhe verpackt". */
export const GOODS =
  wordList(`lebensmittel lebensmitteln nahrungsmittel suesswaren backwaren obst gemuese kaese kaffee tee getraenke
  spirituosen weine textilien bekleidung schuhe lederwaren buecher zeitschriften moebel fahrraeder uhren schmuck
  blumen arzneimittel spielwaren ersatzteile fleischwaren wurstwaren tiefkuehlkost zeitungen lampen leuchten brillen
  autoteile haushaltswaren elektroartikel sportartikel kosmetika konserven teppiche gardinen matratzen`);

/** Words that show that a text is about the speaker's work or abilities. */
export const WORK_CUES = new Set(
  wordList(`kann konnte kenne kenn beherrsche spreche arbeite arbeiten gearbeitet jobbe gejobbt ausgeholfen
  taetig beschaeftigt angestellt zustaendig beruf beruflich job ausbildung lehre praktikum gelernt erfahrung
  gekuemmert kuemmere verantwortlich aufgaben responsible duties
  kenntnisse jahr jahre jahren jahrelang monate frueher can know speak work worked working experience
  experienced skills trained years months`),
);

/** Words that show that a text is about the day, not about what someone can do. */
export const CHAT_CUES = new Set(
  wordList(`heute gestern morgen gleich nachher vorhin gerade grad moment kaputt lecker wetter regnet hunger
  muede urlaub trinke esse gehe schaue gucke spinnt kostet kosten geburtstag witz warum wieso wo wann today
  yesterday tomorrow tonight broken delicious weather raining hungry tired holiday vacation eating drinking
  watching birthday joke why where`),
);

/** Praise for a person, which names neither a skill nor a trade. */
export const TRAITS = new Set(
  wordList(`puenktlich zuverlaessig freundlich fleissig motiviert flexibel belastbar teamfaehig ehrlich
  ordentlich schnell selbststaendig selbstaendig kreativ guter gute netter nette harter schneller fleissiger
  fleissige zuverlaessiger zuverlaessige ruhiger junger teamplayer allrounder honest reliable friendly punctual
  motivated flexible hard fast quick great excellent player learner`),
);

/** Everyday words that look like a form or a typo of a catalogue word. They are taken only as they stand. */
export const EVERYDAY_WORDS = new Set([
  ...CHAT_CUES,
  ...TRAITS,
  ...wordList(`hallo danke dankeschoen vielen bitte tschuess servus gruezi gruesse wiedersehen entschuldigung
  guten schoen schoene schoenes schoenen abend tag nacht mahlzeit feierabend wochenende montag dienstag
  mittwoch donnerstag freitag samstag sonntag montags weiss heisse egal genau stimmt klar sicher vielleicht
  natuerlich irgendwas irgendwie verschiedenes vieles viele weiter zurueck spaeter fertig hilfe test beispiel
  frage antwort abbrechen loeschen ueberspringen nochmal einverstanden verstanden verstehe verstand
  funktioniert interessant ausgezeichnet schlechte schlechter schlechten billig braun aktiv aktiviert
  sauber wunderbar schwer wieder lieber besser selber sauer hier vollzeit teilzeit minijob deutschland
  arbeitslos arbeitssuchend rentner rentnerin schueler
  schuelerin student studentin anfaenger anfaengerin quereinsteiger quereinsteigerin auslaender deutscher
  deutsche deutschen verheiratet muessen muesste wuerden wurden worden geworden wussten wissen vergessen
  vermissen vermisst gehoert warte wartet wartest wartete gegenwart naehe naeher alter mist muell lachen
  fliegen fliehen fliessen fliesst spueren spielen spieler schwitzen schmeissen scheisse verlaufen laufen kaufen
  einkaufen besorgen besorgt bedanken bewahren bewerben bewerbung bewaehrung schalten einschalten ausschalten
  aussteigen aussagen verschieben vertreten betreiben ausleihen verleihen gratulieren verzeihung verfuegung
  warnung reaktion genehmigung begegnung rueckzug knochen kuchen bohnen schulter berg berge herd dose sorte
  schale maske tank tunnel zimmer teller fisch fische fleisch saenger turnier wecker kassel italien polen
  krankenkasse sparkasse pflegekasse familienkasse fussball fernsehen hausaufgaben frank mike bill verwenden verwendet
  verwende meisten meistens geboren druck zeitdruck blutdruck schmerzen verhalten spanien handeln handelt
  massnahmen tipp tipps mangel kasten geschichte geschichten typen bank rueckkehr kannten aussicht aushalten
  beschweren kennzeichen eintreten einwaende absichten liefen fielen steige steuer steuern hammer code lappen
  duerfte gelaende haustuer wurst eingekauft ausbildung stau text salat rase rast
  geschaeftsleitung geschaeftsfuehrung liste listen regal weise dokumentiert
  hello hey hi what whats how wie wer thanks thank please sorry goodbye morning evening night nice awesome cool sure maybe
  later whatever something anything everything help skip next back cancel continue example question answer
  over after other better second unemployed retired beginner career most side sort order
  forward earth mess bear cost costs coast account market source received receive remove removed message
  password relationship sleeping singing singer wearing woke kept rode toilet medical words type types
  handle prefer biggest fond bleeding beaten reported picked orders
  germany russia spelling failing nails rails dish stock`),
]);
