import type { Language } from '../language';

export const ROLES: Language['roles'] = {
  stop: 'aber sondern jedoch doch dafuer nur allerdings trotzdem obwohl weil denn dass stattdessen',
  and: 'und sowie u plus',
  or: 'oder bzw',
  subject: 'ich ick isch wir du sie man',
  auxiliary: `kann kannst koennen konnte habe hab hast hat haben hatte hatten bin bist ist sind war waren darf
    durfte muss musste tu tue tun werde wurde kenne kenn hob ho ha ham han hend ko kon kan cha`,
  not: 'nicht nich net ned nit noed nie niemals ungern kaum schlecht',
  none: 'kein keine keinen keinem keiner keinerlei koa koan kei keen keene nix nichts weder null hasse',
  no: 'nein nee noe lernen fehlt fehlen verloren entzogen abgelaufen',
  without: 'ohne ausser ausgenommen',
  wish: 'moechte moechten will wollte wuerde wuerd waere interessiere',
  yes: 'ja schon gut geht super perfekt fliessend ok okay',
  place: 'im in ins bei beim auf aufm aufs am an',
  link: `der die das den dem des ein eine einen einem einer eines ne nen ans von vom mit mitm mitn fuer zu zur
    zum nach aus um ueber per als`,
  filler: `auch noch sehr so ganz gar ueberhaupt leider wirklich eigentlich echt viel viele oft immer mal
    bisschen bissl etwas wenig gern gerne mich mir dir ihnen mein meine meinen meinem meiner dann da dort
    frueher zwei drei vier fuenf sechs sieben acht neun zehn zwanzig monate zuletzt vorher lang lange jahrelang
    jahr jahre jahren seit bisher eher richtig besonders halt eben also mehr alles alle aller ihn ihm ihr ihre ihren
    uns unser unsere unseren sich selbst jede jeden taeglich manchmal hauptsaechlich danach morgens mittags
    abends lieber erfahrung erfahrungen ahnung kenntnisse lust gelernt anfangen gesucht momentan aktuell derzeit
    zurzeit jetzt damals zuvor nebenbei`,
};

const ABOUT_THE_DAY = `heute gestern morgen gleich nachher vorhin gerade grad moment kaputt lecker wetter regnet hunger
  muede urlaub trinke esse gehe schaue gucke spinnt kostet kosten geburtstag witz warum wieso wo wann`;

export const LISTED_MARKS: Language['marks'] = {
  everyday: `${ABOUT_THE_DAY}
    puenktlich zuverlaessig freundlich fleissig motiviert flexibel belastbar teamfaehig ehrlich
    ordentlich schnell selbststaendig selbstaendig kreativ guter gute hohe netter nette harter schneller
    fleissiger fleissige zuverlaessiger zuverlaessige ruhiger junger teamplayer allrounder hallo danke
    dankeschoen vielen bitte tschuess servus gruezi gruesse wiedersehen entschuldigung guten schoen
    schoene schoenes schoenen abend tag nacht mahlzeit feierabend wochenende montag dienstag mittwoch
    donnerstag freitag samstag sonntag montags weiss heisse egal genau stimmt klar sicher vielleicht
    natuerlich irgendwas irgendwie verschiedenes vieles viele weiter zurueck spaeter fertig hilfe test
    beispiel frage antwort abbrechen loeschen ueberspringen nochmal einverstanden verstanden verstehe
    verstand funktioniert interessant ausgezeichnet schlechte schlechter schlechten billig braun aktiv
    aktiviert sauber wunderbar schwer wieder lieber besser selber sauer hier vollzeit teilzeit minijob
    deutschland arbeitslos arbeitssuchend rentner rentnerin schueler schuelerin student studentin
    anfaenger anfaengerin quereinsteiger quereinsteigerin auslaender deutscher deutsche deutschen
    verheiratet muessen muesste wuerden wurden worden geworden wussten wissen vergessen vermissen
    vermisst gehoert warte wartet wartest wartete gegenwart naehe naeher alter mist muell lachen fliegen
    fliehen fliessen fliesst spueren spielen spieler schwitzen schmeissen scheisse verlaufen laufen
    kaufen einkaufen besorgen besorgt bedanken bewahren bewerben bewerbung bewaehrung schalten
    einschalten ausschalten aussteigen aussagen verschieben vertreten betreiben ausleihen verleihen
    gratulieren verzeihung verfuegung warnung reaktion genehmigung begegnung rueckzug knochen kuchen
    bohnen schulter berg berge herd dose sorte schale maske tank tunnel zimmer teller fisch fische
    fleisch saenger turnier wecker kassel italien polen krankenkasse sparkasse pflegekasse familienkasse
    fussball fernsehen hausaufgaben frank mike bill verwenden verwendet verwende meisten meistens
    geboren druck zeitdruck blutdruck schmerzen verhalten spanien handeln handelt massnahmen tipp tipps
    mangel kasten geschichte geschichten typen bank rueckkehr kannten aussicht aushalten beschweren
    kennzeichen eintreten einwaende absichten liefen fielen steige steuer steuern hammer code lappen
    duerfte gelaende haustuer wurst eingekauft ausbildung stau text salat rase rast geschaeftsleitung
    geschaeftsfuehrung liste listen regal weise dokumentiert wie wer stellvertreter stellvertreterin weit
    vorteile verzichten erarbeiten bewirken betraegt springer rabatt rabatte spiegel pulver krankenkassen
    pensionskasse furchtbar dankbar verfuegbar erreichbar nachbar`,
  ambiguous: `warten gewartet telefon computer pc roboter drehen gedreht packen gepackt streichen gestrichen
    messen wiegen empfang werbung zoll einkauf budget suppen torten teig waesche garderobe massage jagd
    kran bagger traktor lkw transporter grill buffet sushi cocktails tapete wig lan mig flex ameise
    service pflege handel absatz verwaltung heizung holz metall blech akten geschirr rechnung rechnungen
    werkzeuge laptop lebensmittel bekleidung umzug chemie mathe rechnen reiben senken kehren mischen
    malen kleben beschwerden schicht transport ausbau entwurf schild schilder pflanzen einkaeufe tippen
    drucken pressen heften fuegen trocknen kanten schmelzen packe sortieren emails waschen loehne
    gehaelter wellness dement texten abschlusspruefung pfand kitten croissants knoedel spaetzle strudel
    krankenversicherung krankengeld newsletter rohrbruch mietvertrag computerprobleme internetprobleme
    salate cappuccino espresso heizkoerper rasieren rasiert hecken promotion regale ausfahren rasen deko
    silikon tresor elektro stemmen mag`,
  aboutWork: `kann konnte kenne kenn beherrsche spreche arbeite arbeiten gearbeitet jobbe gejobbt ausgeholfen
    taetig beschaeftigt angestellt zustaendig beruf beruflich job ausbildung lehre praktikum gelernt erfahrung
    gekuemmert kuemmere verantwortlich aufgaben kenntnisse jahr jahre jahren jahrelang monate frueher
    teilzeit vollzeit minijob schule lehrstelle`,
  aboutTheDay: ABOUT_THE_DAY,
  trouble: 'problem probleme unfall unfaelle angst scheu schwierigkeiten aerger schaden schaeden stress',
  beforeOwnJob: 'als bin war beruf gelernte gelernter ausgebildete ausgebildeter ausbildung lehre umschulung',
  beforeSomeone: 'zum zur bei beim vom dem den die herr frau familie firma',
  beforeAside: 'fuer fuers zu zum zur vom ueber',
  surname: `mueller schneider fischer weber koch baecker bauer schmied zimmermann maurer schaefer richter
    schlosser schreiner gaertner jaeger metzger fleischer kellner foerster schuster brauer sattler glaser`,
};

