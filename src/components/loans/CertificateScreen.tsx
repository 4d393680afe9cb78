import { Screen } from '../common';

export function CertificateScreen() {
  return <Screen title="Certificate">{null}</Screen>;
}
