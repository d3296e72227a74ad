import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { radius, useColors } from '../../theme';
import { CITIES, MAP_HEIGHT, WHOLE_COUNTRY } from './places';

const STREET_SPAN = 0.01;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const regionOf = ({ span = STREET_SPAN, ...place }) => ({
  ...coordinateOf(place),
  latitudeDelta: span,
  longitudeDelta: span,
});

export function StreetMap({ emirate, pin, onPin }) {
  const { t } = useTranslation();
  const colors = useColors();
  const map = useRef(null);
  const placedByHand = useRef(false);
  const { lat, lng, span } = pin ?? CITIES[emirate] ?? WHOLE_COUNTRY;

  // The map follows the emirate and the current location, but keeps still under a finger.
  useEffect(() => {
    if (!placedByHand.current) map.current.animateToRegion(regionOf({ lat, lng, span }));
    placedByHand.current = false;
  }, [lat, lng, span]);

  function place({ nativeEvent: { coordinate, action } }) {
    if (action === 'marker-press') return;
    placedByHand.current = true;
    onPin({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={map}
        aria-label={t('addresses.map.label')}
        initialRegion={regionOf({ lat, lng, span })}
        toolbarEnabled={false}
        onPress={place}
        style={styles.map}
      >
        {pin && (
          <Marker
            draggable
            aria-label={t('addresses.map.pin')}
            coordinate={coordinateOf(pin)}
            pinColor={colors.primary}
            onDragEnd={place}
          />
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.lg },
  map: { height: MAP_HEIGHT },
});
