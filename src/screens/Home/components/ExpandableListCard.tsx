import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/ButtonRow/ButtonRow';
import { ListCard } from '../../../components/ListCard/ListCard';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

interface ExpandableListCardProps<Item> {
  items: Item[];
  /** Must set the key of the row. */
  renderItem(item: Item): ReactElement;
  isInset?: boolean;
}

/** Mounts the first few rows and more on request, so its cost does not grow with items. */
export function ExpandableListCard<Item>({
  items,
  renderItem,
  isInset,
}: ExpandableListCardProps<Item>) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const visibleItems = items.slice(0, rowLimit);
  const hiddenCount = items.length - visibleItems.length;
  const isExpanded = visibleItems.length > INITIAL_ROW_COUNT;
  return (
    <ListCard isInset={isInset}>
      {visibleItems.map(renderItem)}
      {items.length > INITIAL_ROW_COUNT && (
        <ButtonRow>
          {hiddenCount > 0 && (
            <Button
              label={`Show more (${hiddenCount})`}
              variant="text"
              onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
            />
          )}
          {isExpanded && (
            <Button
              label="Show fewer"
              variant="text"
              onPress={() => setRowLimit(INITIAL_ROW_COUNT)}
            />
          )}
        </ButtonRow>
      )}
    </ListCard>
  );
}
