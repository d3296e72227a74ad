import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { EMIRATES } from '../../../rules/choices.js';
import { showLanguage } from '../../i18n';
import { OutlineMap } from './OutlineMap';
import { outlines, projection } from './outlines';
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
  function show(pin) {
    const onPin = jest.fn();
    render(<OutlineMap emirate="dubai" pin={pin} onPin={onPin} />);
    send('Map', 'layout', { layout: { width: WIDTH } });
    return onPin;
  }

  test('drops the pin under a tap, and not under a swipe', () => {
    const onPin = show(null);
    const middle = { locationX: WIDTH / 2, locationY: MAP_HEIGHT / 2 };
    send('Map', 'responderGrant', { pageX: 9, pageY: 9 });
    send('Map', 'responderRelease', { pageX: 9, pageY: 90, ...middle });
    expect(onPin).not.toHaveBeenCalled();
    send('Map', 'responderRelease', { pageX: 9, pageY: 9, ...middle });
    expect(onPin).toHaveBeenCalledWith(near(CITIES.dubai));
  });

  test('moves the pin by as much as it is dragged', () => {
    const onPin = show(MARINA);
    const { toPoint, toPlace } = projection(CITIES.dubai);
    const { x, y } = toPoint(MARINA);
    send('Delivery pin', 'responderGrant', { pageX: 100, pageY: 100 });
    send('Delivery pin', 'responderMove', { pageX: 130, pageY: 80 });
    send('Delivery pin', 'responderRelease', { pageX: 130, pageY: 80 });
    const [[moved]] = onPin.mock.calls;
    expect(moved).toEqual(near(toPlace({ x: x + 30, y: y - 20 })));
    expect(moved.lat).toBeGreaterThan(MARINA.lat);
    expect(moved.lng).toBeGreaterThan(MARINA.lng);
  });

  test('has every emirate, with its city in the country', () => {
    const drawn = outlines(WHOLE_COUNTRY).map(({ emirate }) => emirate);
    expect(drawn).toEqual(expect.arrayContaining(EMIRATES));
    expect(EMIRATES.filter((emirate) => isNearCountry(CITIES[emirate]))).toEqual(EMIRATES);
    expect(isNearCountry({ lat: 51.5, lng: -0.1 })).toBe(false);
  });
});
