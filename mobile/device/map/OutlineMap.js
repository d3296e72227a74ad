import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  const touchedAt = useRef(null);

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

  const travel = ({ pageX, pageY }) => ({
    x: pageX - touchedAt.current.x,
    y: pageY - touchedAt.current.y,
  });
  const touchable = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      touchedAt.current = { x: pageX, y: pageY };
    },
  };

  function dropPin({ nativeEvent }) {
    const { x, y } = travel(nativeEvent);
    if (Math.hypot(x, y) > TAP_SLOP) return;
    onPin(
      toPlace({ x: nativeEvent.locationX - width / 2, y: nativeEvent.locationY - MAP_HEIGHT / 2 }),
    );
  }

  function draggedTo({ nativeEvent }) {
    const [from, by] = [toPoint(pin), travel(nativeEvent)];
    return inFrame({ x: from.x + by.x, y: from.y + by.y });
  }

  const draggable = {
    ...touchable,
    onResponderGrant(event) {
      touchable.onResponderGrant(event);
      // Keeps Android's scroll view from taking the drag.
      return true;
    },
    onResponderTerminationRequest: () => false,
    onResponderMove: (event) => setDragged(draggedTo(event)),
    onResponderTerminate: () => setDragged(null),
    onResponderRelease(event) {
      if (dragged) onPin(toPlace(draggedTo(event)));
      setDragged(null);
    },
  };

  return (
    <View
      role="group"
      aria-label={t('addresses.map.label')}
      style={styles.map}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onResponderRelease={dropPin}
      {...touchable}
    >
      <View aria-hidden style={styles.drawing}>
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
      {pin && (
        <View
          accessible
          role="img"
          aria-label={t('addresses.map.pin')}
          style={[styles.placed, styles.pin, movedTo(dragged ?? toPoint(pin), 3 - size.target / 2)]}
          {...draggable}
        >
          <Icon name="location" size={size.target} color="link" />
        </View>
      )}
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
  drawing: { ...centred, width: '100%', height: '100%', pointerEvents: 'none' },
  placed: { position: 'absolute' },
  pin: { touchAction: 'none' },
  credit: { position: 'absolute', bottom: space.xs, end: space.gap, fontSize: 10 },
}));
