import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, Text } from '../../components';
import { radius, size, space, themedStyles, useColors } from '../../theme';
import { outlines, projection } from './outlines';
import { CITIES, MAP_HEIGHT, WHOLE_COUNTRY } from './places';

const LANDMARKS = ['abu_dhabi', 'dubai'];
const TAP_SLOP = 8;

const clamp = (value, limit) => Math.max(-limit, Math.min(limit, value));

// Transforms, unlike left and right, do not mirror in Arabic.
const movedTo = ({ x, y }, down = 0) => ({
  transform: [{ translateX: x }, { translateY: y + down }],
});

/** The emirates in outline, close on the chosen one. A tap drops the pin, which can be dragged. */
export function OutlineMap({ emirate, pin, onPin }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [dragged, setDragged] = useState(null);

  const inFrame = ({ x, y }) => ({ x: clamp(x, width / 2 - 1), y: clamp(y, MAP_HEIGHT / 2 - 1) });
  const shows = (view) => {
    const { x, y } = projection(view).toPoint(pin);
    return Math.abs(x) <= width / 2 && Math.abs(y) <= MAP_HEIGHT / 2;
  };
  const city = CITIES[emirate];
  const view = city && (!pin || shows(city)) ? city : WHOLE_COUNTRY;
  const { toPoint, toPlace } = projection(view);
  const regions = useMemo(() => outlines(view), [view]);
  const named = city ? [emirate] : LANDMARKS;

  const dropPin = Gesture.Tap()
    .withTestId('drop pin')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd(
      ({ x, y }, wasTap) => wasTap && onPin(toPlace({ x: x - width / 2, y: y - MAP_HEIGHT / 2 })),
    );

  function draggedTo({ translationX, translationY }) {
    const from = toPoint(pin);
    return inFrame({ x: from.x + translationX, y: from.y + translationY });
  }

  const dragPin = Gesture.Pan()
    .withTestId('drag pin')
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((drag) => setDragged(draggedTo(drag)))
    .onEnd((drag, wasReleased) => wasReleased && onPin(toPlace(draggedTo(drag))))
    .onFinalize(() => setDragged(null));

  return (
    <View
      role="group"
      aria-label={t('addresses.map.label')}
      style={styles.map}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <GestureHandlerRootView style={styles.drawing}>
        <GestureDetector gesture={dropPin} touchAction="pan-y">
          <View aria-hidden collapsable={false} style={styles.drawing}>
            {width > 0 && (
              <Svg
                width={width}
                height={MAP_HEIGHT}
                viewBox={`${-width / 2} ${-MAP_HEIGHT / 2} ${width} ${MAP_HEIGHT}`}
              >
                {regions.map((region, index) => (
                  <Path
                    key={index}
                    d={region.path}
                    fill={city && region.emirate === emirate ? colors.tint : colors.card}
                    fillRule="evenodd"
                    stroke={colors.fieldLine}
                    strokeWidth={0.75}
                    strokeLinejoin="round"
                  />
                ))}
                {Object.entries(CITIES).map(([name, place]) => (
                  <Circle
                    key={name}
                    cx={toPoint(place).x}
                    cy={toPoint(place).y}
                    r={2.5}
                    fill={colors.quiet}
                  />
                ))}
              </Svg>
            )}
            {named.map((name) => (
              <Text
                key={name}
                variant="caption"
                bold
                style={[styles.placed, movedTo(toPoint(CITIES[name]), 13)]}
              >
                {t(`addresses.emirates.${name}`)}
              </Text>
            ))}
            <Text variant="caption" color="quiet" style={styles.credit}>
              Natural Earth
            </Text>
          </View>
        </GestureDetector>
        {pin && (
          <GestureDetector gesture={dragPin}>
            <View
              accessible
              role="img"
              aria-label={t('addresses.map.pin')}
              style={[styles.placed, movedTo(dragged ?? toPoint(pin), 3 - size.target / 2)]}
            >
              <Icon name="location" size={size.target} color="link" />
            </View>
          </GestureDetector>
        )}
      </GestureHandlerRootView>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles((colors) => ({
  map: {
    ...centred,
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.line,
    userSelect: 'none',
  },
  drawing: { ...centred, width: '100%', height: '100%' },
  placed: { position: 'absolute' },
  credit: { position: 'absolute', bottom: space.xs, end: space.gap, fontSize: 10 },
}));
