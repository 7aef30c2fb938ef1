import { wordGroups } from './spelling';

// Each group is a skill id and the parts of compounds that point to it.

/** What an unlisted compound is about when it starts like this: "Terminabsprachen". */
export const TOPIC_BY_START = wordGroups(`freight-forwarding fracht spedition, courier-work kurier,
  shipping versand, warehouse-work lager, packing pack, loading-unloading verlade, customs zoll export import,
  purchasing einkaufs lieferanten beschaffungs bedarfs, delivering liefer zustell, stock-management bestands,
  supply-chain logistik, scheduling-appointments termin, invoicing rechnungs abrechnungs, bookkeeping beleg
  buchungs konten, costing preis kalkulations, controlling kosten, budgeting finanz budget,
  payment-transactions zahlungs, hr-administration personal, time-records arbeitszeit, payroll entgelt,
  order-processing auftrags, quotations angebots, contract-management vertrags, filing akten,
  office-organisation buero sekretariats, marketing werbe, account-management vertriebs, selling verkaufs,
  customer-service kunden, cash-register kassen, range-planning sortiments, events veranstaltungs,
  meeting-organisation konferenz sitzungs, guest-care gaeste, breakfast-service fruehstuecks,
  menu-planning menue, large-scale-cooking verpflegungs, housekeeping hauswirtschafts, cleaning reinigungs,
  laundry waesche, food-hygiene hygiene, quality-control qualitaets pruef, welding schweiss, assembly montage,
  machine-operation maschinen anlagen, production-work fertigungs produktions, metalworking metall stahl werkstueck,
  sheet-metal-work blech, plastics-processing kunststoff, concreting beton, roofing dach,
  electrical-installation elektro, cable-laying kabel, pipeline-laying rohr, floor-laying fussboden,
  tiling fliesen, slaughtering schlacht, environmental-protection umwelt, team-leading fuehrungs`);

/** The same for its end, where the start says nothing: "Pfannengerichte". */
export const TOPIC_BY_END = wordGroups(`cooking gerichte speisen zubereitung, large-scale-cooking verpflegung,
  delivering zustellung belieferung, product-knowledge artikel waren sortiment, production-work herstellung
  verarbeitung fertigung, machine-operation maschinen automaten, computer-basics software`);