export const STEM_KINDS: Language['stemKinds'] = {
  empty: `kenntnisse grundkenntnisse erfahrung arbeiten taetigkeit technik technologie verfahren wesen bereich
    aufgaben praxis praktikum kurs wissen grundlagen`,
  general: `herstellen erstellen anfertigen fertigen durchfuehren ausfuehren bearbeiten verarbeiten abwickeln
    bedienen fuehren anwenden einsetzen planen organisieren ueberwachen verwalten vorbereiten gestalten
    pruefen kontrollieren einrichten management system anlagen maschinen geraete mittel kunde lehre
    recht vorschriften bestimmungen bau dienst service produkte waren artikel software programm methoden
    prozesse steuern behandeln berechnen ermitteln entwickeln analyse machen wirtschaft betrieb
    massnahmen erzeugnisse konzepte standards bedarf einrichtungen ausruestung zubehoer uebertragen
    optimieren erledigen einhalten beachten geschaeft ablauf ablaeufe unterlagen pflege abfertigen
    allgemein spezial technisch fach beruf`,
  anyWorker: `helfer hilfe aushilfe gehilfe hilfskraft kraft fachkraft arbeiter facharbeiter hilfsarbeiter
    vorarbeiter mitarbeiter werker fachwerker angestellte fachangestellte assistent fachmann mann frau
    meister geselle techniker technologe leiter fuehrer personal praktiker fachpraktiker spezialist
    bauer macher hersteller fertiger bearbeiter verarbeiter wart waerter manager lehrling azubi
    praktikant fachwirt beamte berater pfleger betreuer aufsicht junge profi assistenz`,
  vagueJob: `sachbearbeiter referent kaufmann mechaniker monteur fahrer agent pruefer ausbilder handwerker
    schlosser installateur`,
  goods: `schuhe buecher fahrraeder moebel blumen kaffee tee kaese obst gemuese weine getraenke uhren schmuck
    zeitungen lampen brillen teppiche gardinen matratzen`,
  figurative: `waschen pflegen drehen pressen trocknen mischen polieren kleben drucken reiben senken ausbauen
    verwalten fertigen fuettern zerlegen tippen steuern beschriften malen heften falzen bestuecken
    folieren grundieren abschreiben`,
  broad:
    'montieren zusammenbauen zusammenstecken reparieren warten sortieren programmieren einlagern transportieren',
  handling: 'verkaufen verpacken einpacken liefern ausliefern reinigen putzen',
  whole: `kindergarten biergarten bau gas oel lkw pkw kfz bus cnc cad sps edv bar eis bad rad zug tor gut hof amt tee ton web mag mig
    wig sap ware wesen alu see weg box koch maler`,
};
