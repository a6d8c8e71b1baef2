import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';

export const styles = StyleSheet.create({ listHeader: { gap: GAP } });
