import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment, Row, Section, Text } from '../../components';
import type { EntryText, SectionText } from '../../domain/register/bookText';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, spacing } from '../../theme';

export type BookRowItem = { key: string } & (
  | { type: 'heading'; section: SectionText }
  | { type: 'entry'; entry: EntryText; isFirst: boolean; isLast: boolean }
);

export function listBookRows(sections: readonly SectionText[]): BookRowItem[] {
  return sections.flatMap((section) => [
    { key: String(section.number), type: 'heading', section },
    ...section.entries.map((entry, index): BookRowItem => ({
      key: `${section.number}/${entry.key}`,
      type: 'entry',
      entry,
      isFirst: index === 0,
      isLast: index === section.entries.length - 1,
    })),
  ]);
}

export function BookRow({ row }: { row: BookRowItem }): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  if (row.type === 'heading') {
    const { title, entries } = row.section;
    return <Section title={title} hint={entries.length === 0 ? t('house.noEntries') : undefined} />;
  }

  const { date, title, details, isSuperseded, laterChange } = row.entry;
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <View accessible style={[styles.entry, !row.isFirst && styles.divided]}>
        <Row justify="space-between" isWrapping style={styles.firstLine}>
          <Text variant="bodyStrong" style={[styles.title, isSuperseded && styles.superseded]}>
            {title}
          </Text>
          {date ? (
            <Text variant="caption" color="secondaryText">
              {date}
            </Text>
          ) : null}
        </Row>
        {details ? (
          <Text variant="detail" color="secondaryText">
            {details}
          </Text>
        ) : null}
        {laterChange ? (
          <Text variant="caption" color="accentText">
            {laterChange}
          </Text>
        ) : null}
      </View>
    </CardSegment>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: { gap: 2, paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  firstLine: { rowGap: 0 },
  title: { flexShrink: 1 },
  superseded: { textDecorationLine: 'line-through' },
}));
