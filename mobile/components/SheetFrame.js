import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { directionStyle } from '../device/direction';
import { Layer } from '../device/Layer';
import { holdTaps } from '../hooks/useTapGuard';
import { useLanguage } from '../stores/language';
import { radius, space, themedStyles } from '../theme';
import { Column } from './layout';
import { ToastHost } from './toast';

/** The scrim and the panel that every sheet stands in. It is `covered` while a question is over it. */
export function SheetFrame({ label, covered, onClose, children }) {
  const styles = useStyles();
  const { direction } = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  // Closing uncovers whatever button lies under the finger.
  useEffect(() => holdTaps, []);
  return (
    <Layer label={label} covered={covered} onClose={onClose}>
      <KeyboardAvoidingView
        dir={direction}
        behavior="padding"
        style={[styles.scrim, directionStyle(direction), { paddingTop: top + space.lg }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <ToastHost inline />
        <Column style={[styles.panel, { paddingBottom: bottom }]}>{children}</Column>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderColor: colors.line,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
}));
