import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Region} from './displayLayout';

interface RegionViewProps {
  region: Region;
  color: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Paints a region to the screen's edges, with its children in the safe area. */
export function RegionView({region, color, style, children}: RegionViewProps) {
  const {top, right, bottom, left} = region.padding;
  const surface = {
    backgroundColor: color,
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.region, region.frame, surface, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {position: 'absolute', overflow: 'hidden'},
});
