// DATEV reads a row by position, so each file has all the columns of its format's version.

function splitNames(names: string): string[] {
  return names.split(/\s*;\s*/);
}

/** The columns of `names` once for each number, which replaces `#`. */
function buildNumberedNames(first: number, last: number, names: string): string[] {
  const numbers = Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
  return numbers.flatMap((number) => splitNames(names.replaceAll('#', number)));
}

function qualifyNames(qualifier: string, names: string): string[] {
  return splitNames(names).map((name) => `${name} (${qualifier})`);
}

/** Buchungsstapel, version 13. */
export const BOOKING_COLUMNS = [
  ...splitNames(`Umsatz (ohne Soll/Haben-Kz); Soll/Haben-Kennzeichen; WKZ Umsatz; Kurs; Basisumsatz;
    WKZ Basisumsatz; Konto; Gegenkonto (ohne BU-Schlüssel); BU-Schlüssel; Belegdatum; Belegfeld 1;
    Belegfeld 2; Skonto; Buchungstext; Postensperre; Diverse Adressnummer; Geschäftspartnerbank;
    Sachverhalt; Zinssperre; Beleglink`),
  ...buildNumberedNames(1, 8, 'Beleginfo – Art #; Beleginfo – Inhalt #'),
  ...splitNames(`KOST1 – Kostenstelle; KOST2 – Kostenstelle; Kost Menge; EU-Land u. USt-IdNr.;
    EU-Steuersatz; Abw. Versteuerungsart; Sachverhalt L+L; Funktionsergänzung L+L;
    BU 49 Hauptfunktionstyp; BU 49 Hauptfunktionsnummer; BU 49 Funktionsergänzung`),
  ...buildNumberedNames(1, 20, 'Zusatzinformation – Art #; Zusatzinformation – Inhalt #'),
  ...splitNames(`Stück; Gewicht; Zahlweise; Forderungsart; Veranlagungsjahr; Zugeordnete Fälligkeit;
    Skontotyp; Auftragsnummer; Buchungstyp`),
  ...qualifyNames(
    'Anzahlungen',
    'USt-Schlüssel; EU-Mitgliedstaat; Sachverhalt L+L; EU-Steuersatz; Erlöskonto',
  ),
  ...splitNames(`Herkunft-Kz; Leerfeld; KOST-Datum; SEPA-Mandatsreferenz; Skontosperre;
    Gesellschaftername; Beteiligtennummer; Identifikationsnummer; Zeichnernummer; Postensperre bis;
    Bezeichnung; Kennzeichen; Festschreibung; Leistungsdatum; Datum Zuord.; Fälligkeit;
    Generalumkehr; Steuersatz; Land; Abrechnungsreferenz; BVV-Position;
    EU-Mitgliedstaat u. UStID (Ursprung); EU-Steuersatz (Ursprung); Abw. Skontokonto`),
];

const BANK_ACCOUNT_NAMES = `Bankleitzahl #; Bankbezeichnung #; Bankkonto-Nummer #;
  Länderkennzeichen #; IBAN #; Leerfeld #; SWIFT-Code #; Abw. Kontoinhaber #;
  Kennz. Haupt-Bankverb. #; Bankverb. # Gültig von; Bankverb. # Gültig bis`;

/** Debitoren/Kreditoren, version 5. */
export const DEBTOR_COLUMNS = [
  ...splitNames(`Konto; Name (Adressatentyp Unternehmen); Unternehmensgegenstand;
    Name (Adressatentyp natürl. Person); Vorname (Adressatentyp natürl. Person);
    Name (Adressatentyp keine Angabe); Adressatentyp; Kurzbezeichnung; EU-Land; EU-USt-IdNr.; Anrede;
    Titel/Akad. Grad; Adelstitel; Namensvorsatz; Adressart; Straße; Postfach; Postleitzahl; Ort;
    Land; Versandzusatz; Adresszusatz; Abweichende Anrede; Abw. Zustellbezeichnung 1;
    Abw. Zustellbezeichnung 2; Kennz. Korrespondenzadresse; Adresse Gültig von; Adresse Gültig bis;
    Telefon; Bemerkung (Telefon); Telefon Geschäftsleitung; Bemerkung (Telefon GL); E-Mail;
    Bemerkung (E-Mail); Internet; Bemerkung (Internet); Fax; Bemerkung (Fax); Sonstige;
    Bemerkung (Sonstige)`),
  ...buildNumberedNames(1, 5, BANK_ACCOUNT_NAMES),
  ...splitNames(`Leerfeld 11; Briefanrede; Grußformel; Kundennummer; Steuernummer; Sprache;
    Ansprechpartner; Vertreter; Sachbearbeiter; Diverse-Konto; Ausgabeziel; Währungssteuerung;
    Kreditlimit (Debitor); Zahlungsbedingung; Fälligkeit in Tagen (Debitor);
    Skonto in Prozent (Debitor)`),
  ...buildNumberedNames(1, 2, 'Kreditoren-Ziel # (Tage); Kreditoren-Skonto # (%)'),
  'Kreditoren-Ziel 3 Brutto (Tage)',
  ...buildNumberedNames(4, 5, 'Kreditoren-Ziel # (Tage); Kreditoren-Skonto # (%)'),
  ...splitNames(`Mahnung; Kontoauszug; Mahntext 1; Mahntext 2; Mahntext 3; Kontoauszugstext;
    Mahnlimit Betrag; Mahnlimit %; Zinsberechnung; Mahnzinssatz 1; Mahnzinssatz 2; Mahnzinssatz 3;
    Lastschrift; Verfahren; Mandantenbank; Zahlungsträger`),
  ...buildNumberedNames(1, 15, 'Indiv. Feld #'),
  ...qualifyNames(
    'Rechnungsadresse',
    `Abweichende Anrede; Adressart; Straße; Postfach; Postleitzahl; Ort; Land; Versandzusatz;
    Adresszusatz; Abw. Zustellbezeichnung 1; Abw. Zustellbezeichnung 2; Adresse Gültig von;
    Adresse Gültig bis`,
  ),
  ...buildNumberedNames(6, 10, BANK_ACCOUNT_NAMES),
  ...splitNames('Nummer Fremdsystem; Insolvent'),
  ...buildNumberedNames(1, 10, 'SEPA-Mandatsreferenz #'),
  ...splitNames(`Verknüpftes OPOS-Konto; Mahnsperre bis; Lastschriftsperre bis; Zahlungssperre bis;
    Gebührenberechnung; Mahngebühr 1; Mahngebühr 2; Mahngebühr 3; Pauschalberechnung;
    Verzugspauschale 1; Verzugspauschale 2; Verzugspauschale 3; Alternativer Suchname; Status`),
  ...qualifyNames('Korrespondenzadresse', 'Anschrift manuell geändert; Anschrift individuell'),
  ...qualifyNames('Rechnungsadresse', 'Anschrift manuell geändert; Anschrift individuell'),
  ...splitNames('Fristberechnung bei Debitor; Mahnfrist 1; Mahnfrist 2; Mahnfrist 3; Letzte Frist'),
];
