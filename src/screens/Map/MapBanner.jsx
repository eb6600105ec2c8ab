import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';

/** A banner that lets touches through to the map under it. */
export default function MapBanner(props) {
  return (
    <View style={styles.banner}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { pointerEvents: 'none' },
});
