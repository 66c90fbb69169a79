import { addProperty, openEmptyStore } from '../../../test/support/propertyFixture';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { Store } from '../store';
import { listPropertiesAt, suggestStreets } from './addressLookup';
import { MAX_SEARCH_LENGTH, searchContacts, searchProperties } from './propertySearch';

let store: Store;

beforeAll(async () => {
  store = await openEmptyStore();
  const ownerAddress = { street: 'Hafenweg', houseNo: '2', postcode: '01067', city: 'Dresden' };
  await addProperty(store, { houseNo: '10', customerNo: '20417' }, [
    { role: 'owner', name: 'Uwe Ahrens', familyName: 'Ahrens', ...ownerAddress },
    { name: 'Anna Müller', familyName: 'Müller' },
  ]);
  await addProperty(store, { houseNo: '2 a', customerNo: 'K-0815' }, [{ name: "Pat O'Brien" }]);
  await addProperty(store, { houseNo: '2' }, [{ name: '100% "Holz" GmbH' }]);
  await addProperty(store, { houseNo: '12' }, [{ name: 'Jan Strauß' }, { name: 'Petra Koch' }]);
  await addProperty(store, { houseNo: '21', postcode: '22949', city: 'Ammersbek' });
  await addProperty(store, { street: 'Alte Lindenstr.', houseNo: '2', customerNo: '204170' });
});
afterAll(() => store.close());

async function searchAddresses(input: string, limit = 50): Promise<string[]> {
  return (await searchProperties(store.db, input, limit)).map(formatStreetLine);
}

async function searchNames(input: string): Promise<(string | null)[]> {
  return (await searchContacts(store.db, input, 50)).map(({ name }) => name);
}

describe('searchProperties', () => {
  test.each(['Müller', 'muller', 'Mueller', 'MÜLLER', 'Mu\u0308ller', ' mül '])(
    'finds the operator Müller by %j',
    async (input) => {
      expect(await searchAddresses(input)).toEqual(['Lindenstraße 10']);
    },
  );

  test.each(['lindenstr 2', 'Lindenstr.2', '2 Lindenstraße', 'Linden Strasse 2'])(
    'puts Lindenstraße 2 first for %j',
    async (input) => {
      expect((await searchAddresses(input))[0]).toBe('Lindenstraße 2');
    },
  );

  test('matches a short number beside a street with the start of house numbers only', async () => {
    expect(await searchAddresses('lindenstr 2')).toEqual([
      'Lindenstraße 2',
      'Alte Lindenstr. 2',
      'Lindenstraße 21',
      'Lindenstraße 2 a',
    ]);
  });

  test.each(['lindenstr 2a', 'lindenstr 2 A'])('puts house 2a first for %j', async (input) => {
    expect((await searchAddresses(input))[0]).toBe('Lindenstraße 2 a');
  });

  test('ranks before it applies the limit', async () => {
    expect(await searchAddresses('lindenstr 2', 1)).toEqual(['Lindenstraße 2']);
  });

  test('sorts house numbers as 2, 2a, 10', async () => {
    const results = await searchProperties(store.db, 'hamburg', 50);
    const houseNumbers = results
      .filter(({ street }) => street === 'Lindenstraße')
      .map(({ houseNo }) => houseNo);
    expect(houseNumbers).toEqual(['2', '2 a', '10', '12']);
  });

  test.each(['müller linden', 'linden müller', '10 anna 22359'])(
    'matches %j across the property and its operator',
    async (input) => {
      expect(await searchAddresses(input)).toEqual(['Lindenstraße 10']);
    },
  );

  test.each(['hafenweg 2', '01067', 'dresden'])(
    "matches %j in the owner's address",
    async (input) => {
      expect(await searchAddresses(input)).toEqual(['Lindenstraße 10']);
    },
  );

  test('does not combine the names of two contacts', async () => {
    expect(await searchAddresses('jan koch')).toEqual([]);
  });

  test('puts an exact customer number before a longer one', async () => {
    expect(await searchAddresses('20417')).toEqual(['Lindenstraße 10', 'Alte Lindenstr. 2']);
  });

  test.each(['K-0815', 'k0815', 'K-08', '815'])('finds a customer number by %j', async (input) => {
    expect(await searchAddresses(input)).toEqual(['Lindenstraße 2 a']);
  });

  test.each([
    'Nr. 204170',
    'Nr.\u00a0204170',
    'No. 204170',
    'Kd.-Nr.: 204170',
    'Kundennummer 204170',
    '#204170',
  ])('ignores the label in %j', async (input) => {
    expect(await searchAddresses(input)).toEqual(['Alte Lindenstr. 2']);
  });

  test('ignores the label of a house number', async () => {
    expect(await searchAddresses('Lindenstraße Nr. 12')).toEqual(['Lindenstraße 12']);
  });

  test('keeps a result at every keystroke', async () => {
    const input = 'Jan Strauß, Lindenstraße 12';
    for (let length = 1; length <= input.length; length += 1) {
      expect(await searchAddresses(input.slice(0, length))).toContain('Lindenstraße 12');
    }
  });

  test.each([
    ['%', ['Lindenstraße 2']],
    ['„holz“', ['Lindenstraße 2']],
    ['o’brien', ['Lindenstraße 2 a']],
    ['m_ller', []],
    ['\\', []],
  ])('treats %s as plain text', async (input, expected) => {
    expect(await searchAddresses(input)).toEqual(expected);
  });

  test('accepts the longest input that the search field allows', async () => {
    const input = Array.from({ length: 100 }, (_, index) => index).join(' ');
    expect(await searchAddresses(input.slice(0, MAX_SEARCH_LENGTH))).toEqual([]);
  });

  test.each(['ahrens', 'ahrens lindenstr 10', 'hafenweg 2'])(
    'returns the owner whom %j finds',
    async (input) => {
      expect(await searchProperties(store.db, input, 50)).toMatchObject([{ name: 'Uwe Ahrens' }]);
    },
  );

  test('returns the operator rather than the owner', async () => {
    expect(await searchProperties(store.db, 'lindenstr 10', 1)).toMatchObject([
      { name: 'Anna Müller' },
    ]);
  });
});

describe('searchContacts', () => {
  test("lists a property's contacts by family name", async () => {
    expect(await searchNames('lindenstr 10')).toEqual(['Uwe Ahrens', 'Anna Müller']);
  });

  test('leaves out the other contacts of a matching name', async () => {
    expect(await searchNames('mueller')).toEqual(['Anna Müller']);
  });
});

describe('address lookup', () => {
  test('suggests each street once per city', async () => {
    expect(await suggestStreets(store.db, 'lind')).toEqual([
      { street: 'Lindenstraße', postcode: '22949', city: 'Ammersbek' },
      { street: 'Lindenstraße', postcode: '22359', city: 'Hamburg' },
    ]);
  });

  test('finds an existing address in another spelling', async () => {
    const address = { street: 'linden-str.', houseNo: '2A', postcode: '', city: 'HAMBURG' };
    expect(await listPropertiesAt(store.db, address)).toHaveLength(1);
  });
});
