import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlameIcon, FormGrid, MenuRow, MenuSection, Section } from '../../components';
import {
  formatAddress,
  formatCityLine,
  formatStreetLine,
} from '../../domain/addresses/addressFormat';
import type {
  ListedContact,
  ListedInstallation,
  ListedProperty,
} from '../../domain/import/customerList';
import { LAST_WORK_FIELDS } from '../../domain/import/importFields';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useInstallationTitle } from './useInstallationTitle';

const DATE_FIELDS = ['commissionedOn', ...LAST_WORK_FIELDS] as const;

export function PropertyPreviewSection({
  properties,
}: {
  properties: ListedProperty[];
}): ReactElement {
  const { t } = useTranslation('import');
  return (
    <Section title={t('firstProperties')}>
      <FormGrid>
        {properties.map((property, propertyIndex) => (
          <MenuSection key={propertyIndex}>
            <MenuRow
              icon={Home}
              label={formatStreetLine(property)}
              detail={joinDetails([
                formatCityLine(property),
                property.customerNo && t('customerNo', { customerNo: property.customerNo }),
              ])}
            />
            {property.contacts.map((contact, index) => (
              <ContactRow key={`contact${index}`} contact={contact} />
            ))}
            {property.installations.map((installation, index) => (
              <InstallationRow key={`installation${index}`} installation={installation} />
            ))}
          </MenuSection>
        ))}
      </FormGrid>
    </Section>
  );
}

function ContactRow({ contact }: { contact: ListedContact }): ReactElement {
  const { getValueLabel } = useRecordLabels();
  const { name, role, unit, phone, mobile, email } = contact;
  const { street = null, houseNo = null, postcode = null, city = null } = contact;
  const address = formatAddress({ street, houseNo, postcode, city });
  const details = [getValueLabel('contactRole', role), unit, phone, mobile, email, address];
  return <MenuRow icon={User} tone="neutral" label={name} detail={joinDetails(details)} />;
}

function InstallationRow({ installation }: { installation: ListedInstallation }): ReactElement {
  const { getFieldLabel, getValueLabel } = useRecordLabels();
  const { formatDate } = useFormat();
  const { applianceType, maker, model, unit, location } = installation;
  const getTitle = useInstallationTitle();
  const typeLabel = applianceType && getValueLabel('applianceType', applianceType);
  const dates = DATE_FIELDS.map((name) => {
    const date = installation[name];
    return date && `${getFieldLabel('installation', name)} ${formatDate(date)}`;
  });
  const details = [typeLabel, maker, model, unit, location, ...dates];
  return (
    <MenuRow
      icon={FlameIcon}
      tone="neutral"
      label={getTitle(installation)}
      detail={joinDetails(details)}
    />
  );
}
