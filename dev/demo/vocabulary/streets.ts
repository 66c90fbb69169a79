import { getCyclicItem, type Random } from '../random';

const STREET_STEMS = `Linden Amsel Kastanien Mühlen Buchen Finken Garten Ahorn Birken Heide Rosen
  Lerchen Schul Erlen Eichen Wiesen Weiden Drossel Goethe Holunder Ulmen Sonnen Tannen Meisen
  Schiller Flieder Pappel Kirchen Hasel Falken Bahnhof Wacholder Platanen Wald Eschen Reiher
  Fontane Ginster Park Moor Föhren Kranich Mozart Schlehen Akazien Teich Roggen Fasanen`.split(
  /\s+/,
);
const STREET_SUFFIXES = ['straße', 'weg', 'allee', 'ring', 'kamp', 'stieg'];
const STREETS_PER_CITY = STREET_STEMS.length * STREET_SUFFIXES.length;
const STREETS_PER_POSTCODE = 5;

export interface Street {
  street: string;
  postcode: string;
  city: string;
  cityDistrict?: string;
}

const CITIES: Omit<Street, 'street'>[][] = [
  [
    { postcode: '22359', city: 'Hamburg', cityDistrict: 'Volksdorf' },
    { postcode: '22395', city: 'Hamburg', cityDistrict: 'Bergstedt' },
    { postcode: '22393', city: 'Hamburg', cityDistrict: 'Sasel' },
    { postcode: '22397', city: 'Hamburg', cityDistrict: 'Duvenstedt' },
  ],
  [{ postcode: '22949', city: 'Ammersbek' }],
  [{ postcode: '22850', city: 'Norderstedt' }],
  [{ postcode: '22885', city: 'Barsbüttel' }],
  [{ postcode: '21465', city: 'Reinbek' }],
  [{ postcode: '21509', city: 'Glinde' }],
];

/** Index 0 is Lindenstraße. */
export function getStreet(index: number): Street {
  const stemIndex = index % STREET_STEMS.length;
  const suffixIndex = stemIndex + Math.floor(index / STREET_STEMS.length);
  const postcodes = getCyclicItem(CITIES, Math.floor(index / STREETS_PER_CITY));
  return {
    street: getCyclicItem(STREET_STEMS, stemIndex) + getCyclicItem(STREET_SUFFIXES, suffixIndex),
    ...getCyclicItem(postcodes, Math.floor(index / STREETS_PER_POSTCODE)),
  };
}

/** Up the odd side and down the even side. Number 2 always has a 2a. */
export function generateHouseNumbers(random: Random, count: number): string[] {
  const houseNumbers: string[] = [];
  for (let number = 1; houseNumbers.length < count; number += 1) {
    houseNumbers.push(String(number));
    if (number === 2 || random.getBoolean(0.06)) houseNumbers.push(`${number}a`);
  }
  const selectSide = (remainder: number): string[] =>
    houseNumbers.slice(0, count).filter((houseNo) => parseInt(houseNo, 10) % 2 === remainder);
  return [...selectSide(1), ...selectSide(0).reverse()];
}
