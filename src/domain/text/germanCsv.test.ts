import { formatTextCell } from './germanCsv';

test.each(['=1+1', '+49 40', '-2+3', '@SUM(A1)', ' =1', '\t1', '=A1\nB', '0071', '1-2', '1E5'])(
  '%j is marked as text',
  (text) => expect(formatTextCell(text)).toBe(`'${text}`),
);

test.each(['Müller-Lüdenscheidt', '10001', 'U12-2-00017', '01067 Dresden'])(
  '%j stays unchanged',
  (text) => expect(formatTextCell(text)).toBe(text),
);
