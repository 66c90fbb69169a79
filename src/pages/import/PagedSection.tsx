import { useState, type ReactElement } from 'react';
import { Button, MenuRow, MenuSection, Stack, Text } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

interface PagedSectionProps<Item> {
  title: string;
  hint?: string;
  items: Item[];
  /** Also counts the items that the server left out. */
  totalCount: number;
  describeItem(item: Item): { label: string; detail: string };
}

/** A list of the preview. It shows its first rows, and more on request. */
export function PagedSection<Item>({
  title,
  hint,
  items,
  totalCount,
  describeItem,
}: PagedSectionProps<Item>): ReactElement {
  const { t } = useTranslation('import');
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const hasNextPage = shownCount < items.length;
  return (
    <Stack gap="sm">
      <MenuSection title={title} hint={hint}>
        {items.slice(0, shownCount).map((item, index) => (
          <MenuRow key={index} {...describeItem(item)} />
        ))}
      </MenuSection>
      {hasNextPage && (
        <Button
          variant="secondary"
          label={t('showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {!hasNextPage && totalCount > items.length && (
        <Text variant="detail" color="secondaryText">
          {t('more', { count: totalCount - items.length })}
        </Text>
      )}
    </Stack>
  );
}
