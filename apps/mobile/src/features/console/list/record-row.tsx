import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { formatNumber } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { GUTTER } from '../../../ui/tokens';

export interface Column<Item> {
  title: string;
  /** Text, a count, or elements that are not interactive. */
  render: (item: Item) => ReactNode;
  /** Share of the table's width. Defaults to 2 for the first column and 1 for the others. */
  flex?: number;
  align?: 'right';
  /** Omits the column from compact rows. */
  tableOnly?: boolean;
}

function getCellStyle<Item>({ flex, align }: Column<Item>, columnIndex: number): ViewStyle {
  return {
    flex: flex ?? (columnIndex === 0 ? 2 : 1),
    justifyContent: align === 'right' ? 'flex-end' : 'flex-start',
  };
}

function getCellsStyle(hasCheckbox: boolean): ViewStyle {
  return {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    paddingVertical: 10,
    paddingLeft: hasCheckbox ? 0 : GUTTER,
    paddingRight: GUTTER,
  };
}

function CellContent({ content, bold }: { content: ReactNode; bold?: boolean }) {
  if (typeof content !== 'string' && typeof content !== 'number') return <Stack shrink>{content}</Stack>;
  return (
    <Text variant="caption" bold={bold} numberOfLines={2}>
      {typeof content === 'number' ? formatNumber(content) : content}
    </Text>
  );
}

export function TableHeader<Item>({ columns, checkbox }: { columns: Column<Item>[]; checkbox: ReactNode }) {
  return (
    <Row background="surface">
      {checkbox}
      <Row style={getCellsStyle(Boolean(checkbox))}>
        {columns.map((column, columnIndex) => (
          <Row key={column.title} style={getCellStyle(column, columnIndex)}>
            <Text variant="small" bold color="textMuted">
              {column.title}
            </Text>
          </Row>
        ))}
      </Row>
    </Row>
  );
}

interface CellsProps<Item> {
  item: Item;
  columns: Column<Item>[];
}

function TableCells<Item>({ item, columns }: CellsProps<Item>) {
  return columns.map((column, columnIndex) => (
    <Row key={column.title} style={getCellStyle(column, columnIndex)}>
      <CellContent content={column.render(item)} bold={columnIndex === 0} />
    </Row>
  ));
}

function CompactCells<Item>({ item, columns }: CellsProps<Item>) {
  const [titleCell, ...otherCells] = columns
    .filter((column) => !column.tableOnly)
    .map(({ title, render }) => ({ title, content: render(item) }))
    .filter(({ content }) => Boolean(content) || content === 0);
  return (
    <Stack flex gap={4} paddingY={2}>
      {typeof titleCell?.content === 'string' ? (
        <Text bold numberOfLines={2}>
          {titleCell.content}
        </Text>
      ) : (
        <CellContent content={titleCell?.content} bold />
      )}
      <Row wrap style={{ columnGap: 12, rowGap: 2 }}>
        {otherCells.map(({ title, content }) => (
          <Row key={title} gap={4} style={{ maxWidth: '100%' }}>
            <Text variant="small" color="textMuted" style={{ flexShrink: 0 }}>
              {title}
            </Text>
            <CellContent content={content} />
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

interface RecordRowProps<Item> extends CellsProps<Item> {
  isTable: boolean;
  isOpen: boolean;
  checkbox: ReactNode;
  onPress: (() => void) | undefined;
}

export function RecordRow<Item>({ isTable, isOpen, checkbox, onPress, ...cellsProps }: RecordRowProps<Item>) {
  const cells = isTable ? <TableCells {...cellsProps} /> : <CompactCells {...cellsProps} />;
  const style = [getCellsStyle(Boolean(checkbox)), { minHeight: 52 }];
  return (
    <Row background={isOpen ? 'surface' : undefined}>
      {checkbox}
      {onPress ? (
        <Pressable aria-current={isOpen} onPress={onPress} style={style}>
          {cells}
        </Pressable>
      ) : (
        <Row style={style}>{cells}</Row>
      )}
    </Row>
  );
}
