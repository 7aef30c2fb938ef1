import type { LegalDocument } from './documents';

export const imprint: LegalDocument = {
  de: [
    {
      heading: 'Angaben nach § 5 DDG',
      paragraphs: [
        'Kannwas wird von dem Betreiber angeboten, der auf dieser Seite steht. Seine E-Mail-Adresse ist auch die Kontaktstelle für Nutzer und Behörden. Du kannst auf Deutsch oder Englisch schreiben.',
      ],
    },
    {
      heading: 'Ortsdaten',
      paragraphs: ['© OpenStreetMap-Mitwirkende (ODbL), GeoNames (CC BY 4.0), Deutsche Bahn (CC BY 4.0).'],
    },
  ],
  en: [
    {
      heading: 'Information under § 5 DDG',
      paragraphs: [
        'Kannwas is provided by the operator named on this page. Their e-mail address is also the point of contact for users and authorities. You can write in German or English.',
      ],
    },
    {
      heading: 'Place data',
      paragraphs: ['© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), Deutsche Bahn (CC BY 4.0).'],
    },
  ],
};
