import type { FieldGroup, FieldName } from '../../../src/domain/import/importFields';
import { createKeywordLookup } from '../values/keywords';
import { ROLE_SPELLINGS } from '../values/parseChoices';

const MAX_HEADING_LENGTH = 50;
// What does not change a heading's meaning: a unit, "Datum", "privat", and DATEV's "Adressattyp".
const FILLER_PATTERN =
  /\b((in )?(kW|m|Metern?)|Datum( der)?|date( of)?|am|on|private?|home|Adressat(en)?typ)\b/gi;
// An address book has each detail twice. The house to sweep is the private address.
const BUSINESS_PATTERN = /\b(geschäftlich|geschaeftlich|dienstlich|business|work)\b/i;
// The debtor's number in accounting, but a bank account elsewhere.
const ACCOUNT_PATTERN = /^(Konto|account)$/i;

const findFieldName = createKeywordLookup<FieldName>({
  customerNo: `Kundennummer, Kunden-Nr, Kd-Nr, Kd-Nummer, KNr, Kunden-ID, Debitor, Debitorennummer,
    Liegenschaftsnummer, Liegenschafts-Nr, Objektnummer, Objekt-Nr, Obj-Nr, Lieg-Nr, Debitoren-Nr,
    Debitorenkonto, customer number, customer ID, cust no, client number, client no, client ID`,
  street: `Straße, Straßenname, Anschrift, Adresse, Straße Nr, Straße Haus-Nr, Straße Hausnummer,
    Straße und Hausnummer, street name, street address, street and number, address, address line 1`,
  houseNo: 'Hausnummer, Haus-Nr, HNr, Hs-Nr, house number, street number, street no',
  houseNoSuffix: 'Hausnummernzusatz, Hausnummerzusatz, Haus-Nr-Zusatz, HNr-Zusatz',
  postcode: 'PLZ, Postleitzahl, postal code, ZIP, ZIP code',
  city: 'Ort, Stadt, Wohnort, Gemeinde, PLZ Ort, PLZ und Ort, town, place',
  cityDistrict: 'Ortsteil, Stadtteil, OT',
  country: 'Land, Land/Region, country/region',
  unit: 'Wohnung, Wohnungs-Nr, Wohnungsnummer, Whg, Wohneinheit, Nutzungseinheit, flat, apartment',
  outsideFirm: `Fremdbetrieb, Fremdfirma, Fremdkehrer, Fremdkehrung, Fremdanbieter, Fremdausführung,
    fremder Betrieb, anderer Betrieb, freier Schornsteinfeger, other firm`,
  accessNotes: 'Zugang, Zugangshinweis, Zugangshinweise, access',
  notes: 'Bemerkung, Bemerkungen, Notiz, Notizen, Hinweis, Hinweise, note, remarks, comments',
  name: 'Name Vorname, Vorname Name, Vor- und Nachname, full name, Name keine Angabe',
  givenName: 'Vorname, first name, forename, Vorname natürl. Person',
  familyName: 'Nachname, Familienname, Zuname, last name, surname, Name natürl. Person',
  organisation:
    'Firma, Firmenname, Unternehmen, organization, company, company name, Name Unternehmen',
  salutation: 'Anrede',
  title: 'Titel, Titel/Akad. Grad',
  role: 'Rolle, Kontaktart',
  phone: `Telefon, Tel, Tel-Nr, Telefon-Nr, Telefon 1, Telefonnummer, Festnetz, Rufnummer,
    telephone, phone number, telephone number`,
  mobile: 'Mobil, Mobiltelefon, Mobilnummer, Handy, Handynummer, mobile phone, mobile number, cell',
  email: 'Mail, E-Mail-Adresse, Mailadresse, email address',
  fuel: 'Brennstoff, Brennstoffart, Energieträger, fuel type',
  nominalKw: `Nennwärmeleistung, Nennleistung, Wärmeleistung, Leistung, NWL, kW, output, power,
    nominal output, nominal heat output, nominal power, rated output, rated power, heat output`,
  commissionedOn: `Inbetriebnahme, Inbetriebnahmedatum, IBN, in Betrieb seit, Errichtung, errichtet,
    Baujahr, Bj, Einbaudatum, Einbaujahr, commissioned, commissioning, installed, installation date,
    year built`,
  applianceType: 'Feuerstättenart, Art der Feuerstätte, Anlagenart, Geräteart',
  maker: 'Hersteller, Fabrikat, manufacturer, make, brand',
  model: 'Typ, Modell, Typenbezeichnung, type',
  serialNo: `Seriennummer, Serien-Nr, Herstellnummer, Herstell-Nr, Fabriknummer, Fabrik-Nr, serial,
    serial number`,
  location: 'Aufstellort, Aufstellungsort, Aufstellraum, Standort, Raum, room',
  sweepsPerYear: `Kehrungen, Kehrungen pro Jahr, Kehrungen im Jahr, Kehrungen je Jahr,
    Kehrungen/Jahr, Kehrungen jährlich, Kehrungen p. a., Anzahl Kehrungen, Anzahl der Kehrungen,
    Kehrhäufigkeit, sweeps, sweeps a year, sweeps/year`,
  chimneyNo: `Schornstein-Nr, Schornsteinnummer, Kamin-Nr, Zug-Nr, Abgasanlage-Nr, Abgasanlagen-Nr,
    chimney number, flue no, flue number`,
  length_m: `Schornsteinlänge, Schornsteinhöhe, Länge Schornstein, Höhe Schornstein, Kaminlänge,
    Kaminhöhe, Länge Abgasanlage, Länge der Abgasanlage, Abgasanlagenlänge, Kehrlänge, Kehrmeter,
    Länge, flue length, chimney length, chimney height`,
  sweepDoneOn: 'letzte Kehrung, zuletzt gekehrt, gekehrt, last sweep, last swept',
  inspectionDoneOn: `letzte Überprüfung, letzte Prüfung, letzte Abgaswegeüberprüfung, letzte AWÜ,
    überprüft, last inspection, last inspected`,
  measurementDoneOn: 'letzte Messung, zuletzt gemessen, gemessen, last measurement, last measured',
  surveyDoneOn:
    'letzte Feuerstättenschau, letzte FSS, letzte FS, last survey, last fireplace survey',
  decreeIssuedOn: `Bescheid, Bescheid vom, Bescheiddatum, Datum des Bescheids, Datum des Bescheides,
    letzter Bescheid, Feuerstättenbescheid, Feuerstättenbescheid vom, FSB, FSB vom, decree`,
  fluePeriods: `Zeitraum, Zeiträume, Fristen, Ausführungszeitraum, Ausführungszeiträume,
    Termine laut Bescheid, Termine lt. Bescheid, Zeitraum laut Bescheid, Zeitraum lt. Bescheid,
    period, periods`,
  sweepPeriods: `Kehrzeitraum, Kehrzeiträume, Kehrtermine, Kehrfristen, Kehrmonate, Zeitraum Kehrung,
    Zeiträume Kehrung, sweep period`,
  inspectionPeriods: `Überprüfungszeitraum, Prüfzeitraum, Zeitraum Überprüfung, Zeitraum AWÜ,
    inspection period`,
  measurementPeriods: 'Messzeitraum, Zeitraum Messung, measurement period',
});

