import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import type { ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  MenuSection,
  Screen,
  Section,
  ServerData,
  Stack,
  SwitchField,
  Text,
  useAction,
} from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import { CodeBox } from './CodeBox';
import { useCalendarFeed } from './useCalendarFeed';

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation(['office', 'settings']);
  const { query, feedUrl, isBusy, changeFeed } = useCalendarFeed();
  const isDisabled = isBusy || !query.isOnline;

  return (
    <Screen title={t('settings:calendarFeed')}>
      <ServerData query={query}>
        {({ feedId }) => (
          <>
            <MenuSection hint={t('feed.purpose')}>
              <SwitchField
                icon={Calendar}
                label={t('feed.publish')}
                value={feedId !== null}
                isDisabled={isDisabled}
                onChange={(isOn) => changeFeed(isOn ? 'start' : 'stop')}
              />
            </MenuSection>
            {feedId !== null && (
              <FeedAddress
                feedUrl={feedUrl}
                canRenew={!isDisabled}
                onRenew={() => changeFeed('renew')}
              />
            )}
          </>
        )}
      </ServerData>
    </Screen>
  );
}

interface FeedAddressProps {
  feedUrl: string | null;
  canRenew: boolean;
  onRenew(): unknown;
}

function FeedAddress({ feedUrl, canRenew, onRenew }: FeedAddressProps): ReactElement {
  const { t } = useTranslation('office', { keyPrefix: 'feed' });
  const { sharing } = usePlatform();
  const shareUrl = useAction((url: string) => sharing.shareText(url));

  return (
    <Section title={t('address')} hint={t('addressHint')}>
      <Card>
        <Stack>
          {feedUrl !== null && <CodeBox text={feedUrl} />}
          <Text variant="detail" color="secondaryText">
            {t(feedUrl ? 'instructions' : 'addressElsewhere')}
          </Text>
          <ButtonRow>
            {feedUrl !== null && (
              <Button
                isCompact
                label={t('share')}
                icon={Export}
                onPress={() => shareUrl(feedUrl)}
              />
            )}
            <Button
              isCompact
              variant="secondary"
              label={t('renew')}
              icon={Refresh}
              isDisabled={!canRenew}
              onPress={onRenew}
            />
          </ButtonRow>
        </Stack>
      </Card>
    </Section>
  );
}
