import { Failure, Loading } from '../../../components';
import { onDemand } from '../../../hooks/onDemand';

const usePinField = onDemand(() => import('../../animatedParts'));

/** The map is fetched only by those who open an address. */
export function DeferredPinField(props) {
  const { code, error, retry } = usePinField();
  if (code) return <code.PinField {...props} />;
  return error ? <Failure error={error} onRetry={retry} /> : <Loading />;
}
