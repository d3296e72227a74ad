import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../theme';
import { Tappable } from './Button';
import { Row } from './layout';
import { Picture } from './Picture';
import { Sheet } from './Sheet';

/** A return's or a ticket's photo, fetched with the session's token. A tap enlarges it. */
export function PrivatePicture({ id, size = 64 }) {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const label = t('support.photos.one');
  return (
    <>
      <Tappable label={t('support.photos.enlarge')} onPress={() => setEnlarged(true)}>
        <Picture id={id} size={size} thumb signedIn />
      </Tappable>
      <Sheet visible={enlarged} title={label} onClose={() => setEnlarged(false)}>
        <Picture id={id} signedIn fit="contain" label={label} />
      </Sheet>
    </>
  );
}

export function PrivatePictures({ ids, size }) {
  if (ids.length === 0) return null;
  return (
    <Row wrap gap={space.sm}>
      {ids.map((id) => (
        <PrivatePicture key={id} id={id} size={size} />
      ))}
    </Row>
  );
}
