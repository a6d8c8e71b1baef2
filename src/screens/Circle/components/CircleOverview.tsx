import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { MessagesButton } from '../../../components/Header/MessagesButton';
import { TabHeader } from '../../../components/Header/TabHeader';
import { Screen } from '../../../components/Screen/Screen';
import { useScreenContentStyle } from '../../../components/Screen/useScreenContentStyle';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl/SyncRefreshControl';
import { useStyles } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectCircleNeighbors, selectNeighborDogsById } from '../../../redux/selectors/circles';
import type { Circle } from '../../../types/api';
import { formatCount } from '../../../utils/text';
import { createStyles } from '../CircleScreen.styles';
import { CircleListHeader } from './CircleListHeader';
import { CircleSheet } from './CircleSheet';
import { NeighborCard } from './NeighborCard';
import { NeighborMenu } from './NeighborMenu';
import { OwnHouseholdCard } from './OwnHouseholdCard';
import { TriggerSheet } from './TriggerSheet';

export function CircleOverview({ circle }: { circle: Circle }) {
  const styles = useStyles(createStyles);
  const contentStyle = useScreenContentStyle();
  const neighbors = useAppSelector(state => selectCircleNeighbors(state, circle));
  const dogsById = useAppSelector(selectNeighborDogsById);
  const [isCircleSheetOpen, setIsCircleSheetOpen] = useState(false);
  const [selectedNeighborId, setSelectedNeighborId] = useState<string>();
  const [selectedDogId, setSelectedDogId] = useState<string>();
  const [refreshCount, setRefreshCount] = useState(0);
  const selectedNeighbor = neighbors.find(({ id }) => id === selectedNeighborId);
  const selectedDog = selectedDogId ? dogsById[selectedDogId] : undefined;
  const openCircleSheet = () => setIsCircleSheetOpen(true);

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          caption={`Circle · ${formatCount(circle.householdIds.length, 'household')}`}
          title={circle.name}
          onTitlePress={openCircleSheet}
        >
          <MessagesButton circleId={circle.id} />
        </TabHeader>
      }
    >
      <FlatList
        data={neighbors}
        initialNumToRender={5}
        windowSize={7}
        contentContainerStyle={contentStyle}
        refreshControl={
          <SyncRefreshControl onReload={async () => setRefreshCount(refreshCount + 1)} />
        }
        ListHeaderComponent={
          <CircleListHeader circle={circle} neighbors={neighbors} refreshCount={refreshCount} />
        }
        renderItem={({ item }) => (
          <NeighborCard
            neighbor={item}
            isOrganizer={item.id === circle.organizerHouseholdId}
            onOptionsPress={setSelectedNeighborId}
            onDogPress={setSelectedDogId}
          />
        )}
        ListFooterComponent={
          <View style={styles.section}>
            <OwnHouseholdCard circle={circle} />
            <Button label="Manage circles" variant="text" onPress={openCircleSheet} />
          </View>
        }
      />
      {isCircleSheetOpen && (
        <CircleSheet circle={circle} onClose={() => setIsCircleSheetOpen(false)} />
      )}
      {selectedNeighbor && (
        <NeighborMenu
          circle={circle}
          neighbor={selectedNeighbor}
          onClose={() => setSelectedNeighborId(undefined)}
        />
      )}
      {selectedDog && (
        <TriggerSheet dog={selectedDog} onClose={() => setSelectedDogId(undefined)} />
      )}
    </Screen>
  );
}
