import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import type { ReactElement } from 'react';
import {
  Banner,
  Chip,
  ChipRow,
  FieldPair,
  FormSection,
  FormTextField,
  FullRow,
  Stack,
  useFieldProps,
} from '../../components';
import { listPropertiesAt, suggestStreets } from '../../database/queries/addressLookup';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import type { PropertyAddressValues } from './addressSchemas';

/** Offers the known streets, so that a street keeps one spelling, and points out a duplicate. */
export function PropertyAddressFields({ propertyId }: { propertyId?: string }): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation();
  const getProps = useFieldProps('property');
  const { values, setValues, isSubmitting } = useFormikContext<PropertyAddressValues>();
  const { street, houseNo, postcode, city } = values;
  const suggestions = useRetainedLocalQuery(suggestStreets, postcode ? '' : street) ?? [];
  const matches = useRetainedLocalQuery(listPropertiesAt, { street, houseNo, postcode, city });
  const duplicate = isSubmitting ? undefined : matches?.find(({ id }) => id !== propertyId);

  return (
    <FormSection title={t('address')}>
      <Stack gap="sm">
        <FormTextField {...getProps('street')} kind="name" />
        {suggestions.length > 0 && (
          <ChipRow>
            {suggestions.map((suggestion) => {
              const label = formatAddress({ ...suggestion, houseNo: null });
              return (
                <Chip
                  key={label}
                  icon={Location}
                  label={label}
                  onPress={() => setValues({ ...values, ...suggestion })}
                />
              );
            })}
          </ChipRow>
        )}
      </Stack>
      <FormTextField {...getProps('houseNo')} {...HOUSE_NUMBER_INPUT} />
      {duplicate && (
        <FullRow>
          <Banner
            tone="warning"
            message={t('duplicateAddress')}
            action={{
              label: t('common:open'),
              onPress: () => navigation.navigate('Property', { propertyId: duplicate.id }),
            }}
          />
        </FullRow>
      )}
      <FieldPair>
        <FormTextField {...getProps('postcode')} kind={values.country ? 'code' : 'digits'} />
        <FormTextField {...getProps('city')} kind="name" />
      </FieldPair>
      <FieldPair>
        <FormTextField {...getProps('cityDistrict')} kind="name" />
        <FormTextField {...getProps('country')} kind="name" placeholder={t('defaultCountry')} />
      </FieldPair>
    </FormSection>
  );
}

/** A house number can have a letter, so a number pad does not do. */
export const HOUSE_NUMBER_INPUT = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
