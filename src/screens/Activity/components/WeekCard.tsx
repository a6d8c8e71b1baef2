import type { LucideIcon } from 'lucide-react-native';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge/Badge';
import { Card } from '../../../components/Card/Card';
import { Text } from '../../../components/Text/Text';
import type { Tone } from '../../../constants/colors';
import type { Activity } from '../../../types/api';
import { countOutings, getOverlapTrend, type OverlapTrend } from '../../../utils/activity';
import { weekCardStyles as styles } from '../ActivityScreen.styles';
import { WeekChart } from './WeekChart';

const TREND_BADGES: Record<OverlapTrend['direction'], { tone: Tone; icon: LucideIcon }> = {
  down: { tone: 'primary', icon: TrendingDown },
  up: { tone: 'warning', icon: TrendingUp },
  flat: { tone: 'neutral', icon: Equal },
};

export function WeekCard({ activity: { days, week, previousWeek } }: { activity: Activity }) {
  const outingCount = countOutings(week);
  const trend = getOverlapTrend(week, previousWeek);
  return (
    <Card>
      <View style={styles.summary}>
        <View>
          <Text variant="caption" color="textMuted">
            Last 7 days
          </Text>
          <Text role="heading" variant="sheetTitle">
            {outingCount > 0 ? `${week.calmCount} of ${outingCount} calm` : 'No outings'}
          </Text>
        </View>
        {trend && (
          <View
            accessible
            role="img"
            aria-label={`${trend.label}, compared with the week before`}
            style={styles.trend}
          >
            <Badge {...TREND_BADGES[trend.direction]} label={trend.label} />
          </View>
        )}
      </View>
      {outingCount > 0 && <WeekChart days={days} />}
    </Card>
  );
}
