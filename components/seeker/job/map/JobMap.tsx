import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Circle } from 'react-native-maps';
import { colors } from '@/components/shared/theme/colors';
import { KM_PER_DEGREE_LAT, kmPerDegreeLng } from '@/domain/geo';
import { buildSettings } from '@/lib/core/config';
import { LocatorMap } from './LocatorMap';
import { AREA_RADIUS_KM, MAP_HEIGHT, type MapProps } from './map-props';

const SPAN_KM = 10;

/** The phone's own map shows only the job's area: its provider does not learn the seeker's position from it. */
export function JobMap(places: MapProps): ReactElement {
  // Google's map crashes without a key.
  if (Platform.OS === 'android' && !buildSettings.hasAndroidMapsKey) return <LocatorMap {...places} />;

  const { lat: latitude, lng: longitude } = places.job;
  return (
    <View style={{ pointerEvents: 'none' }}>
      <MapView
        liteMode
        toolbarEnabled={false}
        userInterfaceStyle="light"
        style={{ height: MAP_HEIGHT }}
        region={{
          latitude,
          longitude,
          latitudeDelta: SPAN_KM / KM_PER_DEGREE_LAT,
          longitudeDelta: SPAN_KM / kmPerDegreeLng(latitude),
        }}
      >
        <Circle
          center={{ latitude, longitude }}
          radius={AREA_RADIUS_KM * 1000}
          strokeColor={colors.action}
          fillColor={`${colors.action}33`}
        />
      </MapView>
    </View>
  );
}
