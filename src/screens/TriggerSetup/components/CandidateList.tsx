import { FlatList, View } from 'react-native';
import { Badge } from '../../../components/Badge/Badge';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ListCard } from '../../../components/ListCard/ListCard';
import { OfflineBanner } from '../../../components/OfflineBanner/OfflineBanner';
import { useScreenContentStyle } from '../../../components/Screen/useScreenContentStyle';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Text } from '../../../components/Text/Text';
import { TriggerLinkRow } from '../../../components/TriggerLink/TriggerLinkRow';
import { TriggerPrivacyNote } from '../../../components/TriggerLink/TriggerPrivacyNote';
import type { NeighborDogDetails } from '../../../redux/selectors/circles';
import type { Dog } from '../../../types/api';
import { DISTANCE_BAND_LABELS } from '../../../utils/distanceBand';
import { styles } from '../TriggerSetupScreen.styles';

interface CandidateListProps {
  dog: Dog;
  candidates: NeighborDogDetails[];
}

export function CandidateList({ dog, candidates }: CandidateListProps) {
  return (
    <FlatList
      data={candidates}
      contentContainerStyle={useScreenContentStyle()}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          <View style={styles.question}>
            <DogAvatar dog={dog} size={64} />
            <Text
              role="heading"
              aria-live="polite"
              variant="sheetTitle"
              style={styles.questionText}
            >
              {`Who does ${dog.name} react to?`}
            </Text>
          </View>
          <Text color="textMuted">
            We’ll warn you when one of them is out. You can change this any time in Circle.
          </Text>
          <TriggerPrivacyNote />
          <SectionHeader variant="overline" title="My dog reacts to this dog" />
        </View>
      }
      renderItem={({ item: candidate }) => (
        <ListCard>
          <TriggerLinkRow
            fromDog={dog}
            toDog={candidate}
            title={candidate.name}
            badge={<Badge tone="neutral" label={DISTANCE_BAND_LABELS[candidate.distanceBand]} />}
            subtitle={candidate.householdName}
            leading={<DogAvatar dog={candidate} />}
          />
        </ListCard>
      )}
    />
  );
}
