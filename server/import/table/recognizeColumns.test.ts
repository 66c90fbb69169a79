import { recognizeColumns } from './recognizeColumns';

test.each([
  ['KD.-NR.', 'property.customerNo'],
  ['customer_number', 'property.customerNo'],
  ['Strasse', 'property.street'],
  ['Str.', 'property.street'],
  ['Straße / Hausnr.', 'property.street'],
  ['House no.', 'property.houseNo'],
  ['Objekt-PLZ', 'property.postcode'],
  ['E-Mail Eigentümer', 'owner.email'],
  ['Hausverwaltung', 'manager.name'],
  ['Nennwaermeleistung (kW)', 'appliance.nominalKw'],
  ['Datum letzte Kehrung', 'appliance.sweepDoneOn'],
  ['Letzte Überprüfung am', 'appliance.inspectionDoneOn'],
  ['Last measurement', 'appliance.measurementDoneOn'],
  ['letzte Feuerstättenschau', 'appliance.surveyDoneOn'],
  ['Kehrungen/Jahr', 'appliance.sweepsPerYear'],
  ['Schornsteinlänge (m)', 'appliance.length_m'],
  ['Telefon (privat)', 'operator.phone'],
  ['Home Street', 'property.street'],
  ['Nächste Kehrung', null],
  ['Datum', null],
  ['', null],
])('maps "%s" to %s', (heading, field) => {
  expect(recognizeColumns([heading])).toEqual([field]);
});

test('takes "Nr." as the house number only after the street', () => {
  expect(recognizeColumns(['Nr.', 'Straße', 'Nr.'])).toEqual([
    null,
    'property.street',
    'property.houseNo',
  ]);
});

test('gives a second address to the contact', () => {
  expect(recognizeColumns(['Straße', 'Straße'])).toEqual(['property.street', 'operator.street']);
});

test("gives a plain address to the contact if another is marked as the property's", () => {
  expect(recognizeColumns(['Straße', 'Objektstraße'])).toEqual([
    'operator.street',
    'property.street',
  ]);
});

test("takes the customer's address as the property's if the list has no other", () => {
  expect(recognizeColumns(['Kundenadresse', 'Kunde PLZ'])).toEqual([
    'property.street',
    'property.postcode',
  ]);
});

test('gives a plain phone column to the only named contact', () => {
  expect(recognizeColumns(['Eigentümer', 'Telefon'])).toEqual(['owner.name', 'owner.phone']);
});

test('gives a plain postcode to the street before it', () => {
  expect(recognizeColumns(['Straße', 'PLZ', 'Objektadresse'])).toEqual([
    'operator.street',
    'operator.postcode',
    'property.street',
  ]);
});
