export const FAMILIES = `reinigen putzen saeubern sauber wischen abwischen schrubben, arbeiten schaffen malochen jobben
  hackeln, stehen stand, montieren einbauen installieren aufbauen anbringen aufstellen anschliessen
  aufhaengen, pruefen kontrollieren ueberpruefen checken testen nachpruefen inspizieren begutachten,
  reparieren flicken, kueche kuchl kuchi, herstellen machen fertigen anfertigen erstellen produzieren
  zubereiten erzeugen erledigen durchfuehren, verlegen legen, wechseln tauschen austauschen
  auswechseln erneuern ersetzen, betreuen kuemmern versorgen aufpassen beaufsichtigen hueten
  begleiten, planen organisieren koordinieren, bearbeiten abwickeln, schreiben verfassen ausstellen,
  auffuellen nachfuellen einraeumen befuellen verraeumen einsortieren einschlichten aufstocken,
  verpacken packen einpacken abpacken, liefern ausliefern zustellen ausfahren austragen, annehmen
  entgegennehmen aufnehmen, leiten fuehren, eingeben erfassen eintippen einpflegen eintragen,
  schneiden schnippeln schnibbeln zuschneiden schnitt stutzen wuerfeln trimmen, anlernen einarbeiten
  einlernen einschulen, entladen ausladen abladen, beheben beseitigen, vermessen ausmessen abmessen,
  anschauen ansehen angucken, entfernen wegmachen, verteilen austeilen, streichen anstreichen pinseln
  faerbeln, helfen mithelfen aushelfen, mischen anmischen anruehren, fegen kehren, wiegen abwiegen,
  zaehlen nachzaehlen durchzaehlen, rohling rohteil, vereinbaren ausmachen vergeben, verzieren
  dekorieren garnieren, auto pkw kfz fahrzeug, lkw laster lastwagen lastkraftwagen camion, ware
  artikel produkt gueter, maschine anlage, paket paeckchen sendung packerl paeckli, computer pc
  rechner edv laptop, kunde kundschaft kundin kundinnen, mitarbeiter personal kollege, mensch leute
  person, senior alte aeltere, kasse kassa, buffet buefett, angehoerige oma opa mutter vater eltern
  grossmutter grossvater grosseltern schwiegermutter schwiegervater mama papa omi tante, broetchen
  semmel weckerl schrippe, regal gestell, dokument unterlagen, kind enkel geschwister sohn tochter
  kids, software programm system, azubi lehrling auszubildende, wohnung haus, schein ausweis
  zertifikat nachweis, handy smartphone, email mail, karton kiste schachtel, toilette klo klos wc,
  kleidung klamotten kleider, muell abfall, instagram insta tiktok facebook, webseite website homepage
  internetseite, moped mofa roller, versenden verschicken, fahrrad velo velos, sosse sauce`;

export const TOPICS = `freight-forwarding fracht spedition, courier-work kurier, shipping versand, warehouse-work lager,
  packing pack, loading-unloading verlade, customs zoll export import, purchasing einkaufs lieferanten
  beschaffungs bedarfs, delivering liefer zustell, stock-management bestands, supply-chain logistik,
  scheduling-appointments termin, invoicing rechnungs abrechnungs, bookkeeping beleg buchungs konten,
  costing preis kalkulations, controlling kosten, budgeting finanz budget, payment-transactions
  zahlungs, hr-administration personal, time-records arbeitszeit, payroll entgelt, order-processing
  auftrags, quotations angebots, contract-management vertrags, filing akten, office-organisation buero
  sekretariats, marketing werbe, account-management vertriebs, selling verkaufs, customer-service
  kunden, cash-register kassen, range-planning sortiments, events veranstaltungs, meeting-organisation
  konferenz sitzungs, guest-care gaeste, breakfast-service fruehstuecks, menu-planning menue,
  large-scale-cooking verpflegungs, housekeeping hauswirtschafts, cleaning reinigungs, laundry
  waesche, food-hygiene hygiene, quality-control qualitaets pruef, welding schweiss, assembly montage,
  machine-operation maschinen anlagen, production-work fertigungs produktions, metalworking metall
  stahl werkstueck, sheet-metal-work blech, plastics-processing kunststoff, concreting beton, roofing
  dach, electrical-installation elektro, cable-laying kabel, pipeline-laying rohr, floor-laying
  fussboden, tiling fliesen, slaughtering schlacht, environmental-protection umwelt, team-leading
  fuehrungs`;
