import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space, useLargeText } from '../theme';
import { RoundButton } from './Button';
import { ConfirmHost, useAsking } from './confirm';
import { Divider, Row, Stack } from './layout';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { WriteNotices } from './WriteNotices';

export function Sheet({ visible = true, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const covered = useAsking();
  // A held footer of large text would leave the body no room.
  const footerScrolls = useLargeText();
  if (!visible) return null;
  return (
    <SheetFrame label={title} covered={covered} onClose={onClose}>
      <Row style={styles.edge}>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4} grow>
          {title}
        </Text>
        <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <WriteNotices style={styles.notices} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
        {footerScrolls && footer}
      </ScrollView>
      {Boolean(footer) && !footerScrolls && (
        <>
          <Divider />
          <Stack gap={space.sm} style={[styles.edge, styles.footer]}>
            {footer}
          </Stack>
        </>
      )}
      <ConfirmHost />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  edge: { padding: space.page, paddingBottom: space.sm },
  notices: { paddingHorizontal: space.page, paddingBottom: space.sm },
  body: { gap: space.gap, padding: space.page, paddingTop: space.xs },
  footer: { paddingTop: space.gap, paddingBottom: space.page },
});
