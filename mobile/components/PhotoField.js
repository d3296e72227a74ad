import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_PHOTOS } from '../../rules/choices.js';
import { usePhotos } from '../hooks/usePhotos';
import { radius, size, space, themedStyles, useColors } from '../theme';
import { Button, Tappable } from './Button';
import { Field } from './forms/Field';
import { Icon } from './Icon';
import { Row } from './layout';
import { ErrorNotice } from './Notice';
import { Picture } from './Picture';

const TILE = 80;

/** Picks and uploads the photos of a field that holds a list of ids, or one id or ''. */
export function PhotoField({ form, name, label, hint, max = MAX_PHOTOS }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const photos = usePhotos(form, name, max);
  return (
    <Field
      label={label ?? t(photos.several ? 'support.photos.several' : 'support.photos.one')}
      optional
      hint={hint}
      error={photos.blocksForm ? t('support.photos.unsent') : form.errorOf(name)}
    >
      <PhotoTiles photos={photos}>
        {photos.hasRoom && (
          <Tappable label={t('support.photos.add')} onPress={photos.add} style={styles.add}>
            <Icon name="camera-outline" size={26} color="link" />
          </Tappable>
        )}
      </PhotoTiles>
    </Field>
  );
}

/** The photos of `usePhotos`, with any failure and its retry. Children join the row. */
export function PhotoTiles({ photos, children }) {
  const { t } = useTranslation();
  return (
    <>
      {(photos.list.length > 0 || children) && (
        <Row wrap gap={space.sm}>
          {photos.list.map((photo, index) => (
            <Tile key={index} {...photo} onRemove={() => photos.remove(index)} />
          ))}
          {children}
        </Row>
      )}
      <ErrorNotice error={photos.error} title={t('support.photos.failed')}>
        {photos.retry && (
          <Row>
            <Button small icon="refresh" title={t('support.photos.retry')} onPress={photos.retry} />
          </Row>
        )}
      </ErrorNotice>
    </>
  );
}

function Tile({ id, uri, error, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onPrimary } = useColors();
  return (
    <View>
      <Picture {...{ id, uri }} size={TILE} thumb signedIn label={t('support.photos.one')} />
      {!id && (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          {error ? (
            <Icon name="alert-circle" size={26} color="onPrimary" />
          ) : (
            <ActivityIndicator color={onPrimary} aria-label={t('support.photos.sending')} />
          )}
        </View>
      )}
      <Tappable label={t('support.photos.remove')} onPress={onRemove} style={styles.remove}>
        <Icon name="close" size={16} color="page" style={styles.cross} />
      </Tappable>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md };

const useStyles = themedStyles((colors) => ({
  add: {
    ...centred,
    width: TILE,
    height: TILE,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.link,
    backgroundColor: colors.tint,
  },
  veil: { ...centred, backgroundColor: colors.scrim },
  remove: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: size.target,
    height: size.target,
    padding: space.xs,
    alignItems: 'flex-end',
  },
  cross: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.text },
}));
