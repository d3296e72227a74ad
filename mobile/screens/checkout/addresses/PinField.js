import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Stack, Text } from '../../../components';
import { currentLocation } from '../../../device/location';
import { emirateAt, isNearEmirate } from '../../../device/map/outlines';
import { PinMap, hasStreetMap } from '../../../device/map/PinMap';
import { isNearCountry } from '../../../device/map/places';
import { space } from '../../../theme';

/** Why a pin does not seem to belong to an address in `emirate`, or null. */
function doubtAbout(t, pin, emirate) {
  if (!pin || !emirate || isNearEmirate(pin, emirate)) return null;
  const nameOf = (one) => t(`addresses.emirates.${one}`);
  const actual = emirateAt(pin);
  if (!actual) return t('addresses.map.offLand', { chosen: nameOf(emirate) });
  return t('addresses.map.elsewhere', { chosen: nameOf(emirate), actual: nameOf(actual) });
}

/** The optional `lat` and `lng` of an address form, from the map or the current location. */
export function PinField({ form, onDoubt }) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState(null);
  const [locating, setLocating] = useState(false);
  const { emirate, lat, lng } = form.values;
  const pin = lat === null || lng === null ? null : { lat, lng };

  const doubt = doubtAbout(t, pin, emirate);
  useEffect(() => onDoubt(doubt), [onDoubt, doubt]);

  function setPin(place) {
    if (place && !isNearCountry(place)) return setProblem('abroad');
    setProblem(null);
    form.set('lat', place?.lat ?? null);
    form.set('lng', place?.lng ?? null);
  }

  async function locate() {
    setLocating(true);
    const found = await currentLocation();
    setLocating(false);
    if (found.pin) setPin(found.pin);
    else setProblem(found.problem);
  }

  const state = !pin ? 'unset' : hasStreetMap() ? 'exact' : 'approximate';
  return (
    <Stack gap={space.sm}>
      <PinMap emirate={emirate} pin={pin} onPin={setPin} />
      <Text variant="caption" color="quiet" aria-live="polite">
        {t(`addresses.map.${state}`)}
      </Text>
      <Row wrap gap={space.sm}>
        <Button
          small
          kind="secondary"
          icon="locate"
          title={t('addresses.map.locate')}
          busy={locating}
          onPress={locate}
          style={{ flexGrow: 1 }}
        />
        {pin && (
          <Button
            small
            kind="plain"
            title={t('addresses.map.remove')}
            onPress={() => setPin(null)}
          />
        )}
      </Row>
      {problem && <Notice role="alert" text={t(`addresses.map.${problem}`)} />}
      {doubt && <Notice role="alert" icon="help-circle" text={doubt} />}
    </Stack>
  );
}
