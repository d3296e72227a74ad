import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { isBlank } from '../../rules/forms/fields.js';
import { messageForm } from '../../rules/forms/support.js';
import { useWrite } from '../api/hooks';
import { inputAlign } from '../device/direction';
import { usePhotos } from '../hooks/usePhotos';
import { serverNow } from '../stores/clock';
import { useLanguage } from '../stores/language';
import { radius, size, space, themedStyles, typeStyle, useColors } from '../theme';
import { formatDay, formatTime, isolateLines } from '../utils/format';
import { RoundButton } from './Button';
import { useForm } from './forms/useForm';
import { Row, Stack } from './layout';
import { ErrorNotice, Notice } from './Notice';
import { PhotoTiles } from './PhotoField';
import { PrivatePicture } from './PrivatePicture';
import { Text } from './Text';

/** A ticket's messages as bubbles, with the reader's own side at the end. */
export function Thread({ messages, asStaff = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shopper = asStaff ? 'support.shopper' : 'support.you';
  return (
    <Stack role="list">
      {messages.map(({ id, fromStaff, text, photoId, createdAt }) => {
        const own = fromStaff === asStaff;
        const when = `${formatDay(createdAt, serverNow())} ${formatTime(createdAt)}`;
        return (
          <Stack key={id} role="listitem" gap={space.xs} align={own ? 'flex-end' : 'flex-start'}>
            {photoId && <PrivatePicture id={photoId} size={160} />}
            {Boolean(text) && (
              <Stack style={[styles.bubble, own ? styles.own : styles.other]}>
                <Text color={own ? 'onPrimary' : 'text'}>{isolateLines(text)}</Text>
              </Stack>
            )}
            <Text variant="caption" color="quiet">
              {t(fromStaff ? 'support.team' : shopper) + t('common.separator') + when}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
}

/**
 * Writes the next message of the ticket at `ticketUrl`, in a screen's footer. What is typed is kept
 * until it is sent. Once the ticket is `closed` its children show instead, beside any such draft.
 */
export function Composer({ ticketUrl, closed, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { language, direction } = useLanguage();
  const url = `${ticketUrl}/messages`;
  const send = useWrite((data) => ({ url, data }));
  const form = useForm({
    schema: messageForm,
    initialValues: { text: '', photoId: '' },
    clears: true,
    guard: false,
    draft: url,
    onSubmit: (message) => send.mutateAsync(message),
  });
  const photos = usePhotos(form, 'photoId');
  const problem = photos.blocksForm
    ? t('support.photos.unsent')
    : (form.errorOf('text') ?? form.errorOf('photoId'));
  if (closed && !form.dirty) return children;
  return (
    <>
      {closed && children}
      <PhotoTiles photos={photos} />
      {problem ? <Notice tone="bad" text={problem} /> : <ErrorNotice error={form.error} />}
      <Row gap={space.sm} align="flex-end">
        <RoundButton
          icon="camera-outline"
          label={t('support.photos.add')}
          disabled={!photos.hasRoom || form.busy}
          onPress={photos.add}
        />
        <TextInput
          multiline
          dir={form.values.text ? 'auto' : direction}
          readOnly={form.busy}
          value={form.values.text}
          onChangeText={(text) => form.set('text', text)}
          aria-label={t('support.message')}
          placeholder={t('support.write')}
          placeholderTextColor={colors.quiet}
          style={[typeStyle(language, 'large'), styles.input, { textAlign: inputAlign(direction) }]}
        />
        <RoundButton
          glass
          commits
          icon="send"
          label={t('support.send')}
          disabled={closed || form.busy || (isBlank(form.values.text) && !form.values.photoId)}
          onPress={form.submit}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: { maxWidth: '86%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.lg },
  own: { backgroundColor: colors.primaryPressed, borderBottomEndRadius: space.xs },
  other: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderBottomStartRadius: space.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 3 * size.target,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    color: colors.text,
  },
  send: { backgroundColor: colors.primary },
}));
