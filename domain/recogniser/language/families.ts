import { wordGroups } from './spelling';
import { stemOf } from './stems';

const GERMAN = `reinigen putzen saeubern sauber wischen abwischen schrubben,
  arbeiten schaffen malochen jobben hackeln, stehen stand,
  montieren einbauen installieren aufbauen anbringen aufstellen anschliessen aufhaengen,
  pruefen kontrollieren ueberpruefen checken testen nachpruefen inspizieren begutachten, reparieren flicken, kueche kuchl kuchi,
  herstellen machen fertigen anfertigen erstellen produzieren zubereiten erzeugen erledigen durchfuehren,
  verlegen legen, wechseln tauschen austauschen auswechseln erneuern ersetzen, betreuen kuemmern versorgen aufpassen
  beaufsichtigen hueten begleiten, planen organisieren koordinieren, bearbeiten abwickeln, schreiben verfassen ausstellen,
  auffuellen nachfuellen einraeumen befuellen verraeumen einsortieren einschlichten aufstocken, verpacken packen einpacken abpacken,
  liefern ausliefern zustellen ausfahren austragen, annehmen entgegennehmen aufnehmen, leiten fuehren,
  eingeben erfassen eintippen einpflegen eintragen, schneiden schnippeln schnibbeln zuschneiden schnitt stutzen
  wuerfeln trimmen,
  anlernen einarbeiten einlernen einschulen, entladen ausladen abladen, beheben beseitigen,
  vermessen ausmessen abmessen, anschauen ansehen angucken, entfernen wegmachen, verteilen austeilen,
  streichen anstreichen pinseln faerbeln, helfen mithelfen aushelfen, mischen anmischen anruehren, fegen kehren,
  wiegen abwiegen, zaehlen nachzaehlen durchzaehlen, rohling rohteil,
  vereinbaren ausmachen vergeben, verzieren dekorieren garnieren,
  auto pkw kfz fahrzeug, lkw laster lastwagen lastkraftwagen camion, ware artikel produkt gueter,
  maschine anlage, paket paeckchen sendung packerl paeckli, computer pc rechner edv laptop, kunde kundschaft kundin kundinnen,
  mitarbeiter personal kollege, mensch leute person, senior alte aeltere, kasse kassa, buffet buefett,
  angehoerige oma opa mutter vater eltern grossmutter grossvater grosseltern schwiegermutter schwiegervater
  mama papa omi tante, broetchen semmel weckerl schrippe, regal gestell, dokument unterlagen,
  kind enkel geschwister sohn tochter kids, software programm system, azubi lehrling auszubildende,
  wohnung haus, schein ausweis zertifikat nachweis, handy smartphone, email mail,
  karton kiste schachtel, toilette klo klos wc, kleidung klamotten kleider, muell abfall, instagram insta tiktok facebook,
  webseite website homepage internetseite, moped mofa roller, versenden verschicken, fahrrad velo velos, sosse sauce`;

const ENGLISH = `clean wash scrub wipe, install fit mount, repair fix mend, check inspect test examine verify,
  cut chop slice dice trim, build construct, part component, machine machinery, vegetable veg veggie,
  carry haul lug, enter input, buy purchase, clothes garment, house apartment,
  make prepare produce create do, handle process deal, change replace swap, plan organize coordinate arrange,
  operate run use, deliver delivery, maintain maintenance, stock restock stack fill refill replenish,
  manage lead supervise, car vehicle auto automobile automotive, truck lorry hgv, parcel package,
  goods product merchandise item, customer client, staff employee colleague coworker, team crew, licence license certificate,
  tyre tire, mould mold, shelf shelves, child children kid, phone telephone, computer pc, elderly senior old,
  relative mother father parent grandmother grandfather grandma grandpa nan granny mum mom dad, trash rubbish garbage waste, box carton crate, lawn grass, toilet restroom washroom,
  shop store, food meal, help assist, answer respond reply, technician tech, labourer laborer`;

const FAMILIES = new Map([
  ...wordGroups(GERMAN, (word) => stemOf(word, 'de')),
  ...wordGroups(ENGLISH, (word) => stemOf(word, 'en')),
]);

export const FAMILY_MEMBERS = [...FAMILIES.keys()];

/** One key for words that stand in for each other inside a phrase: "Fenster putzen", "Fenster reinigen". */
export function familyOf(stem: string): string {
  return FAMILIES.get(stem) ?? stem;
}
