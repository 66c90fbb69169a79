import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithUi } from '../../../test/support/renderWithUi';
import type { EntityName } from '../../domain/entities/registry';
import { useFieldText } from './useFieldText';

function FieldValue(props: { entity: EntityName; field: string; value: unknown }) {
  const { formatFieldValue } = useFieldText(props.entity, { p1: 'Lindenstraße 2' });
  return <Text>{formatFieldValue(props.field, props.value)}</Text>;
}

test.each([
  ['appointment', 'propertyId', 'p1', 'Lindenstraße 2'],
  ['measurement', 'values', { co_ppm: 1200 }, 'CO measured: 1200 ppm'],
  ['measurement', 'checkResults', { burner: 'defective' }, 'Burner: Defective'],
] as const)('puts %s.%s into words', async (entity, field, value, expected) => {
  await renderWithUi(<FieldValue entity={entity} field={field} value={value} />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
