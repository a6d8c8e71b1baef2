import { memo } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../../components/ListCard/ListCard';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import type { OutingDay } from '../../../utils/activity';
import { formatHistoryDate } from '../../../utils/calendarDate';
import { historyDayStyles as styles } from '../ActivityScreen.styles';
import { OutingRow } from './OutingRow';

export const HistoryDay = memo(({ day, today }: { day: OutingDay; today: string }) => (
  <View style={styles.day}>
    <SectionHeader title={formatHistoryDate(day.date, today)} />
    <ListCard>
      {day.outings.map(outing => (
        <OutingRow key={outing.id} outing={outing} />
      ))}
    </ListCard>
  </View>
));
