import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import type {ShoppingLine, ShoppingSection} from '../../domain/shopping/shoppingList';
import {spacing} from '../../styles/tokens';
import {ShoppingRow} from './ShoppingRow';

type ListRow =
  | {type: 'heading'; sectionId: ShoppingSection['id']}
  | {type: 'line'; line: ShoppingLine; isFirst: boolean; isLast: boolean};

const toListRows = ({id, lines}: ShoppingSection): ListRow[] => [
  {type: 'heading', sectionId: id},
  ...lines.map((line, index): ListRow => ({
    type: 'line',
    line,
    isFirst: index === 0,
    isLast: index === lines.length - 1,
  })),
];

interface Props {
  weekStart: string;
  sections: ShoppingSection[];
  /** Each increase scrolls to the top, where the user's own items are. */
  addedItemCount: number;
}

export const ShoppingLines = ({weekStart, sections, addedItemCount}: Props) => {
  const {t} = useTranslation();
  const listRef = useRef<FlatList<ListRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [addedItemCount]);

  return (
    <FlatList
      ref={listRef}
      data={sections.flatMap(toListRows)}
      keyExtractor={(row) => (row.type === 'heading' ? `heading:${row.sectionId}` : `line:${row.line.key}`)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={11}
      windowSize={5}
      contentContainerStyle={styles.page}
      renderItem={({item: row}) =>
        row.type === 'heading' ? (
          <AppText role="heading" variant="labelLarge" color="primary" style={styles.heading}>
            {t(`shopping.section.${row.sectionId}`)}
          </AppText>
        ) : (
          <ShoppingRow weekStart={weekStart} line={row.line} isFirst={row.isFirst} isLast={row.isLast} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  page: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  heading: {paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs},
});
