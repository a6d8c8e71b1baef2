import { getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../types';

export const locale: DeviceLocale = { getTimeZone, uses24HourClock };
