import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Badge } from '../../../components/Badge/Badge';
import { Footnote } from '../../../components/Footnote/Footnote';
import { Icon } from '../../../components/Icon/Icon';
import { InitialAvatar } from '../../../components/InitialAvatar/InitialAvatar';
import { AddCircleButtons } from '../../../components/JoinCircleCard/AddCircleButtons';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { Touchable } from '../../../components/Touchable/Touchable';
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
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === selectedCircleId}
            onPress={() => switchCircle(id)}
          >
            <Row
              leading={<InitialAvatar name={name} />}
              title={name}
              subtitle={formatCount(householdIds.length, 'household')}
              badge={
                unreadCounts[id] > 0 && <Badge tone="error" label={`${unreadCounts[id]} unread`} />
              }
              trailing={
                id === selectedCircleId && <Icon icon={CircleCheck} color="primary" size={24} />
              }
            />
          </Touchable>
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
