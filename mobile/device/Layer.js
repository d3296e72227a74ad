import { useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers the whole app, over any layer that is already open. Android's back button closes it. */
export function Layer({ label, onClose, still, covered, children }) {
  if (Platform.OS === 'ios') return <WindowLayer onClose={onClose}>{children}</WindowLayer>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={still ? 'none' : 'fade'}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** iOS shows no Modal beside one that is open or still closing, as a promotion over a sheet is. */
function WindowLayer({ onClose, children }) {
  // The keyboard of the screen below would cover the layer's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