const findGroup = createKeywordLookup<FieldGroup>({
  property: 'Liegenschaft, Liegenschafts, Objekt, Gebäude, Grundstück, Anwesen, site, building',
  ...ROLE_SPELLINGS,
  operator: `${ROLE_SPELLINGS.operator}, Kunden, Rechnungs, billing`,
  appliance: 'Feuerstätte, Feuerstätten, Anlage, Anlagen, Gerät, Geräte, Kessel, fireplace',
});

export interface ParsedHeading {
  name: FieldName;
  /** Set if the heading says whose field it is: `PLZ Betreiber`, `Objektstraße`. */
  group?: FieldGroup;
  /** Set if any other column for the same field takes precedence. */
  isFallback?: boolean;
}

export function parseHeading(heading: string): ParsedHeading | undefined {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  if (ACCOUNT_PATTERN.test(heading)) return { name: 'customerNo', isFallback: true };
  const essence = heading.replaceAll('_', ' ').replace(FILLER_PATTERN, '');
  if (!BUSINESS_PATTERN.test(essence)) return matchHeading(heading) ?? matchHeading(essence);
  const businessHeading = matchHeading(essence.replace(BUSINESS_PATTERN, ''));
  return businessHeading && { ...businessHeading, isFallback: true };
}

function matchHeading(heading: string): ParsedHeading | undefined {
  const name = findFieldName(heading);
  if (name) return { name };
  const group = findGroup(heading);
  if (group) return { group, name: getMainFieldName(group) };
  return matchCompoundHeading(heading);
}

function getMainFieldName(group: FieldGroup): FieldName {
  if (group === 'property') return 'street';
  return group === 'appliance' ? 'applianceType' : 'name';
}

/** Tries every split, since German compounds have no separator. */
function matchCompoundHeading(heading: string): ParsedHeading | undefined {
  for (let splitIndex = 1; splitIndex < heading.length; splitIndex++) {
    const start = heading.slice(0, splitIndex);
    const end = heading.slice(splitIndex);
    const group = findGroup(start) ?? findGroup(end);
    const name = group && (findFieldName(end) ?? findFieldName(start));
    if (name) return { group, name };
  }
  return undefined;
}
