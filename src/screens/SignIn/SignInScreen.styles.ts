import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';

export const styles = StyleSheet.create({
  artwork: { paddingTop: 8 },
  signUpLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
    marginTop: 'auto',
    paddingVertical: GAP,
  },
});
