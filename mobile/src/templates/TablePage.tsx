import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Actions } from '../components/ActionBar';
import { Row } from '../components/Flex';
import { ListCard } from '../components/ListCard';
import { RowMenu } from '../components/RowMenu';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../context/PreferencesContext';
import { useIsWide } from '../lib/layout';
import { radius, sizes, space } from '../theme';
import { ListPage, type ListPageProps } from './ListPage';

/** A string cell is rendered as text. On a phone the first column heads the card and the others are labelled. */
export type TableColumn<Item> = {
  title: string;
  weight?: number;
  alignEnd?: boolean;
  renderCell: (item: Item) => ReactNode;
};

type Props<Item> = Omit<ListPageProps<Item>, 'renderItem' | 'wide' | 'dense'> & {
  columns: TableColumn<Item>[];
  onOpenItem: (item: Item) => void;
  getRowMenu?: (item: Item) => { title: string; actions: Actions };
};

function wrapCell(cell: ReactNode): ReactNode {
  return typeof cell === 'string' ? <Text>{cell}</Text> : cell;
}

/** A table on a wide screen, and a list of cards on a phone. */
export function TablePage<Item extends { id: string }>({
  columns,
  onOpenItem,
  getRowMenu,
  header,
  ...listProps
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();

  function renderCells(renderCell: (column: TableColumn<Item>) => ReactNode): ReactNode {
    return columns.map((column, index) => (
      <View
        key={column.title}
        style={[
          { flex: column.weight ?? 1 },
          index > 0 && (column.alignEnd ? styles.endCell : styles.startCell),
        ]}
      >
        {renderCell(column)}
      </View>
    ));
  }

  function renderRow(item: Item): ReactElement {
    return (
      <View style={styles.row}>
        <Touchable onPress={() => onOpenItem(item)} style={[styles.cells, styles.bodyCells]}>
          {renderCells((column) => wrapCell(column.renderCell(item)))}
        </Touchable>
        {getRowMenu && (
          <View style={styles.menuCell}>
            <RowMenu {...getRowMenu(item)} />
          </View>
        )}
      </View>
    );
  }

  function renderCard(item: Item): ReactElement {
    const [firstCell, ...otherCells] = columns.map(({ title, renderCell }) => ({
      title,
      content: renderCell(item),
    }));
    return (
      <ListCard onPress={() => onOpenItem(item)} trailing={getRowMenu && <RowMenu {...getRowMenu(item)} />}>
        {wrapCell(firstCell?.content)}
        {otherCells
          .filter(({ content }) => Boolean(content))
          .map(({ title, content }) => (
            <Row key={title} gap="xs" justify="space-between" wrap>
              <View>
                <Text variant="caption" color="mutedText">
                  {title}
                </Text>
              </View>
              {wrapCell(content)}
            </Row>
          ))}
      </ListCard>
    );
  }

  const headRow = isWide && Boolean(listProps.items?.length) && (
    <View style={[styles.row, styles.headRow]}>
      <View style={styles.cells}>
        {renderCells(({ title }) => (
          <Text variant="captionStrong" color="secondaryText">
            {title}
          </Text>
        ))}
      </View>
      {getRowMenu && <View style={styles.menuCell} />}
    </View>
  );
  return (
    <ListPage
      {...listProps}
      wide
      dense={isWide}
      header={
        <>
          {header}
          {headRow}
        </>
      }
      renderItem={isWide ? renderRow : renderCard}
    />
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    headRow: {
      borderTopWidth: 1,
      borderTopStartRadius: radius.md,
      borderTopEndRadius: radius.md,
      backgroundColor: colors.primaryFill,
    },
    cells: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.md,
      paddingVertical: 12,
    },
    bodyCells: { minHeight: 56, paddingVertical: space.xs, outlineOffset: -2 },
    startCell: { alignItems: 'flex-start' },
    endCell: { alignItems: 'flex-end' },
    menuCell: { width: sizes.touchTarget },
  }),
);
