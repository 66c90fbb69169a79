import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import type { ReactElement } from 'react';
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
import { LAST_WORK_FIELDS, PERIOD_FIELDS } from '../../domain/import/importFields';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useDecreeText } from '../decrees/useDecreeText';
import { useImportFieldLabels } from './useImportFieldLabels';
import { useInstallationTitle } from './useInstallationTitle';

const DATE_FIELDS = ['commissionedOn', ...LAST_WORK_FIELDS, 'decreeIssuedOn'] as const;

export function PropertyPreviewSection({
  properties,
}: {
  properties: ListedProperty[];
}): ReactElement {
  const { t } = useTranslation(['import', 'decrees']);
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
                property.outsideFirm &&
                  t('decrees:outsideFirm.doneBy', { firm: property.outsideFirm }),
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
  const { getValueLabel } = useRecordLabels();
  const { getNameLabel } = useImportFieldLabels();
  const { formatAnnualPeriods } = useDecreeText();
  const { formatDate } = useFormat();
  const { applianceType, maker, model, unit, location } = installation;
  const getTitle = useInstallationTitle();
  const typeLabel = applianceType && getValueLabel('applianceType', applianceType);
  const dates = DATE_FIELDS.map((name) => {
    const date = installation[name];
    return date && `${getNameLabel(`appliance.${name}`)} ${formatDate(date)}`;
  });
  const periods = PERIOD_FIELDS.map((name) => {
    const listed = installation.decreePeriods?.[name];
    return listed && `${getNameLabel(`appliance.${name}`)} ${formatAnnualPeriods(listed.periods)}`;
  });
  const details = [typeLabel, maker, model, unit, location, ...dates, ...periods];
  return (
    <MenuRow
      icon={FlameIcon}
      tone="neutral"
      label={getTitle(installation)}
      detail={joinDetails(details)}
    />
  );
}
