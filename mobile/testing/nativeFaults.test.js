import { render } from '@testing-library/react-native';
import { Pressable, Text, View } from 'react-native';
import { nativeFaults } from './nativeFaults';

const faultsIn = (element) => nativeFaults(render(element).toJSON());

test.each([
  ['"0" is outside a <Text>', <View key="">{0}</View>],
  ["<div> is a browser's", <div key="" />],
  ['style position: fixed', <View key="" style={{ position: 'fixed' }} />],
  ['style minHeight: 100vh', <View key="" style={[{ minHeight: '100vh' }]} />],
  ['style whiteSpace: nowrap', <Text key="" style={{ whiteSpace: 'nowrap' }} />],
  ['style textAlign: start', <Text key="" style={{ textAlign: 'start' }} />],
  [
    'a control inside another is hidden from VoiceOver',
    <Pressable key="">
      <Pressable />
    </Pressable>,
  ],
])('it is found that %s', (fault, element) => {
  expect(faultsIn(element)).toEqual([fault]);
});
