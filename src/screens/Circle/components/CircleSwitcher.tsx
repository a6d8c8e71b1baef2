import { Badge } from '../../../components/Badge/Badge';
import { Footnote } from '../../../components/Footnote/Footnote';
import { InitialAvatar } from '../../../components/InitialAvatar/InitialAvatar';
import { AddCircleButtons } from '../../../components/JoinCircleCard/AddCircleButtons';
import { ListCard } from '../../../components/ListCard/ListCard';
import { RadioRow } from '../../../components/RadioRow/RadioRow';
import { MAX_CIRCLES_PER_HOUSEHOLD } from '../../../constants/limits';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectCircles } from '../../../redux/selectors/circles';
import { selectUnreadCounts } from '../../../redux/selectors/messages';
import { circleSelected } from '../../../redux/slices/preferencesSlice';
import { formatCount } from '../../../utils/text';

interface CircleSwitcherProps {
  selectedCircleId: string;
  onSelect(): void;
}

export function CircleSwitcher({ selectedCircleId, onSelect }: CircleSwitcherProps) {
  const dispatch = useAppDispatch();
  const circles = useAppSelector(selectCircles);
  const unreadCounts = useAppSelector(selectUnreadCounts);

  function switchCircle(circleId: string) {
    onSelect();
    dispatch(circleSelected(circleId));
  }

  return (
    <>
      <ListCard isInset>
        {circles.map(({ id, name, householdIds }) => (
          <RadioRow
            key={id}
            leading={<InitialAvatar name={name} />}
            title={name}
            subtitle={formatCount(householdIds.length, 'household')}
            badge={
              unreadCounts[id] > 0 && <Badge tone="error" label={`${unreadCounts[id]} unread`} />
            }
            isSelected={id === selectedCircleId}
            onPress={() => switchCircle(id)}
          />
        ))}
      </ListCard>
      {circles.length < MAX_CIRCLES_PER_HOUSEHOLD ? (
        <AddCircleButtons />
      ) : (
        <Footnote>
          {`A household can be in up to ${MAX_CIRCLES_PER_HOUSEHOLD} circles. Leave one to add another.`}
        </Footnote>
      )}
    </>
  );
}
