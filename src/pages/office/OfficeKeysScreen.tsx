import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import { useState, type ReactElement } from 'react';
import { fetchOfficeKeys } from '../../api/officeApi';
import { Button, Card, EmptyState, Screen, Section, ServerData, useAction } from '../../components';
import { OPENAPI_PATH } from '../../domain/office/officeKey';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { CodeBox } from './CodeBox';
import { NewKeySheet } from './NewKeySheet';
import { OfficeKeyCard } from './OfficeKeyCard';

export function OfficeKeysScreen(): ReactElement {
  const { t } = useTranslation(['office', 'settings', 'common']);
  const { platform, serverUrl } = useSession();
  const query = useServerQuery(fetchOfficeKeys);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openApiUrl = serverUrl + OPENAPI_PATH;
  const shareOpenApiUrl = useAction(() => platform.sharing.shareText(openApiUrl));

  return (
    <Screen
      title={t('settings:officeKeys')}
      footer={
        <Button
          label={t('keys.new')}
          icon={Add}
          isDisabled={!query.isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <ServerData query={query}>
        {(officeKeys) =>
          officeKeys.length === 0 ? (
            <EmptyState icon={Key} title={t('keys.emptyTitle')} message={t('keys.purpose')} />
          ) : (
            <Section title={t('keys.title')} hint={t('keys.purpose')}>
              {officeKeys.map((officeKey) => (
                <OfficeKeyCard
                  key={officeKey.id}
                  officeKey={officeKey}
                  isOnline={query.isOnline}
                  onRevoked={query.refetch}
                />
              ))}
            </Section>
          )
        }
      </ServerData>
      <Section
        title={t('keys.interface')}
        hint={t('keys.interfaceHint')}
        action={{ label: t('common:share'), icon: Export, onPress: shareOpenApiUrl }}
      >
        <Card>
          <CodeBox text={openApiUrl} />
        </Card>
      </Section>
      {isSheetOpen && (
        <NewKeySheet onCreated={query.refetch} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
