import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { EMIRATES } from '../../../rules/choices.js';
import { showLanguage } from '../../i18n';
import { OutlineMap } from './OutlineMap';
import { emirateAt, isNearEmirate, outlines, projection } from './outlines';
import { PinMap } from './PinMap';
import { CITIES, MAP_HEIGHT, WHOLE_COUNTRY, isNearCountry } from './places';

const mockAnimate = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

const MARINA = { lat: 25.08, lng: 55.14 };
const WIDTH = 360;

const withKey = (hasGoogleMapsKey) => (Constants.expoConfig.extra = { hasGoogleMapsKey });
const send = (label, name, nativeEvent) =>
  fireEvent(screen.getByLabelText(label), name, { nativeEvent });
const gesture = (id, events) => act(() => fireGestureHandler(getByGestureTestId(id), events));
const near = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) });

beforeAll(() => showLanguage('en'));
beforeEach(() => mockAnimate.mockClear());

test('with no Google key, only Android falls back to the outline', () => {
  withKey(false);
  render(<PinMap pin={null} />);
  expect(screen.getByLabelText('Map').type).toBe(Platform.OS === 'ios' ? 'MapView' : 'View');
});

test('the street map reports a tap and a drag, and follows only a pin from elsewhere', () => {
  withKey(true);
  const onPin = jest.fn();
  const coordinate = { latitude: MARINA.lat, longitude: MARINA.lng };
  render(<PinMap emirate="dubai" pin={null} onPin={onPin} />);
  send('Map', 'press', { coordinate });
  expect(onPin).toHaveBeenLastCalledWith(MARINA);

  mockAnimate.mockClear();
  screen.rerender(<PinMap emirate="dubai" pin={MARINA} onPin={onPin} />);
  expect(mockAnimate).not.toHaveBeenCalled();
  screen.rerender(<PinMap emirate="dubai" pin={{ lat: 25.3, lng: 55.3 }} onPin={onPin} />);
  expect(mockAnimate).toHaveBeenCalledWith(expect.objectContaining({ latitude: 25.3 }));

  send('Delivery pin', 'dragEnd', { coordinate: { latitude: 25.2, longitude: 55.25 } });
  expect(onPin).toHaveBeenLastCalledWith({ lat: 25.2, lng: 55.25 });
});

describe('the outline', () => {
  async function show(pin) {
    const onPin = jest.fn();
    render(<OutlineMap emirate="dubai" pin={pin} onPin={onPin} />);
    send('Map', 'layout', { layout: { width: WIDTH } });
    // Gestures take their new callbacks a tick after the render.
    await act(() => new Promise(setImmediate));
    return onPin;
  }

  test('drops the pin under a tap, and not under a swipe', async () => {
    const onPin = await show(null);
    const middle = { x: WIDTH / 2, y: MAP_HEIGHT / 2 };
    gesture('drop pin', [
      { state: State.BEGAN, ...middle },
      { state: State.FAILED, ...middle },
    ]);
    expect(onPin).not.toHaveBeenCalled();
    gesture('drop pin', [
      { state: State.BEGAN, ...middle },
      { state: State.END, ...middle },
    ]);
    expect(onPin).toHaveBeenCalledWith(near(CITIES.dubai));
  });

  test('moves the pin by as much as it is dragged', async () => {
    const onPin = await show(MARINA);
    const { toPoint, toPlace } = projection(CITIES.dubai);
    const { x, y } = toPoint(MARINA);
    gesture('drag pin', [
      { translationX: 0, translationY: 0 },
      { translationX: 30, translationY: -20 },
    ]);
    const [[moved]] = onPin.mock.calls;
    expect(moved).toEqual(near(toPlace({ x: x + 30, y: y - 20 })));
    expect(moved.lat).toBeGreaterThan(MARINA.lat);
    expect(moved.lng).toBeGreaterThan(MARINA.lng);
  });

  test('knows which emirate a place is in or near', () => {
    expect(EMIRATES.filter((emirate) => isNearEmirate(CITIES[emirate], emirate))).toEqual(EMIRATES);
    const [alAin, gulf, muscat] = [
      { lat: 24.2, lng: 55.6 },
      { lat: 25.6, lng: 54.5 },
      { lat: 23.6, lng: 58.4 },
    ];
    expect([alAin, gulf, muscat].map(emirateAt)).toEqual(['abu_dhabi', null, null]);
    expect(isNearEmirate(MARINA, 'dubai')).toBe(true);
    expect(isNearEmirate(MARINA, 'sharjah')).toBe(false);
  });

  test('has every emirate, with its city in the country', () => {
    const drawn = outlines(WHOLE_COUNTRY).map(({ emirate }) => emirate);
    expect(drawn).toEqual(expect.arrayContaining(EMIRATES));
    expect(EMIRATES.filter((emirate) => isNearCountry(CITIES[emirate]))).toEqual(EMIRATES);
    expect(isNearCountry({ lat: 51.5, lng: -0.1 })).toBe(false);
  });
});
